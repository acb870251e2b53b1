//! The OpenAPI document, from which the app's types are generated.

use axum::http::StatusCode;
use utoipa::openapi::security::{HttpAuthScheme, HttpBuilder, SecurityScheme};
use utoipa::openapi::{self, Content, Ref, RefOr, ResponseBuilder, Responses};
use utoipa::{OpenApi, ToSchema};

use super::router::build_routes;
use crate::error::{PROBLEM_CONTENT_TYPE, Problem};

#[derive(OpenApi)]
#[openapi(
    info(title = "Vikha API", description = "Curated historical collections and a visit passport."),
    components(schemas(Problem))
)]
struct BaseDocument;

/// The bytes of a file.
#[derive(ToSchema)]
#[schema(value_type = String, format = Binary)]
pub struct Binary(pub Vec<u8>);

pub fn build_openapi_document() -> openapi::OpenApi {
    let mut document = BaseDocument::openapi().merge_from(build_routes().into_openapi());
    document.info.license = None;

    let components = document.components.get_or_insert_default();
    let bearer_scheme = HttpBuilder::new().scheme(HttpAuthScheme::Bearer).bearer_format("JWT").build();
    components.add_security_scheme("session", SecurityScheme::Http(bearer_scheme));
    let problem_response = ResponseBuilder::new()
        .description("An error, identified by its `code`.")
        .content(PROBLEM_CONTENT_TYPE, Content::new(Some(Ref::from_schema_name("Problem"))));
    components.responses.insert("Problem".to_owned(), problem_response.into());

    for item in document.paths.paths.values_mut() {
        let operations = [&mut item.get, &mut item.post, &mut item.put, &mut item.patch, &mut item.delete];
        for operation in operations.into_iter().flatten() {
            complete_responses(&mut operation.responses);
        }
    }
    document
}

/// Adds the error response, and the description that OpenAPI requires where the status says it all.
fn complete_responses(Responses { responses, .. }: &mut Responses) {
    for (status, response) in responses.iter_mut() {
        if let RefOr::T(response) = response
            && response.description.is_empty()
            && let Some(reason) = status.parse::<StatusCode>().ok().and_then(|status| status.canonical_reason())
        {
            response.description = reason.to_owned();
        }
    }
    responses.insert("default".to_owned(), Ref::from_response_name("Problem").into());
}
