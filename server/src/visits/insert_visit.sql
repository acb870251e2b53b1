WITH account AS (
    UPDATE users SET sync_version = sync_version + 1, visit_count = visit_count + 1 WHERE id = $1
    RETURNING sync_version
)
INSERT INTO visits
    (user_id, id, version, place_id, visit_date, date_precision, note, verified_by_location, idempotency_key)
SELECT $1, $2, sync_version, $3, $4, $5, $6, $7, $8 FROM account
RETURNING *
