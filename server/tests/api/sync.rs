use std::cell::Cell;
use std::collections::BTreeMap;

use futures_util::future::join_all;
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use rand::{RngExt, SeedableRng};
use serde_json::{Value, json};

use crate::support::client::{Client, assert_fields};
use crate::test_app::{TestApp, USER_EMAIL};

/// A device's copy of the account: the newest version of each visit and saved place.
#[derive(Default)]
struct Replica {
    records: BTreeMap<String, Value>,
    cursor: i64,
}

impl Replica {
    fn apply_record(&mut self, record: &Value) {
        let key = record.get("id").unwrap_or(&record["placeId"]).to_string();
        let stored = self.records.entry(key).or_default();
        if stored["version"].as_i64() < record["version"].as_i64() {
            *stored = record.clone();
        }
    }

    /// Applies the next page, and returns whether there are more.
    async fn pull_page(&mut self, user: &Client) -> bool {
        let page = user.get_json(&format!("/sync?cursor={}", self.cursor)).await;
        for record in ["visits", "saves"].iter().flat_map(|name| page[name].as_array().unwrap()) {
            self.apply_record(record);
        }
        self.cursor = page["cursor"].as_i64().unwrap();
        page["hasMore"] == true
    }
}

#[tokio::test]
async fn page_has_only_changes_after_the_cursor() {
    let (_app, user) = TestApp::start_with_user().await;
    user.create_visit(json!({})).await;
    let save = user.post("/saves", &json!({ "placeId": "ostia" })).await.expect_json(200);
    let visit = user.create_visit(json!({})).await;

    let expected = json!({ "visits": [visit], "saves": [save], "cursor": 3, "hasMore": false, "reset": false });
    assert_eq!(user.get_json("/sync?cursor=1").await, expected);
}

#[tokio::test]
async fn current_cursor_gives_an_empty_page() {
    let (_app, user) = TestApp::start_with_user().await;
    user.create_visit(json!({})).await;
    let expected = json!({ "visits": [], "saves": [], "cursor": 1, "hasMore": false, "reset": false });
    assert_eq!(user.get_json("/sync?cursor=1").await, expected);
}

#[tokio::test]
async fn cursor_ahead_of_the_server_restarts_from_zero() {
    let (_app, user) = TestApp::start_with_user().await;
    let visit = user.create_visit(json!({})).await;
    assert_fields(&user.get_json("/sync?cursor=2").await, json!({ "visits": [visit], "cursor": 1, "reset": true }));
}

#[tokio::test]
async fn pages_of_500_rows_cover_interleaved_visits_and_saves() {
    let (app, user) = TestApp::start_with_user().await;
    app.execute_sql(
        "INSERT INTO visits (user_id, id, version, place_id, visit_date, date_precision)
         SELECT id, gen_random_uuid(), version, 'forum', '2024-05-17', 'day'
         FROM users, generate_series(1, 1000) AS version WHERE version NOT IN (500, 501);
         INSERT INTO saved_places (user_id, place_id, version, deleted)
         SELECT id, place_id, version, false
         FROM users, (VALUES ('forum', 500), ('ostia', 501)) AS save (place_id, version);
         UPDATE users SET sync_version = 1000",
    )
    .await;

    let mut replica = Replica::default();
    assert_eq!((replica.pull_page(&user).await, replica.records.len()), (true, 500));
    assert_eq!((replica.pull_page(&user).await, replica.records.len()), (false, 1000));
}

/// Makes random writes, and returns every record that the server acknowledged.
async fn write_randomly(user: &Client, seed: u64) -> Vec<Value> {
    let mut rng = StdRng::seed_from_u64(seed);
    let mut visit = user.create_visit(json!({})).await;
    let mut records = vec![visit.clone()];
    for step in 0..30 {
        let place_id = ["forum", "pantheon", "ostia"].choose(&mut rng).unwrap();
        let record = match rng.random_range(0..5) {
            0 => user.post("/saves", &json!({ "placeId": place_id })).await.expect_json(200),
            1 => user.delete(&format!("/saves/{place_id}")).await.expect_json(200),
            2 if visit["deleted"] == false => user.delete_visit(&visit).await.expect_json(200),
            3 if visit["deleted"] == false => {
                user.update_visit(&visit, json!({ "note": step.to_string() })).await.expect_json(200)
            }
            _ => user.create_visit(json!({ "placeId": place_id })).await,
        };
        if record.get("id").is_some() {
            visit = record.clone();
        }
        records.push(record);
    }
    records.retain(|record| record["version"] != 0);
    records
}

#[tokio::test]
async fn device_that_pulls_during_concurrent_writes_misses_none() {
    let (app, user) = TestApp::start_with_user().await;
    let second_instance = app.start_second_instance().await;
    let writers = [&user, &second_instance.sign_in(USER_EMAIL).await];
    let mut replica = Replica::default();
    let is_writing = Cell::new(true);

    let writing = async {
        let seeded_writers = (0..6).zip(writers.iter().cycle());
        let records = join_all(seeded_writers.map(|(seed, writer)| write_randomly(writer, seed))).await;
        is_writing.set(false);
        records
    };
    let pulling = async {
        while is_writing.get() {
            replica.pull_page(&user).await;
        }
        replica.pull_page(&user).await;
    };
    let (acknowledged_records, ()) = tokio::join!(writing, pulling);

    let mut expected = Replica::default();
    acknowledged_records.iter().flatten().for_each(|record| expected.apply_record(record));
    assert_eq!(replica.records, expected.records);
}
