//! The content file format. Its doc comments and `schemars` rules become the JSON Schema, which drives validation.

use std::collections::BTreeMap;

use schemars::JsonSchema;
use serde::{Deserialize, Serialize, Serializer};
use serde_json::{Value, json};
use serde_saphyr::{FlowMap, FoldStr};

use super::formats::{COUNTRY, HTTP_URL, IMAGE_FILE, MONTH, SLUG};
use super::hash::compute_hash;
use super::types::{Backdrop, LocalizedText, PlaceKind, SourceKind, Tier};

/// One collection, with the places that it defines.
#[derive(Debug, PartialEq, Serialize, Deserialize, JsonSchema)]
#[schemars(deny_unknown_fields)]
pub struct CollectionDocument {
    /// Equals the file name without `.yaml`. Never changes once published.
    #[schemars(pattern(SLUG.pattern))]
    pub id: String,
    /// Position in the catalog, from 1.
    #[schemars(range(min = 1, max = i32::MAX))]
    pub order: i32,
    pub tier: Tier,
    /// A draft is stored but not served.
    #[serde(default, skip_serializing_if = "std::ops::Not::not")]
    pub draft: bool,
    #[serde(serialize_with = "serialize_inline")]
    pub title: LocalizedText,
    #[serde(serialize_with = "serialize_inline")]
    pub era: LocalizedText,
    #[serde(serialize_with = "serialize_inline")]
    pub region: LocalizedText,
    /// Hue of the collection's illustrations and stamps, in degrees.
    #[schemars(range(min = 0, max = 359))]
    pub hue: i32,
    /// Id of a place in one of this collection's chapters.
    pub cover: String,
    /// 70 to 120 words that pose the story.
    #[serde(serialize_with = "serialize_folded")]
    pub intro: LocalizedText,
    #[schemars(length(min = 1))]
    pub chapters: Vec<Chapter>,
    /// Works that this file's places cite by key.
    #[serde(default, skip_serializing_if = "BTreeMap::is_empty")]
    #[schemars(extend("propertyNames" = { "pattern": SLUG.pattern }))]
    pub bibliography: BTreeMap<String, Source>,
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
    pub places: Vec<Place>,
}

#[derive(Debug, PartialEq, Serialize, Deserialize, JsonSchema)]
#[schemars(deny_unknown_fields)]
pub struct Chapter {
    /// Unique within the file.
    #[schemars(pattern(SLUG.pattern))]
    pub id: String,
    #[serde(serialize_with = "serialize_inline")]
    pub title: LocalizedText,
    /// One or two sentences.
    #[serde(serialize_with = "serialize_folded")]
    pub summary: LocalizedText,
    /// Place ids in story order. A place may be defined in another file.
    #[schemars(length(min = 1))]
    pub places: Vec<String>,
}

#[derive(Debug, PartialEq, Serialize, Deserialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
#[schemars(deny_unknown_fields)]
pub struct Place {
    /// Unique across all files. Visits refer to it, so it never changes once published.
    #[schemars(pattern(SLUG.pattern))]
    pub id: String,
    #[serde(serialize_with = "serialize_inline")]
    pub title: LocalizedText,
    /// The town or site, where the title does not name it.
    #[serde(default, skip_serializing_if = "Option::is_none", serialize_with = "serialize_inline")]
    pub locality: Option<LocalizedText>,
    /// A short date, such as "c. 1200" or "11th century".
    #[serde(serialize_with = "serialize_inline")]
    pub date: LocalizedText,
    /// ISO 3166-1 alpha-2 code.
    #[schemars(pattern(COUNTRY.pattern))]
    pub country: String,
    pub kind: PlaceKind,
    pub backdrop: Backdrop,
    /// Decimal degrees north.
    #[schemars(range(min = -90, max = 90))]
    pub lat: f64,
    /// Decimal degrees east.
    #[schemars(range(min = -180, max = 180))]
    pub lng: f64,
    /// 60 to 110 words on why the place matters at this point of the story.
    #[serde(serialize_with = "serialize_folded")]
    pub role: LocalizedText,
    /// One sentence on what to look for when standing there.
    #[serde(serialize_with = "serialize_folded")]
    pub look_for: LocalizedText,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub uncertainty: Option<UncertaintyLabel>,
    /// What was rebuilt, and when. Its presence sets the Reconstructed label.
    #[serde(default, skip_serializing_if = "Option::is_none", serialize_with = "serialize_folded")]
    pub reconstruction: Option<LocalizedText>,
    #[serde(skip_serializing_if = "Option::is_none")]
    pub access: Option<AccessNote>,
    /// Sources specific to this place. At least one has a `url`.
    pub sources: Vec<Source>,
    /// Keys of `bibliography`. Together with `sources`, at least two.
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
    pub works: Vec<String>,
    #[serde(default, skip_serializing_if = "Vec::is_empty")]
    pub images: Vec<Image>,
}

