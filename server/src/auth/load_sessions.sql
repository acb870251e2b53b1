SELECT users.id, sessions.id AS session_id, sync_version,
    EXISTS (SELECT FROM entitlements WHERE user_id = users.id AND grants_premium(entitlements)) AS "has_premium!"
FROM sessions JOIN users ON users.id = sessions.user_id
-- The subquery hides the length of the array. Otherwise PostgreSQL plans every execution again.
WHERE sessions.id = ANY((SELECT $1::uuid[])::uuid[]) AND sessions.expires_at > now()
