use chrono::{DateTime, Utc};
use serde::Serialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Debug, Default, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "text", rename_all = "lowercase")]
enum EntitlementStatus {
    Active,
    Grace,
    Expired,
    #[default]
    None,
}

/// The best of an account's subscriptions and grant.
#[derive(Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Entitlement {
    premium: bool,
    status: EntitlementStatus,
    /// The store's plan, or `null` for an operator's grant.
    #[schema(required)]
    product_id: Option<String>,
    #[schema(required)]
    expires_at: Option<DateTime<Utc>>,
    will_renew: bool,
}

pub async fn load_entitlement(connection: &mut PgConnection, user_id: Uuid) -> sqlx::Result<Entitlement> {
    let best = sqlx::query!(
        r#"SELECT grants_premium(entitlements) AS "premium!", status AS "status: EntitlementStatus",
               product_id, expires_at, will_renew
           FROM entitlements WHERE user_id = $1
           ORDER BY grants_premium(entitlements) DESC, expires_at DESC LIMIT 1"#,
        user_id,
    )
    .fetch_optional(connection)
    .await?;
    Ok(best.map_or_else(Entitlement::default, |row| Entitlement {
        premium: row.premium,
        // The stored status is the store's last report, which the expiry date may have overtaken.
        status: if row.premium { row.status } else { EntitlementStatus::Expired },
        product_id: row.product_id,
        expires_at: Some(row.expires_at),
        will_renew: row.premium && row.will_renew,
    }))
}
