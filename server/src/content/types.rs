//! Value types shared by content files, database rows and the API.

use schemars::JsonSchema;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// A text in both languages. A missing translation is null.
#[derive(Clone, Debug, Default, PartialEq, Eq, Serialize, Deserialize, ToSchema, JsonSchema)]
#[schemars(deny_unknown_fields)]
pub struct LocalizedText {
    #[schema(required)]
    pub en: Option<String>,
    #[schema(required)]
    pub uk: Option<String>,
}

impl LocalizedText {
    pub fn new(en: Option<String>, uk: Option<String>) -> Self {
        Self { en, uk }
    }

    /// Returns `None` when both `en` and `uk` are `None`.
    pub fn new_optional(en: Option<String>, uk: Option<String>) -> Option<Self> {
        (en.is_some() || uk.is_some()).then_some(Self { en, uk })
    }

    /// Returns the text in `preferred`, or else in the other language, with the language that it is in.
    pub fn get_translation(&self, preferred: Language) -> (&str, Language) {
        match (preferred, &self.en, &self.uk) {
            (Language::Uk, _, Some(text)) | (_, None, Some(text)) => (text, Language::Uk),
            (_, Some(text), _) => (text, Language::En),
            (_, None, None) => ("", preferred),
        }
    }
}

/// A language of the content and the interface.
#[derive(
    Clone, Copy, Debug, Default, PartialEq, Eq, Hash, Serialize, Deserialize, sqlx::Type, ToSchema, JsonSchema,
)]
#[serde(rename_all = "kebab-case")]
#[sqlx(type_name = "language", rename_all = "kebab-case")]
pub enum Language {
    #[default]
    En,
    Uk,
}

impl Language {
    /// Returns the ISO 639-1 code.
    pub fn as_str(self) -> &'static str {
        match self {
            Self::En => "en",
            Self::Uk => "uk",
        }
    }
}

/// Whether content is open to everyone or needs an entitlement.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, sqlx::Type, ToSchema, JsonSchema)]
#[serde(rename_all = "kebab-case")]
#[sqlx(type_name = "tier", rename_all = "kebab-case")]
pub enum Tier {
    Free,
    Premium,
}

/// `disputed`: scholars hold rival positions. `uncertain`: evidence is lacking.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, sqlx::Type, ToSchema, JsonSchema)]
#[serde(rename_all = "kebab-case")]
#[sqlx(type_name = "uncertainty", rename_all = "kebab-case")]
pub enum Uncertainty {
    None,
    Disputed,
    Uncertain,
}

/// The kind of evidence that a source is.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, sqlx::Type, ToSchema, JsonSchema)]
#[serde(rename_all = "kebab-case")]
#[sqlx(type_name = "source_kind", rename_all = "kebab-case")]
pub enum SourceKind {
    Primary,
    Secondary,
    Archaeological,
}

/// The landscape behind a place's illustration.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, sqlx::Type, ToSchema, JsonSchema)]
#[serde(rename_all = "kebab-case")]
#[sqlx(type_name = "backdrop", rename_all = "kebab-case")]
pub enum Backdrop {
    Hills,
    Mountains,
    Desert,
    Forest,
    Coast,
}

/// Selects the drawing for a place's illustration and stamp.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Hash, Serialize, Deserialize, sqlx::Type, ToSchema, JsonSchema)]
#[serde(rename_all = "kebab-case")]
#[sqlx(type_name = "place_kind", rename_all = "kebab-case")]
pub enum PlaceKind {
    Amphitheatre,
    Aqueduct,
    AsianGate,
    BaroqueChurch,
    Basilica,
    Bastion,
    Bridge,
    Buddha,
    ByzantineChurch,
    Castle,
    Cave,
    Citadel,
    CityWall,
    ClassicalTemple,
    Colonnade,
    Colossus,
    CourtyardPalace,
    Dolmen,
    DomedChurch,
    Garden,
    Gate,
    Geoglyph,
    GothicChurch,
    Iwan,
    JapaneseCastle,
    JungleRuins,
    Lion,
    Longhouse,
    Mausoleum,
    Megalith,
    Minaret,
    ModernistBlock,
    ModernistHouse,
    ModernistShell,
    Monastery,
    Mosque,
    Mound,
    MudBrick,
    Pagoda,
    Palace,
    Palisade,
    PylonTemple,
    Pyramid,
    RenaissanceChurch,
    Road,
    RockCut,
    RopeBridge,
    Ruins,
    Ship,
    Sphinx,
    Statue,
    Stele,
    StepPyramid,
    Stupa,
    Terraces,
    ThaiHall,
    Theatre,
    TimberHall,
    Torii,
    Tower,
    TowerTemple,
    Townhouse,
    TriumphalArch,
    WoodenChurch,
}
