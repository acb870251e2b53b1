use serde_json::json;

use crate::support::client::{collect_field, get_string};
use crate::test_app::TestApp;

#[tokio::test]
async fn lists_places_within_the_radius_nearest_first() {
    let app = TestApp::start().await;
    let places = &app.guest.get_json("/nearby?lat=41.8986&lng=12.4769&radius=5").await["places"];
    assert_eq!(collect_field(places, "id"), json!(["pantheon", "forum"]));
    assert_eq!(places[0]["distanceKm"], 0.0);
}

#[tokio::test]
async fn omits_retired_places() {
    let app = TestApp::start().await;
    app.edit_content("DELETE FROM chapter_places WHERE place_id = 'pantheon'").await;
    let places = &app.guest.get_json("/nearby?lat=41.8986&lng=12.4769&radius=25").await["places"];
    assert_eq!(collect_field(places, "id"), json!(["forum", "ostia"]));
}

#[tokio::test]
async fn error_names_the_bad_parameter() {
    let app = TestApp::start().await;
    let cases = [
        ("lat=91&lng=0&radius=5", "lat"),
        ("lat=NaN&lng=0&radius=5", "lat"),
        ("lat=41,9&lng=0&radius=5", "lat"),
        ("lat=0&lng=-inf&radius=5", "lng"),
        ("lat=0&radius=5", "lng"),
        ("lat=0&lng=0&radius=10", "radius"),
        ("lat=0&lng=0&radius=-5", "radius"),
    ];
    for (query, parameter) in cases {
        let problem = app.guest.get(&format!("/nearby?{query}")).await.expect_problem(400, "invalid_request");
        assert!(get_string(&problem, "detail").contains(parameter), "{query}: {problem}");
    }
}
