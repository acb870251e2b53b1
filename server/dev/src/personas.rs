//! Sample accounts for test logins, built from whatever content is published.

use std::collections::HashSet;

use chrono::{TimeDelta, Utc};
use serde::Deserialize;
use sqlx::PgTransaction;
use uuid::Uuid;
use vikha_server::catalog::snapshot::{CollectionContent, Snapshot};
use vikha_server::content::types::Tier;
use vikha_server::entitlements::subscriptions::record_subscription;
use vikha_server::entitlements::verifier::{Subscription, SubscriptionStatus};
use vikha_server::error::ApiResult;
use vikha_server::saves::{SaveChange, upsert_save};
use vikha_server::visits::model::DatePrecision;
use vikha_server::visits::precondition::IdempotencyKey;
use vikha_server::visits::{CreateVisitRequest, insert_visit};

#[derive(Clone, Copy, Deserialize)]
#[serde(rename_all = "lowercase")]
pub enum Persona {
    Traveller,
    Subscriber,
    Lapsed,
}

/// Visits to the first `place_count` places of one collection, two a day.
struct Trip {
    place_count: usize,
    days_ago: i64,
    precision: DatePrecision,
}

const TRAVELLER_TRIPS: [Trip; 5] = [
    Trip { place_count: 14, days_ago: 40, precision: DatePrecision::Day },
    Trip { place_count: 13, days_ago: 420, precision: DatePrecision::Day },
    Trip { place_count: 6, days_ago: 930, precision: DatePrecision::Day },
    Trip { place_count: 9, days_ago: 1700, precision: DatePrecision::Month },
    Trip { place_count: 3, days_ago: 3100, precision: DatePrecision::Year },
];
const LAPSED_TRIPS: [Trip; 2] = [
    Trip { place_count: 6, days_ago: 120, precision: DatePrecision::Day },
    Trip { place_count: 3, days_ago: 260, precision: DatePrecision::Day },
];
const SAVES_PER_TRIP: usize = 2;
const VISITS_PER_NOTE: usize = 7;
const NOTES: [&str; 5] = [
    "Came at opening time and had it to ourselves for half an hour.",
    "Much larger than it looks in photographs. Bring water.",
    "Rain all morning, then ten minutes of perfect light.",
    "Walked round twice to find where the old stonework ends and the new begins.",
    "Worth the long bus ride. Next time, stay the night nearby.",
];

impl Persona {
    fn get_display_name(self) -> &'static str {
        match self {
            Self::Traveller => "Test Traveller",
            Self::Subscriber => "Test Subscriber",
            Self::Lapsed => "Lapsed Subscriber",
        }
    }
}

pub async fn populate_account(
    transaction: &mut PgTransaction<'_>,
    snapshot: &Snapshot,
    user_id: Uuid,
    persona: Persona,
) -> ApiResult<()> {
    sqlx::query("UPDATE users SET display_name = $2 WHERE id = $1")
        .bind(user_id)
        .bind(persona.get_display_name())
        .execute(&mut **transaction)
        .await?;
    let list_collections = |tier| snapshot.collections.iter().filter(|item| item.header.tier == tier).collect();
    match persona {
        Persona::Traveller => add_trips(transaction, user_id, list_collections(Tier::Free), &TRAVELLER_TRIPS).await,
        Persona::Subscriber => add_subscription(transaction, user_id, TimeDelta::days(365)).await,
        Persona::Lapsed => {
            add_subscription(transaction, user_id, TimeDelta::days(-75)).await?;
            add_trips(transaction, user_id, list_collections(Tier::Premium), &LAPSED_TRIPS).await
        }
    }
}

async fn add_trips(
    transaction: &mut PgTransaction<'_>,
    user_id: Uuid,
    collections: Vec<&CollectionContent>,
    trips: &[Trip],
) -> ApiResult<()> {
    let mut visited_ids = HashSet::new();
    let mut notes = NOTES.into_iter();
    for (collection, trip) in collections.into_iter().zip(trips) {
        let place_ids: Vec<&str> = collection.list_place_ids().filter(|id| !visited_ids.contains(id)).collect();
        for (index, &place_id) in place_ids.iter().take(trip.place_count).enumerate() {
            let visit = CreateVisitRequest {
                id: Uuid::new_v4(),
                place_id: place_id.to_owned(),
                visit_date: Utc::now().date_naive() - TimeDelta::days(trip.days_ago - index as i64 / 2),
                date_precision: trip.precision,
                note: if index % VISITS_PER_NOTE == 0 { notes.next().map(str::to_owned) } else { None },
                verified_by_location: trip.days_ago < 365 && index % 3 == 0,
            };
            insert_visit(&mut **transaction, user_id, &visit, &IdempotencyKey(None)).await?;
            visited_ids.insert(place_id);
        }
        for &place_id in place_ids.iter().skip(trip.place_count).take(SAVES_PER_TRIP) {
            upsert_save(transaction, &SaveChange { user_id, place_id: place_id.to_owned(), deleted: false }).await?;
        }
    }
    Ok(())
}

async fn add_subscription(transaction: &mut PgTransaction<'_>, user_id: Uuid, expires_in: TimeDelta) -> ApiResult<()> {
    let is_active = expires_in > TimeDelta::zero();
    let subscription = Subscription {
        id: Uuid::new_v4().to_string(),
        product_id: "yearly".to_owned(),
        status: if is_active { SubscriptionStatus::Active } else { SubscriptionStatus::Expired },
        expires_at: Utc::now() + expires_in,
        will_renew: is_active,
        issued_at: Utc::now(),
    };
    record_subscription(transaction, user_id, &subscription).await
}
