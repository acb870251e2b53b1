CREATE TYPE language AS ENUM ('en', 'uk');
CREATE TYPE tier AS ENUM ('free', 'premium');
CREATE TYPE collection_status AS ENUM ('draft', 'published', 'retired');
CREATE TYPE uncertainty AS ENUM ('none', 'disputed', 'uncertain');
CREATE TYPE backdrop AS ENUM ('hills', 'mountains', 'desert', 'forest', 'coast');
CREATE TYPE source_kind AS ENUM ('primary', 'secondary', 'archaeological');
CREATE TYPE place_kind AS ENUM (
    'amphitheatre', 'aqueduct', 'asian-gate', 'baroque-church', 'basilica', 'bastion', 'bridge', 'buddha',
    'byzantine-church', 'castle', 'cave', 'citadel', 'city-wall', 'classical-temple', 'colonnade', 'colossus',
    'courtyard-palace', 'dolmen', 'domed-church', 'garden', 'gate', 'geoglyph', 'gothic-church', 'iwan',
    'japanese-castle', 'jungle-ruins', 'lion', 'longhouse', 'mausoleum', 'megalith', 'minaret', 'modernist-block',
    'modernist-house', 'modernist-shell', 'monastery', 'mosque', 'mound', 'mud-brick', 'pagoda', 'palace',
    'palisade', 'pylon-temple', 'pyramid', 'renaissance-church', 'road', 'rock-cut', 'rope-bridge', 'ruins', 'ship',
    'sphinx', 'statue', 'stele', 'step-pyramid', 'stupa', 'terraces', 'thai-hall', 'theatre', 'timber-hall',
    'torii', 'tower', 'tower-temple', 'townhouse', 'triumphal-arch', 'wooden-church'
);

CREATE DOMAIN nonblank_text AS text CHECK (VALUE ~ '\S');
CREATE DOMAIN http_url AS text CHECK (VALUE ~ '^https?://\S+$');

CREATE FUNCTION is_slug(value text) RETURNS boolean IMMUTABLE
RETURN value ~ '^[a-z0-9]+(-[a-z0-9]+)*$';

CREATE TABLE collections (
    id text PRIMARY KEY CHECK (is_slug(id)),
    position integer NOT NULL CHECK (position > 0),
    status collection_status NOT NULL DEFAULT 'draft',
    tier tier NOT NULL,
    title_en nonblank_text,
    title_uk nonblank_text,
    era_en nonblank_text,
    era_uk nonblank_text,
    region_en nonblank_text,
    region_uk nonblank_text,
    intro_en nonblank_text,
    intro_uk nonblank_text,
    hue integer NOT NULL CHECK (hue BETWEEN 0 AND 359),
    cover_place_id text NOT NULL,
    -- Set by a trigger the first time that status is 'published'.
    published_at timestamptz,
    CONSTRAINT title_required CHECK (num_nonnulls(title_en, title_uk) > 0),
    CONSTRAINT era_required CHECK (num_nonnulls(era_en, era_uk) > 0),
    CONSTRAINT region_required CHECK (num_nonnulls(region_en, region_uk) > 0),
    CONSTRAINT intro_required CHECK (num_nonnulls(intro_en, intro_uk) > 0)
);

CREATE TABLE chapters (
    id text PRIMARY KEY GENERATED ALWAYS AS (collection_id || '.' || slug) STORED,
    collection_id text NOT NULL REFERENCES collections,
    slug text NOT NULL CHECK (is_slug(slug)),
    position integer NOT NULL,
    title_en nonblank_text,
    title_uk nonblank_text,
    summary_en nonblank_text,
    summary_uk nonblank_text,
    UNIQUE (collection_id, position) DEFERRABLE INITIALLY DEFERRED,
    CONSTRAINT title_required CHECK (num_nonnulls(title_en, title_uk) > 0),
    CONSTRAINT summary_required CHECK (num_nonnulls(summary_en, summary_uk) > 0)
);

