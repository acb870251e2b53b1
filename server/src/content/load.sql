-- One row per collection that is not retired, in the shape of its content file.
WITH live_collections AS (
    SELECT * FROM collections WHERE status <> 'retired'
),
-- A listed place whose own collection is retired goes into the file of the first collection that lists it.
place_files AS (
    SELECT DISTINCT ON (places.id) places.id AS place_id, coalesce(owner.id, listing.id) AS file_id
    FROM places
    JOIN chapter_places ON chapter_places.place_id = places.id
    JOIN chapters ON chapters.id = chapter_id
    JOIN live_collections AS listing ON listing.id = chapters.collection_id
    LEFT JOIN live_collections AS owner ON owner.id = places.collection_id
    ORDER BY places.id, listing.position, listing.id
),
place_lists AS MATERIALIZED (
    SELECT file_id, json_agg(json_build_object(
        'id', id,
        'title', build_localized_text(title_en, title_uk),
        'locality', build_localized_text(locality_en, locality_uk),
        'date', build_localized_text(date_en, date_uk),
        'country', country,
        'kind', kind,
        'backdrop', backdrop,
        'lat', lat,
        'lng', lng,
        'role', build_localized_text(role_en, role_uk),
        'lookFor', build_localized_text(look_for_en, look_for_uk),
        'uncertainty', CASE WHEN uncertainty <> 'none' THEN json_build_object(
            'level', uncertainty, 'note', build_localized_text(uncertainty_note_en, uncertainty_note_uk)
        ) END,
        'reconstruction', build_localized_text(reconstruction_note_en, reconstruction_note_uk),
        'access', CASE WHEN access_as_of IS NOT NULL THEN json_build_object(
            'asOf', access_as_of, 'note', build_localized_text(access_note_en, access_note_uk)
        ) END,
        'sources', json_build_array(),
        'images', ARRAY(
            SELECT json_build_object(
                'file', file_name, 'credit', credit_text, 'license', license,
                'sourceUrl', source_url, 'downloadUrl', download_url
            )
            FROM images WHERE images.place_id = places.id ORDER BY images.position
        )
    ) ORDER BY position, id) AS places
    FROM places
    JOIN place_files ON place_id = id
    GROUP BY file_id
)
SELECT json_build_object(
    'id', id,
    'order', position,
    'tier', tier,
    'draft', status = 'draft',
    'title', build_localized_text(title_en, title_uk),
    'era', build_localized_text(era_en, era_uk),
    'region', build_localized_text(region_en, region_uk),
    'hue', hue,
    'cover', cover_place_id,
    'intro', build_localized_text(intro_en, intro_uk),
    'chapters', ARRAY(
        SELECT json_build_object(
            'id', slug,
            'title', build_localized_text(chapters.title_en, chapters.title_uk),
            'summary', build_localized_text(summary_en, summary_uk),
            'places', ARRAY(
                SELECT place_id FROM chapter_places WHERE chapter_id = chapters.id ORDER BY chapter_places.position
            )
        )
        FROM chapters WHERE collection_id = live_collections.id ORDER BY chapters.position
    ),
    'places', place_lists.places
) AS "document!"
FROM live_collections
LEFT JOIN place_lists ON file_id = id
ORDER BY id
