use axum::extract::FromRequestParts;
use axum::http::{Request, StatusCode};
use axum::response::Response;
use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use sha2::{Digest, Sha256};

use super::messages::get_messages;
use super::*;
use crate::content::types::Language::{self, En, Uk};
use crate::content::types::LocalizedText;

const EMAIL: SignInEmail =
    SignInEmail { link: "https://example.com/auth/link?token=abc&lang=en", code: "7K3M9QXD", lifetime_minutes: 15 };

fn build_share_page() -> SharePage {
    let build_collection = |en: &str, uk: Option<&str>, visited_count| SharedCollection {
        title: LocalizedText::new(Some(en.to_owned()), uk.map(str::to_owned)),
        visited_count,
        place_count: 20,
    };
    SharePage {
        url: "https://example.com/s/token".to_owned(),
        display_name: Some("Traveller".to_owned()),
        visited_place_count: 23,
        collections: vec![
            build_collection("Persia", Some("Персія"), 3),
            build_collection("Byzantium", Some("Візантія"), 0),
            build_collection("Modernism", None, 20),
        ],
    }
}

async fn read_html(response: Response) -> String {
    String::from_utf8(axum::body::to_bytes(response.into_body(), usize::MAX).await.unwrap().into()).unwrap()
}

async fn negotiate_language(uri: &str, accept_language: &str) -> Language {
    let (mut parts, ()) = Request::get(uri).header("accept-language", accept_language).body(()).unwrap().into_parts();
    PageLanguage::from_request_parts(&mut parts, &()).await.unwrap().0
}

#[tokio::test]
async fn accept_language_selects_the_best_supported_language() {
    for (header, expected) in [
        ("uk-UA,uk;q=0.9,en;q=0.8", Uk),
        ("en-GB,uk", En),
        ("UK, en", Uk),
        ("de, en;q=0.5, uk; q=0.7", Uk),
        ("uk;q=0", En),
        ("uk;q=high", En),
        ("ukr, *", En),
        ("", En),
    ] {
        assert_eq!(negotiate_language("/", header).await, expected, "{header}");
    }
}

#[tokio::test]
async fn a_supported_lang_parameter_overrides_accept_language() {
    assert_eq!(negotiate_language("/?token=abc&lang=en", "uk").await, En);
    assert_eq!(negotiate_language("/?lang=de", "uk").await, Uk);
}

#[test]
fn counts_take_their_plural_form() {
    for (language, count, expected) in [
        (En, 0, "0 places visited"),
        (En, 1, "1 place visited"),
        (En, 21, "21 places visited"),
        (Uk, 0, "Відвідано 0 місць"),
        (Uk, 1, "Відвідано 1 місце"),
        (Uk, 4, "Відвідано 4 місця"),
        (Uk, 5, "Відвідано 5 місць"),
        (Uk, 11, "Відвідано 11 місць"),
        (Uk, 21, "Відвідано 21 місце"),
        (Uk, 114, "Відвідано 114 місць"),
        (Uk, 122, "Відвідано 122 місця"),
    ] {
        assert_eq!(get_messages(language).places_visited.format_count(count), expected);
    }
}

#[tokio::test]
async fn share_page_lists_started_collections_with_the_most_visited_first() {
    let html = read_html(render_share_page(En, &build_share_page())).await;

    assert!(html.contains("across 2 journeys"));
    assert!(html.find("20/20").unwrap() < html.find("3/20").unwrap());
    assert!(!html.contains("Byzantium"));
}

