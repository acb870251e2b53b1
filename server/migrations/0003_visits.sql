-- A deleted visit stays as a tombstone without content, so that a device that was offline cannot revive it.
CREATE TABLE visits (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id uuid NOT NULL,
    version bigint NOT NULL,
    deleted boolean NOT NULL DEFAULT false,
    place_id text REFERENCES places,
    visit_date date CHECK (visit_date >= '1900-01-01'),
    date_precision text CHECK (date_precision IN ('day', 'month', 'year')),
    note text CHECK (length(note) BETWEEN 1 AND 1000),
    verified_by_location boolean NOT NULL DEFAULT false,
    -- Clients know a photo by photo_key, which they may choose. Only the server chooses the object's key.
    photo_key uuid,
    photo_object_key text,
    photo_byte_size integer CHECK (photo_byte_size > 0),
    -- The Idempotency-Key header of the last write.
    idempotency_key text,
    created_at timestamptz NOT NULL DEFAULT now(),
    updated_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, id),
    UNIQUE (user_id, version),
    CHECK (num_nulls(photo_key, photo_object_key, photo_byte_size) IN (0, 3)),
    CHECK (visit_date = date_trunc(date_precision, visit_date::timestamp)),
    CHECK (
        CASE WHEN deleted
            THEN num_nonnulls(place_id, visit_date, date_precision, note, photo_key) = 0 AND NOT verified_by_location
            ELSE num_nulls(place_id, visit_date, date_precision) = 0
        END
    )
);
CREATE UNIQUE INDEX unique_photo_key ON visits (user_id, photo_key) WHERE photo_key IS NOT NULL;

CREATE TABLE saved_places (
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    place_id text NOT NULL REFERENCES places,
    version bigint NOT NULL,
    deleted boolean NOT NULL,
    saved_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, place_id),
    UNIQUE (user_id, version)
);

-- The foreign keys alone would accept the places of a draft, and so reveal that they exist.
CREATE FUNCTION require_published_place() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NOT EXISTS (SELECT FROM places WHERE id = NEW.place_id AND published_at IS NOT NULL) THEN
        RAISE foreign_key_violation USING CONSTRAINT = 'place_is_published', MESSAGE = 'place_id is not published';
    END IF;
    RETURN NEW;
END $$;

CREATE TRIGGER require_published_place BEFORE INSERT ON visits
    FOR EACH ROW WHEN (NOT NEW.deleted) EXECUTE FUNCTION require_published_place();
CREATE TRIGGER require_published_place BEFORE INSERT ON saved_places
    FOR EACH ROW EXECUTE FUNCTION require_published_place();

-- Objects in the photo bucket that no visit refers to. An upload is listed before it is stored and unlisted when its
-- visit commits, so an object whose request failed in between is deleted too.
CREATE TABLE orphaned_photos (
    object_key text PRIMARY KEY,
    delete_after timestamptz NOT NULL DEFAULT now()
);

CREATE FUNCTION orphan_old_photo() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD.photo_object_key IS DISTINCT FROM NEW.photo_object_key THEN
        INSERT INTO orphaned_photos (object_key) VALUES (OLD.photo_object_key);
    END IF;
    RETURN NULL;
END $$;

CREATE TRIGGER orphan_old_photo AFTER DELETE OR UPDATE OF photo_object_key ON visits
    FOR EACH ROW WHEN (OLD.photo_object_key IS NOT NULL) EXECUTE FUNCTION orphan_old_photo();
