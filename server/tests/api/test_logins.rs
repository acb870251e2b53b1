use serde_json::json;

use crate::support::client::{assert_fields, collect_field};
use crate::test_app::TestApp;

#[tokio::test]
async fn traveller_is_populated_once_from_free_collections() {
    let app = TestApp::start().await;
    app.sign_in_persona("traveller").await;
    let page = app.sign_in_persona("traveller").await.get_json("/sync").await;
    assert_eq!(collect_field(&page["visits"], "placeId"), json!(["forum", "pantheon", "ostia"]));
}

#[tokio::test]
async fn lapsed_subscriber_keeps_visits_to_premium_places() {
    let app = TestApp::start().await;
    let user = app.sign_in_persona("lapsed").await;
    assert_fields(&user.get_json("/me").await["entitlement"], json!({ "status": "expired", "productId": "yearly" }));
    assert_eq!(user.get_json("/sync").await["visits"][0]["placeId"], "hagia-sophia");
}
