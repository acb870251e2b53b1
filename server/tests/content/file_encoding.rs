//! Files as editors type and save them.

use crate::fixtures::ContentDirectory;
use crate::workspace::Workspace;

const CLEAN_FILE: &str = "\
id: vikings
order: 1
tier: free
title: { en: Vikings, uk: Вікінги }
era: { en: 793–1066, uk: 793–1066 }
region: { en: Norway, uk: Норвегія }
hue: 225
cover: oseberg
intro:
  en: >-
    A ship
    in a mound.
  uk: Корабель у кургані.
chapters:
  - { id: ships, title: { en: Ships, uk: Кораблі }, summary: { en: Oak, uk: Дуб }, places: [oseberg] }
places:
  - id: oseberg
    title: { en: Oseberg, uk: Осеберг }
    date: { en: '834', uk: '834' }
    country: 'NO'
    kind: ship
    backdrop: coast
    lat: 59.3075
    lng: 10.4469
    role: { en: A burial, uk: Поховання }
    lookFor: { en: The mound, uk: Курган і його околиці }
    sources:
      - { kind: secondary, citation: Article, url: 'https://example.com' }
      - { kind: archaeological, citation: Report }
";

fn create_directory(contents: impl AsRef<[u8]>) -> ContentDirectory {
    let directory = ContentDirectory::new(&[]);
    directory.write_file("vikings.yaml", contents);
    directory
}

#[tokio::test]
async fn equivalent_files_publish_the_same_content() {
    let workspace = Workspace::new().await;
    workspace.publish_directory(&create_directory(CLEAN_FILE)).await.unwrap();

    for (name, contents) in [
        ("CRLF", CLEAN_FILE.replace('\n', "\r\n")),
        ("byte order mark", format!("\u{feff}{CLEAN_FILE}")),
        ("blank lines", CLEAN_FILE.replace('\n', "\n\n")),
        ("trailing spaces", CLEAN_FILE.replace('\n', "  \n")),
        ("no-break spaces", CLEAN_FILE.replace(' ', "\u{a0}")),
        ("decomposed letters", CLEAN_FILE.replace('й', "и\u{306}")),
        ("unquoted year and country", CLEAN_FILE.replace('\'', "")),
        ("quoted numbers", CLEAN_FILE.replace("59.3075", "'59.3075'").replace("225", "'225'")),
    ] {
        let report = workspace.publish_directory(&create_directory(contents)).await.expect(name);
        assert_eq!(report.changes, [], "{name}");
    }
}

#[test]
fn an_unreadable_file_gets_a_message_that_names_the_cause() {
    let utf16: Vec<u8> = format!("\u{feff}{CLEAN_FILE}").encode_utf16().flat_map(u16::to_le_bytes).collect();
    for (contents, expected) in [
        (utf16, "not UTF-8"),
        (CLEAN_FILE.replace("  - id", "\t- id").into(), "tabs disallowed"),
        (CLEAN_FILE.replace("hue: 225", "hue: 225\nhue: 8").into(), "duplicate"),
        (CLEAN_FILE.replace("en: Oseberg", "en: Oseberg, Vestfold").into(), "quote a text that contains a comma"),
        (format!("{CLEAN_FILE}---\n{CLEAN_FILE}").into(), "document"),
        (Vec::new(), "found nothing"),
    ] {
        let problems = create_directory(contents).list_problems();
        assert!(problems.len() == 1 && problems[0].contains(expected), "{expected}: {problems:?}");
    }
}

#[test]
fn hidden_and_backup_files_are_ignored() {
    let directory = create_directory(CLEAN_FILE);
    directory.write_file("._vikings.yaml", [0, 5, 22, 7]);
    directory.write_file("vikings.yaml~", CLEAN_FILE);

    assert_eq!(directory.list_problems(), [""; 0]);
}