#[tokio::test]
async fn share_page_tags_an_untranslated_title() {
    let html = read_html(render_share_page(Uk, &build_share_page())).await;

    assert!(html.contains(r#"lang="uk">Персія</span>"#));
    assert!(html.contains(r#"lang="en">Modernism <small>EN</small>"#));
}

#[tokio::test]
async fn share_page_has_open_graph_tags() {
    let html = read_html(render_share_page(En, &build_share_page())).await;

    assert!(html.contains(r#"<meta property="og:title" content="Traveller · 23 places visited">"#));
    assert!(html.contains(r#"<meta property="og:url" content="https://example.com/s/token">"#));
}

#[tokio::test]
async fn share_page_escapes_the_display_name() {
    let page = SharePage { display_name: Some(r#""><script>"#.to_owned()), ..build_share_page() };

    let html = read_html(render_share_page(En, &page)).await;

    assert!(!html.contains("<script"));
    assert_eq!(html.matches("&#34;&#62;&#60;script&#62;").count(), 3);
}

#[tokio::test]
async fn share_page_of_a_new_account_has_an_empty_state() {
    let page = SharePage { display_name: None, visited_place_count: 0, collections: Vec::new(), ..build_share_page() };

    let html = read_html(render_share_page(En, &page)).await;

    assert!(html.contains(r#"<p class="owner">Travel passport</p>"#));
    assert!(html.contains("The first stamp is still to come."));
}

#[test]
fn pages_behind_a_token_are_not_cached_indexed_or_sent_as_referrer() {
    for (response, expected_status) in [
        (render_share_page(En, &build_share_page()), StatusCode::OK),
        (render_not_found_page(En), StatusCode::NOT_FOUND),
        (render_sign_in_link_page(En, "vikha://auth/callback"), StatusCode::OK),
        (render_expired_link_page(En), StatusCode::NOT_FOUND),
    ] {
        assert_eq!(response.status(), expected_status);
        assert_eq!(response.headers()["cache-control"], "no-store");
        assert_eq!(response.headers()["x-robots-tag"], "noindex");
        assert_eq!(response.headers()["referrer-policy"], "no-referrer");
    }
}

#[tokio::test]
async fn content_security_policy_allows_the_inlined_stylesheet_by_hash() {
    let response = render_share_page(En, &build_share_page());
    let policy = response.headers()["content-security-policy"].to_str().unwrap().to_owned();
    let html = read_html(response).await;

    let (stylesheet, _) = html.split_once("<style>").unwrap().1.split_once("</style>").unwrap();
    let hash = STANDARD.encode(Sha256::digest(stylesheet));
    assert!(policy.starts_with(&format!("default-src 'none'; style-src 'sha256-{hash}';")));
}

#[tokio::test]
async fn sign_in_link_page_links_to_the_app() {
    let html = read_html(render_sign_in_link_page(En, "vikha://auth/callback?linkToken=abc")).await;

    assert!(html.contains(r#"href="vikha://auth/callback?linkToken=abc">Open Vikha</a>"#));
}

#[tokio::test]
async fn legal_pages_are_translated_and_name_the_contact_address() {
    for (document, language, expected_heading) in [
        (LegalDocument::Privacy, En, "What we store"),
        (LegalDocument::Privacy, Uk, "Що ми зберігаємо"),
        (LegalDocument::Terms, En, "Travelling safely"),
        (LegalDocument::Terms, Uk, "Безпека в дорозі"),
        (LegalDocument::AccountDeletion, En, "What is deleted"),
        (LegalDocument::AccountDeletion, Uk, "Що буде видалено"),
    ] {
        let html = read_html(render_legal_page(language, document, "support@example.com")).await;

        assert!(html.contains(expected_heading), "{document:?} in {language:?}");
        assert!(html.contains(r#"href="mailto:support@example.com""#));
    }
}

#[test]
fn both_email_parts_have_the_link_the_code_and_the_lifetime() {
    let EmailContent { html, text, .. } = render_sign_in_email(En, &EMAIL);

    for part in [html.replace("&#38;", "&"), text] {
        assert!(part.contains(EMAIL.link) && part.contains(EMAIL.code) && part.contains("15 minutes"), "{part}");
    }
}

#[test]
fn email_is_translated() {
    let EmailContent { subject, html, text } = render_sign_in_email(Uk, &EMAIL);

    assert_eq!(subject, "Вхід у Vikha");
    assert!(html.contains("протягом 15 хвилин") && text.contains("протягом 15 хвилин"));
}