CREATE TABLE places (
    id text PRIMARY KEY CHECK (is_slug(id)),
    -- The collection whose file defines the place, and the place's index in that file.
    collection_id text NOT NULL REFERENCES collections,
    position integer NOT NULL DEFAULT 0,
    title_en nonblank_text,
    title_uk nonblank_text,
    locality_en nonblank_text,
    locality_uk nonblank_text,
    date_en nonblank_text,
    date_uk nonblank_text,
    country text NOT NULL CHECK (country ~ '^[A-Z]{2}$'),
    kind place_kind NOT NULL,
    backdrop backdrop NOT NULL,
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    role_en nonblank_text,
    role_uk nonblank_text,
    look_for_en nonblank_text,
    look_for_uk nonblank_text,
    uncertainty uncertainty NOT NULL DEFAULT 'none',
    uncertainty_note_en nonblank_text,
    uncertainty_note_uk nonblank_text,
    reconstruction_note_en nonblank_text,
    reconstruction_note_uk nonblank_text,
    reconstructed boolean NOT NULL
        GENERATED ALWAYS AS (reconstruction_note_en IS NOT NULL OR reconstruction_note_uk IS NOT NULL) STORED,
    access_as_of text CHECK (access_as_of ~ '^[0-9]{4}-(0[1-9]|1[0-2])$'),
    access_note_en nonblank_text,
    access_note_uk nonblank_text,
    -- Set by a trigger the first time that a published collection lists the place.
    published_at timestamptz,
    CONSTRAINT title_required CHECK (num_nonnulls(title_en, title_uk) > 0),
    CONSTRAINT date_required CHECK (num_nonnulls(date_en, date_uk) > 0),
    CONSTRAINT role_required CHECK (num_nonnulls(role_en, role_uk) > 0),
    CONSTRAINT look_for_required CHECK (num_nonnulls(look_for_en, look_for_uk) > 0),
    CONSTRAINT uncertainty_has_note
        CHECK ((uncertainty <> 'none') = (num_nonnulls(uncertainty_note_en, uncertainty_note_uk) > 0)),
    CONSTRAINT access_note_has_date
        CHECK ((access_as_of IS NOT NULL) = (num_nonnulls(access_note_en, access_note_uk) > 0))
);

ALTER TABLE collections ADD FOREIGN KEY (cover_place_id) REFERENCES places DEFERRABLE INITIALLY DEFERRED;

CREATE TABLE chapter_places (
    chapter_id text NOT NULL REFERENCES chapters ON UPDATE CASCADE ON DELETE CASCADE,
    place_id text NOT NULL REFERENCES places,
    position integer NOT NULL,
    PRIMARY KEY (place_id, chapter_id),
    UNIQUE (chapter_id, position) DEFERRABLE INITIALLY DEFERRED
);

CREATE TABLE sources (
    place_id text NOT NULL REFERENCES places ON DELETE CASCADE,
    position integer NOT NULL,
    kind source_kind NOT NULL,
    citation nonblank_text NOT NULL,
    url http_url,
    -- The key in the content file's bibliography; null for a source that is specific to the place.
    bibliography_key text CHECK (is_slug(bibliography_key)),
    PRIMARY KEY (place_id, position),
    UNIQUE (place_id, bibliography_key)
);

CREATE TABLE images (
    place_id text NOT NULL REFERENCES places ON DELETE CASCADE,
    position integer NOT NULL,
    file_name text NOT NULL CHECK (file_name ~ '^[a-z0-9]+(-[a-z0-9]+)*\.(jpg|jpeg|png|webp)$'),
    credit_text nonblank_text NOT NULL,
    license nonblank_text NOT NULL,
    source_url http_url,
    download_url http_url,
    PRIMARY KEY (place_id, position)
);

-- The resized copies of an image file. hash and thumbnail_hash are their object keys in the content bucket.
CREATE TABLE image_files (
    file_name text PRIMARY KEY,
    original_hash text NOT NULL,
    hash text NOT NULL,
    thumbnail_hash text NOT NULL,
    placeholder text NOT NULL,
    width integer NOT NULL CHECK (width > 0),
    height integer NOT NULL CHECK (height > 0),
    byte_size integer NOT NULL CHECK (byte_size > 0)
);

-- The hash of each collection at its last publish or export. A different hash today means a direct database edit.
CREATE TABLE content_baselines (
    collection_id text PRIMARY KEY,
    hash text NOT NULL
);

-- The catalog_* views are what the API serves.
CREATE VIEW catalog_collections AS
SELECT * FROM collections WHERE status = 'published';