#[derive(Debug, PartialEq, Serialize, Deserialize, JsonSchema)]
#[schemars(deny_unknown_fields)]
pub struct UncertaintyLabel {
    pub level: UncertaintyLevel,
    /// Exactly what is doubted.
    #[serde(serialize_with = "serialize_folded")]
    pub note: LocalizedText,
}

/// `disputed`: scholars hold rival positions. `uncertain`: evidence is lacking.
#[derive(Debug, PartialEq, Serialize, Deserialize, JsonSchema)]
#[serde(rename_all = "lowercase")]
pub enum UncertaintyLevel {
    Disputed,
    Uncertain,
}

/// What a traveller must know before going.
#[derive(Debug, PartialEq, Serialize, Deserialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
#[schemars(deny_unknown_fields)]
pub struct AccessNote {
    /// The latest month, as YYYY-MM, in which the note is known to hold.
    #[schemars(pattern(MONTH.pattern))]
    pub as_of: String,
    #[serde(serialize_with = "serialize_folded")]
    pub note: LocalizedText,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, JsonSchema)]
#[schemars(deny_unknown_fields)]
pub struct Source {
    pub kind: SourceKind,
    pub citation: String,
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schemars(pattern(HTTP_URL.pattern))]
    pub url: Option<String>,
}

#[derive(Debug, PartialEq, Serialize, Deserialize, JsonSchema)]
#[serde(rename_all = "camelCase")]
#[schemars(deny_unknown_fields)]
pub struct Image {
    /// Name of a file in the image directory.
    #[schemars(pattern(IMAGE_FILE.pattern))]
    pub file: String,
    /// The author, as the licence requires them to be named.
    pub credit: String,
    pub license: String,
    /// The page that states the author and licence.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schemars(pattern(HTTP_URL.pattern))]
    pub source_url: Option<String>,
    /// Where `npm run images:download` gets the file.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schemars(pattern(HTTP_URL.pattern))]
    pub download_url: Option<String>,
}

impl CollectionDocument {
    pub fn compute_hash(&self) -> String {
        compute_hash(&serde_json::to_vec(self).expect("a document has only string keys"))
    }

    /// Returns the document as JSON, with each place reduced to its id.
    pub fn serialize_own_fields(&self) -> Value {
        let mut fields = json!(self);
        fields["places"] = self.places.iter().map(|place| place.id.as_str()).collect();
        fields
    }
}

pub fn format_file_name(collection_id: &str) -> String {
    format!("{collection_id}.yaml")
}

/// Writes a short text on one YAML line, as `{ en: …, uk: … }`.
fn serialize_inline<S: Serializer>(value: &impl Serialize, serializer: S) -> Result<S::Ok, S::Error> {
    FlowMap(value).serialize(serializer)
}

/// Writes a long text as folded blocks. The serializer alone would put any text with a colon on one quoted line.
fn serialize_folded<S: Serializer>(text: &impl Serialize, serializer: S) -> Result<S::Ok, S::Error> {
    let text = json!(text);
    let translations = ["en", "uk"].into_iter().filter_map(|code| Some((code, FoldStr(text[code].as_str()?))));
    serializer.collect_map(translations)
}
