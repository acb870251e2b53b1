//! Nearby and progress against the test vectors that the app also passes, and against an independent formula.

use proptest::collection::vec;
use proptest::prelude::*;
use proptest::test_runner::RngSeed;
use serde_json::{Value, from_value, json};
use vikha_server::catalog::model::{CatalogChapter, CatalogPlace, Chapter, CollectionHeader, Place};
use vikha_server::catalog::nearby::{NearbyQuery, find_nearby_places};
use vikha_server::catalog::snapshot::{CollectionContent, Snapshot};
use vikha_server::content::types::{Backdrop, PlaceKind, Tier, Uncertainty};
use vikha_server::sharing::progress::compute_progress;

use crate::support::client::{assert_fields, collect_field, get_string};
use crate::support::fixtures::merge_fields;

fn read_vectors(name: &str) -> Value {
    serde_json::from_slice(&std::fs::read(format!("../test-vectors/{name}.json")).unwrap()).unwrap()
}

fn map_array<T>(array: &Value, convert: impl Fn(&Value) -> T) -> Vec<T> {
    array.as_array().unwrap().iter().map(convert).collect()
}

fn build_place(vector: &Value) -> Place {
    let header = CatalogPlace {
        id: get_string(vector, "id").to_owned(),
        lat: vector["lat"].as_f64().unwrap_or_default(),
        lng: vector["lng"].as_f64().unwrap_or_default(),
        tier: from_value(vector["tier"].clone()).unwrap_or(Tier::Free),
        retired: vector["retired"] == true,
        title: Default::default(),
        locality: None,
        date: Default::default(),
        country: String::new(),
        kind: PlaceKind::Ruins,
        backdrop: Backdrop::Hills,
        locked: false,
        uncertainty: Uncertainty::None,
        reconstructed: false,
        collection_id: String::new(),
        thumbnail: None,
    };
    Place { header, details: Default::default() }
}

fn build_chapter(vector: &Value) -> Chapter {
    let place_ids = from_value(vector["placeIds"].clone()).unwrap();
    let header = CatalogChapter { id: String::new(), title: Default::default(), place_ids };
    Chapter { header, summary: Default::default() }
}

fn build_collection(vector: &Value) -> CollectionContent {
    let header = CollectionHeader {
        id: get_string(vector, "id").to_owned(),
        tier: from_value(vector["tier"].clone()).unwrap(),
        locked: false,
        title: Default::default(),
        era: Default::default(),
        region: Default::default(),
        hue: 0,
        cover_place_id: String::new(),
        cover_image: None,
        published_at: Default::default(),
    };
    CollectionContent { header, intro: Default::default(), chapters: map_array(&vector["chapters"], build_chapter) }
}

/// The great-circle distance, derived from the chord between two unit vectors.
fn compute_chord_distance_km(from: (f64, f64), to: (f64, f64)) -> f64 {
    let [from, to] = [from, to].map(|(lat, lng)| {
        let (lat, lng) = (lat.to_radians(), lng.to_radians());
        [lat.cos() * lng.cos(), lat.cos() * lng.sin(), lat.sin()]
    });
    let chord = from.iter().zip(to).map(|(left, right)| (left - right).powi(2)).sum::<f64>().sqrt();
    2.0 * 6371.0088 * (chord / 2.0).asin()
}

#[test]
fn nearby_matches_the_shared_vectors() {
    let vectors = read_vectors("nearby");
    for case in vectors["cases"].as_array().unwrap() {
        let places = map_array(&case["places"], build_place);
        let query = from_value(merge_fields(&case["center"], json!({ "radius": case["radiusKm"] }))).unwrap();
        let matches = find_nearby_places(&places, &query);

        let ids: Value = matches.iter().map(|(place, _)| place.id.as_str()).collect();
        assert_eq!(ids, collect_field(&case["expected"], "id"), "{}", case["name"]);
        for (index, (_, distance_km)) in matches.iter().enumerate() {
            let error_km = (distance_km - case["expected"][index]["distanceKm"].as_f64().unwrap()).abs();
            assert!(error_km <= vectors["toleranceKm"].as_f64().unwrap(), "{}", case["name"]);
        }
    }
}

#[test]
fn progress_matches_the_shared_vectors() {
    let vectors = read_vectors("progress");
    let snapshot =
        Snapshot::new(map_array(&vectors["collections"], build_collection), map_array(&vectors["places"], build_place));
    for case in vectors["cases"].as_array().unwrap() {
        let visited_place_ids: Vec<String> = from_value(case["visitedPlaceIds"].clone()).unwrap();
        let progress = compute_progress(&snapshot, &visited_place_ids);

        assert_eq!(progress.visited_place_count, case["expected"]["placeCount"], "{}", case["name"]);
        for (index, expected) in case["expected"]["collections"].as_array().unwrap().iter().enumerate() {
            let actual = &progress.collections[index];
            assert_fields(expected, json!({ "visitedCount": actual.visited_count, "placeCount": actual.place_count }));
        }
    }
}

proptest! {
    #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), failure_persistence: None, ..Default::default() })]

    #[test]
    fn nearby_returns_the_50_closest_places_anywhere_on_the_globe(
        lat in prop_oneof![-90.0..-89.0f64, -89.0..89.0, 89.0..90.0],
        lng in prop_oneof![-180.0..-179.0f64, -179.0..179.0, 179.0..180.0],
        offsets in vec((-1.2..1.2f64, -1.5..1.5f64), 0..150),
    ) {
        let points: Vec<_> = offsets
            .iter()
            .map(|(lat_offset, lng_offset)| (lat + lat_offset, (lng + lng_offset + 180.0).rem_euclid(360.0) - 180.0))
            .filter(|(lat, _)| lat.abs() <= 90.0)
            .collect();
        let mut expected: Vec<_> = points.iter().map(|&point| compute_chord_distance_km((lat, lng), point)).collect();
        expected.retain(|&distance_km| distance_km <= 100.0);
        expected.sort_by(f64::total_cmp);
        expected.truncate(50);

        let vectors = points.iter().map(|(lat, lng)| json!({ "id": "place", "lat": lat, "lng": lng })).collect();
        let places = map_array(&vectors, build_place);
        let matches = find_nearby_places(&places, &NearbyQuery { lat, lng, radius: 100 });
        prop_assert_eq!(matches.len(), expected.len());
        for ((_, actual_km), expected_km) in matches.iter().zip(expected) {
            prop_assert!((actual_km - expected_km).abs() < 1e-6);
        }
    }
}