-- Every place that was ever published. It is retired while no published collection lists it, and free if any free one
-- does. While its defining collection is not published, it belongs to the first published one that lists it.
CREATE VIEW catalog_places AS
SELECT
    places.id,
    CASE
        WHEN owner.status = 'published' THEN owner.id
        ELSE coalesce(listing.first_collection_id, owner.id)
    END AS collection_id,
    coalesce(listing.tier, owner.tier) AS tier,
    listing.place_id IS NULL AS retired,
    places.position, places.title_en, places.title_uk, locality_en, locality_uk, date_en, date_uk,
    country, kind, backdrop, lat, lng, role_en, role_uk, look_for_en, look_for_uk,
    uncertainty, uncertainty_note_en, uncertainty_note_uk,
    reconstructed, reconstruction_note_en, reconstruction_note_uk,
    access_as_of, access_note_en, access_note_uk
FROM places
JOIN collections AS owner ON owner.id = places.collection_id
LEFT JOIN (
    SELECT
        place_id,
        min(tier) AS tier,
        (array_agg(collection_id ORDER BY catalog_collections.position, collection_id))[1] AS first_collection_id
    FROM chapter_places
    JOIN chapters ON chapters.id = chapter_id
    JOIN catalog_collections ON catalog_collections.id = collection_id
    GROUP BY place_id
) AS listing ON listing.place_id = places.id
WHERE places.published_at IS NOT NULL;

-- Images whose file has been published.
CREATE VIEW catalog_images AS
SELECT place_id, position, hash, thumbnail_hash, placeholder, width, height, byte_size, credit_text, license, source_url
FROM images
JOIN image_files USING (file_name);

CREATE FUNCTION build_localized_text(en text, uk text) RETURNS jsonb STABLE
RETURN CASE WHEN num_nonnulls(en, uk) > 0 THEN jsonb_build_object('en', en, 'uk', uk) END;

CREATE FUNCTION set_collection_published_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NEW.published_at := now();
    RETURN NEW;
END $$;

CREATE TRIGGER set_published_at BEFORE INSERT OR UPDATE ON collections
FOR EACH ROW WHEN (NEW.status = 'published' AND NEW.published_at IS NULL)
EXECUTE FUNCTION set_collection_published_at();

CREATE FUNCTION set_places_published_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE places SET published_at = now()
    WHERE published_at IS NULL AND id IN (
        SELECT place_id
        FROM chapter_places
        JOIN chapters ON chapters.id = chapter_id
        JOIN catalog_collections ON catalog_collections.id = chapters.collection_id
    );
    RETURN NULL;
END $$;

CREATE TRIGGER set_places_published_at AFTER UPDATE ON collections EXECUTE FUNCTION set_places_published_at();
CREATE TRIGGER set_places_published_at AFTER INSERT OR UPDATE ON chapter_places
EXECUTE FUNCTION set_places_published_at();

CREATE FUNCTION reject_place_removal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE restrict_violation USING
        MESSAGE = format('place "%s" has been published, so its row and id must stay', OLD.id),
        HINT = 'Delete its chapter_places rows to retire it.';
END $$;

-- Phones may hold queued visits to any place that was ever published.
CREATE TRIGGER reject_delete BEFORE DELETE ON places
FOR EACH ROW WHEN (OLD.published_at IS NOT NULL) EXECUTE FUNCTION reject_place_removal();
CREATE TRIGGER reject_id_change BEFORE UPDATE OF id ON places
FOR EACH ROW WHEN (OLD.published_at IS NOT NULL AND OLD.id <> NEW.id) EXECUTE FUNCTION reject_place_removal();

CREATE FUNCTION notify_content_changed() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    NOTIFY content_changed;
    RETURN NULL;
END $$;

CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON collections
EXECUTE FUNCTION notify_content_changed();
CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON chapters
EXECUTE FUNCTION notify_content_changed();
CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON places
EXECUTE FUNCTION notify_content_changed();
CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON chapter_places
EXECUTE FUNCTION notify_content_changed();
CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON sources
EXECUTE FUNCTION notify_content_changed();
CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON images
EXECUTE FUNCTION notify_content_changed();
CREATE TRIGGER notify_change AFTER INSERT OR UPDATE OR DELETE OR TRUNCATE ON image_files
EXECUTE FUNCTION notify_content_changed();
