//! Normalizes an untyped document and checks it against the JSON Schema.
//!
//! Deserialization stops at the first error, while this pass reports every invalid field with its path.

use std::sync::LazyLock;

use schemars::generate::SchemaSettings;
use serde_json::{Map, Value};
use unicode_normalization::UnicodeNormalization;

use super::document::CollectionDocument;
use super::formats::find_format;
use super::problems::FileReporter;

/// Seven decimal places of a degree are about 1 cm, and survive every conversion between text and `f64`.
const DECIMAL_SCALE: f64 = 1e7;

static INLINED_SCHEMA: LazyLock<Value> = LazyLock::new(|| {
    let settings = SchemaSettings::draft07().with(|settings| settings.inline_subschemas = true);
    settings.into_generator().into_root_schema_for::<CollectionDocument>().to_value()
});

/// Returns the text of `collection.schema.json`.
pub fn generate_json_schema() -> String {
    let schema = SchemaSettings::draft07().into_generator().into_root_schema_for::<CollectionDocument>();
    serde_json::to_string_pretty(&schema).expect("a schema has only string keys") + "\n"
}

/// Normalizes texts, removes blank fields and converts scalars to the schema's types, reporting each violation.
pub fn normalize_document(document: &mut Value, reporter: &mut FileReporter) {
    normalize_value(document, &INLINED_SCHEMA, "", reporter);
}

/// Every text is one paragraph, so line breaks and blank lines in a file carry no meaning. Letters are composed (NFC),
/// because a decomposed й or ї looks right but does not match the typed letter.
pub fn normalize_text(text: &str) -> String {
    text.split_whitespace().collect::<Vec<_>>().join(" ").nfc().collect()
}

fn normalize_value(value: &mut Value, schema: &Value, path: &str, reporter: &mut FileReporter) {
    // An optional field has the type `[T, "null"]`.
    let expected_type = schema["type"].as_str().or(schema["type"][0].as_str()).unwrap_or_default();
    if let Some(converted) = convert_scalar(value, expected_type) {
        *value = converted;
    }
    match (expected_type, value) {
        ("object", Value::Object(fields)) => normalize_object(fields, schema, path, reporter),
        ("array", Value::Array(items)) => normalize_array(items, schema, path, reporter),
        ("string", Value::String(text)) => check_string(text, schema, path, reporter),
        ("number", value) if value.is_number() => check_range(value, schema, path, reporter),
        ("integer", value) if value.is_i64() => check_range(value, schema, path, reporter),
        ("boolean", Value::Bool(_)) => {}
        (_, value) => reporter.add_error(path, describe_type_mismatch(value, expected_type, schema)),
    }
}

/// Accepts an unquoted year as text, and a quoted number as a number.
fn convert_scalar(value: &Value, expected_type: &str) -> Option<Value> {
    match (expected_type, value) {
        ("string", Value::String(text)) => Some(normalize_text(text).into()),
        ("string", Value::Number(number)) if !number.is_f64() => Some(number.to_string().into()),
        ("integer", Value::String(text)) => text.trim().parse::<i64>().ok().map(Value::from),
        ("number", _) => {
            let number = value.as_f64().or_else(|| value.as_str()?.trim().parse().ok())?;
            // Adding zero turns -0.0, which jsonb cannot represent, into 0.0.
            serde_json::Number::from_f64((number * DECIMAL_SCALE).round() / DECIMAL_SCALE + 0.0).map(Value::Number)
        }
        _ => None,
    }
}

fn normalize_object(fields: &mut Map<String, Value>, schema: &Value, path: &str, reporter: &mut FileReporter) {
    fields.retain(|name, value| {
        let field_schema = schema["properties"].get(name).unwrap_or(&schema["additionalProperties"]);
        if !field_schema.is_object() {
            reporter.add_error(path, describe_unknown_field(name, value, schema));
            return false;
        }
        if value.is_null() || value.as_str().is_some_and(|text| text.trim().is_empty()) {
            return false;
        }
        check_string(name, &schema["propertyNames"], path, reporter);
        normalize_value(value, field_schema, format!("{path}.{name}").trim_start_matches('.'), reporter);
        true
    });
    for name in list_strings(&schema["required"]).into_iter().filter(|name| !fields.contains_key(*name)) {
        reporter.add_error(path, format!("missing field `{name}`"));
    }
    if schema["properties"].get("en").is_some() {
        check_translations(fields, path, reporter);
    }
}

