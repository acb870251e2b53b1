//! Builders of valid content, and a directory to write it to.

use std::fs;
use std::path::Path;

use serde_json::{Value, json};
use tempfile::TempDir;
use vikha_server::content::validate_content;

pub fn build_text(text: &str) -> Value {
    json!({ "en": text, "uk": format!("{text} українською") })
}

pub fn build_place(id: &str) -> Value {
    json!({
        "id": id,
        "title": build_text("Title"),
        "date": build_text("Date"),
        "country": "IT",
        "kind": "ruins",
        "backdrop": "hills",
        "lat": 41.8925,
        "lng": 12.4853,
        "role": build_text("Role"),
        "lookFor": build_text("Detail"),
        "sources": [
            { "kind": "secondary", "citation": "Article", "url": "https://example.com/article" },
            { "kind": "primary", "citation": "Inscription" },
        ],
    })
}

/// Builds a free collection with one chapter, which lists the places that the collection defines.
pub fn build_collection(id: &str, order: u32, place_ids: &[&str]) -> Value {
    json!({
        "id": id,
        "order": order,
        "tier": "free",
        "title": build_text("Collection"),
        "era": build_text("Era"),
        "region": build_text("Region"),
        "hue": 8,
        "cover": place_ids[0],
        "intro": build_text("Intro"),
        "chapters": [
            { "id": "first", "title": build_text("Chapter"), "summary": build_text("Summary"), "places": place_ids },
        ],
        "places": place_ids.iter().copied().map(build_place).collect::<Value>(),
    })
}

pub fn build_rome() -> Value {
    build_collection("rome", 1, &["forum", "pantheon"])
}

/// Builds a premium collection that defines `ravenna` and also lists the `pantheon` of `build_rome`.
pub fn build_byzantium() -> Value {
    let mut byzantium = build_collection("byzantium", 2, &["ravenna"]);
    byzantium["tier"] = json!("premium");
    byzantium["chapters"][0]["places"] = json!(["ravenna", "pantheon"]);
    byzantium
}

/// Builds `build_rome` with every optional field set on `forum`, and a work that both places cite.
pub fn build_detailed_rome() -> Value {
    let mut rome = build_rome();
    rome["bibliography"] =
        json!({ "livy": { "kind": "primary", "citation": "Livy", "url": "https://example.com/livy" } });
    rome["places"][1]["works"] = json!(["livy"]);
    let forum = &mut rome["places"][0];
    forum["works"] = json!(["livy"]);
    forum["locality"] = build_text("Rome, Lazio");
    forum["uncertainty"] = json!({ "level": "disputed", "note": build_text("Doubt") });
    forum["reconstruction"] = build_text("Rebuilt");
    forum["access"] = json!({ "asOf": "2025-06", "note": build_text("Closed") });
    forum["images"] = json!([{
        "file": "forum.png",
        "credit": "Photographer",
        "license": "CC0",
        "sourceUrl": "https://example.com/page",
        "downloadUrl": "https://example.com/forum.png",
    }]);
    rome
}

/// Returns `collection` with the field at the JSON `pointer` set to `value`. The field's parent must be a map.
pub fn set_field(mut collection: Value, pointer: &str, value: impl Into<Value>) -> Value {
    let (parent, name) = pointer.rsplit_once('/').unwrap();
    collection.pointer_mut(parent).unwrap()[name] = value.into();
    collection
}

pub struct ContentDirectory(TempDir);

impl ContentDirectory {
    pub fn new(collections: &[Value]) -> Self {
        let directory = Self(TempDir::new().unwrap());
        for collection in collections {
            let name = format!("{}.yaml", collection["id"].as_str().unwrap());
            directory.write_file(&name, serde_saphyr::to_string(collection).unwrap());
        }
        directory
    }

    pub fn path(&self) -> &Path {
        self.0.path()
    }

    pub fn write_file(&self, name: &str, contents: impl AsRef<[u8]>) {
        fs::write(self.path().join(name), contents).unwrap();
    }

    pub fn read_file(&self, name: &str) -> String {
        fs::read_to_string(self.path().join(name)).unwrap()
    }

    pub fn list_problems(&self) -> Vec<String> {
        validate_content(self.path()).iter().map(ToString::to_string).collect()
    }
}
