//! Places around a point that the user picked on the map.

use axum::extract::State;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::access::Access;
use super::model::{CatalogPlace, Place};
use crate::error::{ApiError, ApiResult};
use crate::http::extract::{Json, Query};
use crate::state::AppState;

const EARTH_RADIUS_KM: f64 = 6371.0088;
const RADIUS_OPTIONS_KM: [u32; 3] = [5, 25, 100];
const MAX_RESULT_COUNT: usize = 50;

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct NearbyQuery {
    #[param(minimum = -90, maximum = 90)]
    pub lat: f64,
    #[param(minimum = -180, maximum = 180)]
    pub lng: f64,
    /// In kilometres: 5, 25 or 100.
    #[param(example = 25)]
    pub radius: u32,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct NearbyPlace {
    #[serde(flatten)]
    place: CatalogPlace,
    distance_km: f64,
}

#[derive(Serialize, ToSchema)]
pub struct NearbyPlaces {
    places: Vec<NearbyPlace>,
}

/// List up to 50 places within a radius, nearest first.
#[utoipa::path(
    get, path = "/nearby", tag = "catalog", security((), ("session" = [])), params(NearbyQuery),
    responses((status = OK, body = NearbyPlaces)),
)]
pub async fn list_nearby_places(
    State(state): State<AppState>,
    access: Access,
    Query(query): Query<NearbyQuery>,
) -> ApiResult<Json<NearbyPlaces>> {
    validate_query(&query)?;
    let snapshot = state.snapshot.load();
    let matches = find_nearby_places(&snapshot.places, &query).into_iter();
    let places = matches.map(|(place, distance_km)| NearbyPlace { place: place.restrict_to(access), distance_km });
    Ok(Json(NearbyPlaces { places: places.collect() }))
}

fn validate_query(query: &NearbyQuery) -> ApiResult<()> {
    if !(-90.0..=90.0).contains(&query.lat) {
        return Err(ApiError::invalid_request("lat must be between -90 and 90"));
    }
    if !(-180.0..=180.0).contains(&query.lng) {
        return Err(ApiError::invalid_request("lng must be between -180 and 180"));
    }
    if !RADIUS_OPTIONS_KM.contains(&query.radius) {
        return Err(ApiError::invalid_request(format!("radius must be one of {RADIUS_OPTIONS_KM:?}")));
    }
    Ok(())
}

/// Returns each place with its distance in kilometres.
pub fn find_nearby_places<'a>(places: &'a [Place], query: &NearbyQuery) -> Vec<(&'a CatalogPlace, f64)> {
    let radius_km = f64::from(query.radius);
    // The difference in latitude is a lower bound of the distance, and excludes most places without trigonometry.
    let max_lat_difference = (radius_km / EARTH_RADIUS_KM).to_degrees();
    let mut matches: Vec<_> = places
        .iter()
        .map(|place| &place.header)
        .filter(|place| (place.lat - query.lat).abs() <= max_lat_difference && !place.retired)
        .map(|place| (place, compute_haversine_km(query, place)))
        .filter(|(_, distance_km)| *distance_km <= radius_km)
        .collect();
    matches.sort_by(|(_, left), (_, right)| left.total_cmp(right));
    matches.truncate(MAX_RESULT_COUNT);
    matches
}

fn compute_haversine_km(center: &NearbyQuery, place: &CatalogPlace) -> f64 {
    let haversine = |degrees: f64| (degrees.to_radians() / 2.0).sin().powi(2);
    let angle_haversine = haversine(place.lat - center.lat)
        + center.lat.to_radians().cos() * place.lat.to_radians().cos() * haversine(place.lng - center.lng);
    2.0 * EARTH_RADIUS_KM * angle_haversine.sqrt().min(1.0).asin()
}
