//! Content as the API serves it. A snapshot holds it unlocked; the `restrict_to` methods withhold what a viewer may
//! not read.

use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;

use super::access::Access;
use crate::content::types::{Backdrop, LocalizedText, PlaceKind, SourceKind, Tier, Uncertainty};

#[derive(Serialize, ToSchema)]
pub struct Catalog {
    pub collections: Vec<CatalogCollection>,
    pub places: Vec<CatalogPlace>,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CollectionHeader {
    pub id: String,
    pub tier: Tier,
    pub locked: bool,
    pub title: LocalizedText,
    pub era: LocalizedText,
    pub region: LocalizedText,
    pub hue: i32,
    pub cover_place_id: String,
    /// Public, also for a locked collection.
    #[schema(required)]
    pub cover_image: Option<Image>,
    pub published_at: DateTime<Utc>,
}

#[derive(Serialize, ToSchema)]
pub struct CatalogCollection {
    #[serde(flatten)]
    pub header: CollectionHeader,
    pub chapters: Vec<CatalogChapter>,
}

#[derive(Serialize, ToSchema)]
pub struct Collection {
    #[serde(flatten)]
    pub header: CollectionHeader,
    pub intro: LocalizedText,
    pub chapters: Vec<Chapter>,
    /// In story order. Each is locked or not on its own.
    pub places: Vec<Place>,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CatalogChapter {
    pub id: String,
    pub title: LocalizedText,
    pub place_ids: Vec<String>,
}

#[derive(Serialize, ToSchema)]
pub struct Chapter {
    #[serde(flatten)]
    pub header: CatalogChapter,
    /// `null` in both languages while the collection is locked.
    pub summary: LocalizedText,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CatalogPlace {
    pub id: String,
    pub title: LocalizedText,
    #[schema(required)]
    pub locality: Option<LocalizedText>,
    pub date: LocalizedText,
    pub country: String,
    pub kind: PlaceKind,
    pub backdrop: Backdrop,
    pub lat: f64,
    pub lng: f64,
    pub tier: Tier,
    pub locked: bool,
    pub retired: bool,
    pub uncertainty: Uncertainty,
    pub reconstructed: bool,
    /// The collection that defines the place.
    pub collection_id: String,
    #[schema(required)]
    pub thumbnail: Option<Thumbnail>,
}

#[derive(Serialize, ToSchema)]
pub struct Place {
    #[serde(flatten)]
    pub header: CatalogPlace,
    #[serde(flatten)]
    pub details: PlaceDetails,
}

/// Every field is `null` or empty while the place is locked.
#[derive(Clone, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlaceDetails {
    #[schema(required)]
    pub role: Option<LocalizedText>,
    #[schema(required)]
    pub look_for: Option<LocalizedText>,
    #[schema(required)]
    pub uncertainty_note: Option<LocalizedText>,
    #[schema(required)]
    pub reconstruction_note: Option<LocalizedText>,
    #[schema(required)]
    pub access: Option<AccessNote>,
    pub sources: Vec<Source>,
    pub images: Vec<Image>,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AccessNote {
    /// `YYYY-MM`
    pub as_of: String,
    pub note: LocalizedText,
}

#[derive(Clone, Serialize, ToSchema)]
pub struct Source {
    pub kind: SourceKind,
    pub citation: String,
    #[schema(required)]
    pub url: Option<String>,
}

#[derive(Clone, Serialize, ToSchema)]
pub struct Thumbnail {
    pub hash: String,
    /// A ThumbHash in base64.
    pub placeholder: String,
}

#[derive(Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Image {
    pub hash: String,
    pub thumbnail_hash: String,
    /// A ThumbHash in base64.
    pub placeholder: String,
    pub width: i32,
    pub height: i32,
    /// Of the full size and the thumbnail together.
    pub byte_size: i32,
    pub credit_text: String,
    pub license: String,
    #[schema(required)]
    pub source_url: Option<String>,
}

impl From<&Image> for Thumbnail {
    fn from(image: &Image) -> Self {
        Self { hash: image.thumbnail_hash.clone(), placeholder: image.placeholder.clone() }
    }
}

impl CollectionHeader {
    pub fn restrict_to(&self, access: Access) -> Self {
        Self { locked: !access.allows_tier(self.tier), ..self.clone() }
    }
}

impl CatalogPlace {
    pub fn restrict_to(&self, access: Access) -> Self {
        if access.allows_tier(self.tier) {
            self.clone()
        } else {
            Self { locked: true, thumbnail: None, ..self.clone() }
        }
    }
}

impl Place {
    pub fn restrict_to(&self, access: Access) -> Self {
        let header = self.header.restrict_to(access);
        let details = if header.locked { PlaceDetails::default() } else { self.details.clone() };
        Self { header, details }
    }
}