fn normalize_array(items: &mut [Value], schema: &Value, path: &str, reporter: &mut FileReporter) {
    if items.is_empty() && schema.get("minItems").is_some() {
        reporter.add_error(path, "the list is empty");
    }
    for (index, item) in items.iter_mut().enumerate() {
        let label = item["id"].as_str().map_or_else(|| (index + 1).to_string(), |id| id.escape_debug().to_string());
        normalize_value(item, &schema["items"], &format!("{path}[{label}]"), reporter);
    }
}

fn check_translations(fields: &Map<String, Value>, path: &str, reporter: &mut FileReporter) {
    match (fields.contains_key("en"), fields.contains_key("uk")) {
        (true, true) => {}
        (true, false) => reporter.add_warning(path, "missing translation `uk`"),
        (false, true) => reporter.add_warning(path, "missing translation `en`"),
        (false, false) => reporter.add_error(path, "no text in `en` or `uk`"),
    }
}

fn check_string(text: &str, schema: &Value, path: &str, reporter: &mut FileReporter) {
    let variants = list_strings(&schema["enum"]);
    let format = schema["pattern"].as_str().and_then(find_format);
    let is_corrupt = |character: &char| character.is_control() || *character == char::REPLACEMENT_CHARACTER;
    if let Some(character) = text.chars().find(is_corrupt) {
        reporter.add_error(path, format!("contains the unprintable character U+{:04X}", u32::from(character)));
    } else if !variants.is_empty() && !variants.contains(&text) {
        reporter.add_error(path, format!("{text:?} is not one of {}", variants.join(", ")));
    } else if let Some(format) = format.filter(|format| !(format.is_match)(text)) {
        reporter.add_error(path, format!("{text:?} is not {}", format.description));
    }
}

fn check_range(value: &Value, schema: &Value, path: &str, reporter: &mut FileReporter) {
    let minimum = schema["minimum"].as_f64().unwrap_or(f64::NEG_INFINITY);
    let maximum = schema["maximum"].as_f64().unwrap_or(f64::INFINITY);
    if value.as_f64().is_some_and(|number| number < minimum || number > maximum) {
        reporter.add_error(path, format!("{value} is outside the range {minimum} to {maximum}"));
    }
}

fn describe_unknown_field(name: &str, value: &Value, schema: &Value) -> String {
    // YAML reads `{ en: Kyiv, the capital }` as two fields, the second without a value.
    let hint = if value.is_null() { " (inside { }, quote a text that contains a comma)" } else { "" };
    format!("unknown field {name:?}{hint}; expected {}", join_field_names(schema))
}

fn describe_type_mismatch(value: &Value, expected_type: &str, schema: &Value) -> String {
    let expected = match expected_type {
        "object" if schema.get("properties").is_some() => &format!("a map with {}", join_field_names(schema)),
        "object" => "a map",
        "array" => "a list",
        "integer" => "an integer",
        "number" => "a decimal number such as 50.4529",
        "boolean" => "true or false",
        _ => "text (quote it if YAML reads it as another type)",
    };
    let actual = match value {
        Value::Null => "nothing",
        Value::Array(_) => "a list",
        Value::Object(_) => "a map",
        scalar => &scalar.to_string(),
    };
    format!("found {actual}, expected {expected}")
}

fn join_field_names(schema: &Value) -> String {
    let names = schema["properties"].as_object().into_iter().flat_map(Map::keys);
    names.map(String::as_str).collect::<Vec<_>>().join(", ")
}

fn list_strings(array: &Value) -> Vec<&str> {
    array.as_array().into_iter().flatten().filter_map(Value::as_str).collect()
}
