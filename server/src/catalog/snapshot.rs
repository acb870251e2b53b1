//! An immutable copy of the published content, from which every content read is served without a query.

use std::collections::{HashMap, HashSet};

use super::access::Access;
use super::encoding::BrotliQuality;
use super::model::{Catalog, CatalogCollection, Chapter, Collection, CollectionHeader, Image, Place};
use super::response_cache::ResponseCache;
use crate::content::types::{LocalizedText, Tier};

/// Every phone downloads the catalog, so it is compressed harder, up to the size at which that takes about 0.5 s.
const MAX_COMPACT_CATALOG_PLACES: usize = 1000;

pub struct CollectionContent {
    pub header: CollectionHeader,
    pub intro: LocalizedText,
    pub chapters: Vec<Chapter>,
}

impl CollectionContent {
    /// In story order, each once.
    pub fn list_place_ids(&self) -> impl Iterator<Item = &str> {
        let mut seen_ids = HashSet::new();
        let place_ids = self.chapters.iter().flat_map(|chapter| &chapter.header.place_ids);
        place_ids.map(String::as_str).filter(move |id| seen_ids.insert(*id))
    }
}

/// A resource's index in its list, and its response bodies.
pub(super) struct Entry {
    pub index: usize,
    pub responses: ResponseCache,
}

pub struct Snapshot {
    /// In catalog order.
    pub collections: Vec<CollectionContent>,
    /// In catalog and story order, retired ones last.
    pub places: Vec<Place>,
    pub(super) catalog_responses: ResponseCache,
    pub(super) collection_entries: HashMap<String, Entry>,
    pub(super) place_entries: HashMap<String, Entry>,
    pub(super) image_tiers: HashMap<String, Tier>,
}

impl Snapshot {
    pub fn new(collections: Vec<CollectionContent>, places: Vec<Place>) -> Self {
        let catalog_quality =
            if places.len() <= MAX_COMPACT_CATALOG_PLACES { BrotliQuality::Compact } else { BrotliQuality::Fast };
        Self {
            catalog_responses: ResponseCache::new(catalog_quality),
            collection_entries: build_entries(collections.iter().map(|collection| &collection.header.id)),
            place_entries: build_entries(places.iter().map(|place| &place.header.id)),
            image_tiers: build_image_tiers(&collections, &places),
            collections,
            places,
        }
    }

    pub fn find_place(&self, id: &str) -> Option<&Place> {
        self.place_entries.get(id).map(|entry| &self.places[entry.index])
    }

    pub(super) fn build_catalog(&self, access: Access) -> Catalog {
        let collections = self.collections.iter().map(|collection| CatalogCollection {
            header: collection.header.restrict_to(access),
            chapters: collection.chapters.iter().map(|chapter| chapter.header.clone()).collect(),
        });
        let places = self.places.iter().map(|place| place.header.restrict_to(access));
        Catalog { collections: collections.collect(), places: places.collect() }
    }

    pub(super) fn build_collection(&self, index: usize, access: Access) -> Collection {
        let collection = &self.collections[index];
        let header = collection.header.restrict_to(access);
        let chapters = collection.chapters.iter().map(|chapter| Chapter {
            header: chapter.header.clone(),
            summary: if header.locked { LocalizedText::default() } else { chapter.summary.clone() },
        });
        let places = collection.list_place_ids().filter_map(|id| self.find_place(id));
        Collection {
            intro: collection.intro.clone(),
            chapters: chapters.collect(),
            places: places.map(|place| place.restrict_to(access)).collect(),
            header,
        }
    }
}

fn build_entries<'a>(ids: impl Iterator<Item = &'a String>) -> HashMap<String, Entry> {
    ids.enumerate().map(|(index, id)| (id.clone(), Entry { index, responses: ResponseCache::default() })).collect()
}

/// An image is free if a free place shows it or it is a collection's cover.
fn build_image_tiers(collections: &[CollectionContent], places: &[Place]) -> HashMap<String, Tier> {
    let mut tiers = HashMap::new();
    let mut add_image = |image: &Image, tier: Tier| {
        for hash in [&image.hash, &image.thumbnail_hash] {
            if tiers.get(hash) != Some(&Tier::Free) {
                tiers.insert(hash.clone(), tier);
            }
        }
    };
    for place in places {
        for image in &place.details.images {
            add_image(image, place.header.tier);
        }
    }
    for cover in collections.iter().filter_map(|collection| collection.header.cover_image.as_ref()) {
        add_image(cover, Tier::Free);
    }
    tiers
}
