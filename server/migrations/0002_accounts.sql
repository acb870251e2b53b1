CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- NULL for a Google account whose address Google does not vouch for.
    email text UNIQUE CHECK (length(email) <= 254),
    google_subject text UNIQUE,
    display_name text CHECK (length(display_name) BETWEEN 1 AND 50),
    language language NOT NULL,
    -- The latest version given to one of the user's visits or saves. It is incremented under this row's lock, so
    -- versions commit in order and a sync cursor never skips a row.
    sync_version bigint NOT NULL DEFAULT 0,
    visit_count integer NOT NULL DEFAULT 0,
    -- A deleted visit keeps its row, so these are limited too.
    deleted_visit_count integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT visit_limit CHECK (visit_count <= 20000 AND visit_count + deleted_visit_count <= 100000),
    CHECK (email IS NOT NULL OR google_subject IS NOT NULL)
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- An identity that waits to be exchanged for a session by the app that holds the verifier of code_challenge.
CREATE TABLE sign_in_requests (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    code_challenge text NOT NULL,
    redirect_uri text NOT NULL,
    email text,
    google_subject text,
    language language NOT NULL,
    -- For an e-mail request, both hashes are NULL until the job generates the secrets and sends them.
    link_token_hash bytea UNIQUE,
    code_hash bytea,
    code_attempts integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL,
    CHECK (email IS NOT NULL OR google_subject IS NOT NULL)
);
CREATE INDEX ON sign_in_requests (code_challenge);

-- A Google authorization that has started and not yet returned to the callback.
CREATE TABLE google_authorizations (
    state_hash bytea PRIMARY KEY,
    -- The server's own PKCE verifier towards Google; code_challenge is the app's towards the server.
    provider_verifier text NOT NULL,
    code_challenge text NOT NULL,
    redirect_uri text NOT NULL,
    language language NOT NULL,
    expires_at timestamptz NOT NULL
);

-- Fixed-window counters that all instances share.
CREATE TABLE rate_limit_windows (
    key_hash bytea PRIMARY KEY,
    hit_count integer NOT NULL,
    expires_at timestamptz NOT NULL
);

CREATE TABLE share_links (
    token text PRIMARY KEY CHECK (length(token) = 22),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    created_at timestamptz NOT NULL DEFAULT now(),
    revoked_at timestamptz
);
CREATE INDEX ON share_links (user_id);
CREATE UNIQUE INDEX one_active_share_link ON share_links (user_id) WHERE revoked_at IS NULL;

-- One row per store subscription, and at most one operator's grant per user, which has no subscription_id.
CREATE TABLE entitlements (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    subscription_id text UNIQUE,
    product_id text,
    status text NOT NULL CHECK (status IN ('active', 'grace', 'expired')),
    expires_at timestamptz NOT NULL,
    will_renew boolean NOT NULL DEFAULT false,
    -- When the store issued this state. A state issued earlier never replaces it.
    issued_at timestamptz NOT NULL DEFAULT now(),
    checked_at timestamptz NOT NULL DEFAULT now(),
    CHECK ((subscription_id IS NULL) = (product_id IS NULL))
);
CREATE INDEX ON entitlements (user_id);
CREATE INDEX ON entitlements (expires_at);
CREATE UNIQUE INDEX one_grant_per_user ON entitlements (user_id) WHERE subscription_id IS NULL;

CREATE FUNCTION grants_premium(entitlement entitlements) RETURNS boolean LANGUAGE sql STABLE AS $$
    SELECT entitlement.status IN ('active', 'grace') AND entitlement.expires_at > now()
$$;

-- Live updates. Triggers send them, so they are delivered exactly when the change commits, whichever tool made it.
-- The payload is '<user id> <event>'.
CREATE FUNCTION notify_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('user_changed', NEW.id || ' ' || TG_ARGV[0]);
    RETURN NULL;
END $$;

CREATE FUNCTION notify_row_owner() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify('user_changed', coalesce(NEW.user_id, OLD.user_id) || ' ' || TG_ARGV[0]);
    RETURN NULL;
END $$;

CREATE TRIGGER notify_visits AFTER UPDATE OF sync_version ON users
    FOR EACH ROW EXECUTE FUNCTION notify_user('visits');
CREATE TRIGGER notify_profile AFTER UPDATE OF email, display_name, language ON users
    FOR EACH ROW EXECUTE FUNCTION notify_user('profile');
CREATE TRIGGER notify_profile AFTER INSERT OR UPDATE ON share_links
    FOR EACH ROW EXECUTE FUNCTION notify_row_owner('profile');
CREATE TRIGGER notify_entitlement
    AFTER INSERT OR DELETE OR UPDATE OF product_id, status, expires_at, will_renew ON entitlements
    FOR EACH ROW EXECUTE FUNCTION notify_row_owner('entitlement');
CREATE TRIGGER notify_sessions AFTER DELETE ON sessions
    FOR EACH ROW EXECUTE FUNCTION notify_row_owner('sessions');
