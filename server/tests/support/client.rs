//! An HTTP client for one guest or user, and assertions on its responses.

use bytes::Bytes;
use reqwest::header::{CONTENT_TYPE, HeaderMap};
use reqwest::redirect::Policy;
use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};
use tokio::io::AsyncWriteExt;
use tokio::net::TcpStream;
use url::Url;

use super::fixtures::{CODE_VERIFIER, build_jpeg, build_visit, merge_fields};

#[derive(Clone)]
pub struct Client {
    pub base_url: Url,
    pub session_token: Option<String>,
    headers: HeaderMap,
    http_client: reqwest::Client,
}

impl Client {
    pub fn new(base_url: &str) -> Self {
        let builder = reqwest::Client::builder().redirect(Policy::none()).no_proxy().pool_max_idle_per_host(0);
        let http_client = builder.build().unwrap();
        Self { base_url: base_url.parse().unwrap(), session_token: None, headers: HeaderMap::new(), http_client }
    }

    pub fn with_session(&self, session_token: &str) -> Self {
        Self { session_token: Some(session_token.to_owned()), ..self.clone() }
    }

    pub fn with_header(&self, name: &'static str, value: &str) -> Self {
        let mut client = self.clone();
        client.headers.insert(name, value.parse().unwrap());
        client
    }

    /// `path` may also be an absolute URL.
    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self.http_client.request(method, self.base_url.join(path).unwrap()).headers(self.headers.clone());
        match &self.session_token {
            Some(session_token) => request.bearer_auth(session_token),
            None => request,
        }
    }

    pub async fn get(&self, path: &str) -> TestResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn delete(&self, path: &str) -> TestResponse {
        send_request(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post(&self, path: &str, body: &Value) -> TestResponse {
        self.send_json(Method::POST, path, body).await
    }

    pub async fn patch(&self, path: &str, body: &Value) -> TestResponse {
        self.send_json(Method::PATCH, path, body).await
    }

    pub async fn send_json(&self, method: Method, path: &str, body: &Value) -> TestResponse {
        self.send_body(method, path, "application/json", body.to_string()).await
    }

    pub async fn send_body(
        &self,
        method: Method,
        path: &str,
        content_type: &str,
        body: impl Into<Bytes>,
    ) -> TestResponse {
        send_request(self.build_request(method, path).header(CONTENT_TYPE, content_type).body(body.into())).await
    }

    /// Sends the head of a signed-in POST request, and none of the body that it announces.
    pub async fn send_request_head(&self, path: &str, content_type: &str) -> TcpStream {
        let (address, session_token) = (self.base_url.authority(), self.session_token.as_ref().unwrap());
        let head = format!(
            "POST {path} HTTP/1.1\r\nHost: {address}\r\nAuthorization: Bearer {session_token}\r\n\
             Content-Type: {content_type}\r\nContent-Length: 100\r\n\r\n"
        );
        let mut stream = TcpStream::connect(address).await.unwrap();
        stream.write_all(head.as_bytes()).await.unwrap();
        stream
    }

    pub async fn get_json(&self, path: &str) -> Value {
        self.get(path).await.expect_json(200)
    }

    pub async fn verify_code(&self, code: &str) -> TestResponse {
        self.post("/auth/verify-link", &json!({ "code": code, "codeVerifier": CODE_VERIFIER })).await
    }

    pub async fn verify_link(&self, link_token: &str) -> TestResponse {
        self.post("/auth/verify-link", &json!({ "linkToken": link_token, "codeVerifier": CODE_VERIFIER })).await
    }

    pub async fn create_visit(&self, overrides: Value) -> Value {
        self.post("/visits", &build_visit(overrides)).await.expect_json(201)
    }

    /// Sends `visit`, with its own version, after applying `overrides`.
    pub async fn update_visit(&self, visit: &Value, overrides: Value) -> TestResponse {
        let path = format!("/visits/{}", get_string(visit, "id"));
        self.send_json(Method::PUT, &path, &merge_fields(visit, overrides)).await
    }

    pub async fn delete_visit(&self, visit: &Value) -> TestResponse {
        self.delete(&format!("/visits/{}?version={}", get_string(visit, "id"), visit["version"])).await
    }

    pub async fn upload_photo(&self, visit: &Value, query: &str, file: &[u8]) -> TestResponse {
        let head = b"--boundary\r\nContent-Disposition: form-data; name=\"photo\"; filename=\"photo.jpg\"\r\n\r\n";
        let body = [head, file, b"\r\n--boundary--\r\n"].concat();
        let path = format!("/visits/{}/photo?{query}", get_string(visit, "id"));
        self.send_body(Method::POST, &path, "multipart/form-data; boundary=boundary", body).await
    }

    pub async fn create_visit_with_photo(&self, overrides: Value) -> Value {
        let visit = self.create_visit(overrides).await;
        self.upload_photo(&visit, "", &build_jpeg(16, 8)).await.expect_json(200)
    }

    pub async fn get_photo_url(&self, visit: &Value) -> String {
        get_string(&self.get_json(&format!("/photos/{}", get_string(visit, "photoKey"))).await, "url").to_owned()
    }

    pub async fn create_share_link(&self) -> Value {
        self.post("/share-links", &json!({})).await.expect_json(200)
    }
}

async fn send_request(request: RequestBuilder) -> TestResponse {
    let response = request.send().await.unwrap();
    let (status, headers) = (response.status().as_u16(), response.headers().clone());
    TestResponse { status, headers, body: response.bytes().await.unwrap() }
}

pub struct TestResponse {
    pub status: u16,
    pub body: Bytes,
    headers: HeaderMap,
}

impl TestResponse {
    pub fn to_text(&self) -> String {
        String::from_utf8_lossy(&self.body).into_owned()
    }

    #[track_caller]
    pub fn get_header(&self, name: &str) -> &str {
        self.headers[name].to_str().unwrap()
    }

    #[track_caller]
    pub fn expect_status(self, expected: u16) -> Self {
        assert_eq!(self.status, expected, "{}", self.to_text());
        self
    }

    #[track_caller]
    pub fn expect_json(self, expected_status: u16) -> Value {
        serde_json::from_slice(&self.expect_status(expected_status).body).unwrap()
    }

    #[track_caller]
    pub fn expect_problem(self, expected_status: u16, expected_code: &str) -> Value {
        assert_eq!(self.get_header("content-type"), "application/problem+json", "{}", self.to_text());
        let problem = self.expect_json(expected_status);
        assert_fields(&problem, json!({ "status": expected_status, "code": expected_code }));
        problem
    }
}

/// Asserts that `actual` has every field of `expected`; it may have others.
#[track_caller]
pub fn assert_fields(actual: &Value, expected: Value) {
    assert_eq!(*actual, merge_fields(actual, expected));
}

#[track_caller]
pub fn get_string<'a>(object: &'a Value, name: &str) -> &'a str {
    object[name].as_str().unwrap()
}

/// Returns the field `name` of each object in the array `objects`.
#[track_caller]
pub fn collect_field(objects: &Value, name: &str) -> Value {
    objects.as_array().unwrap().iter().map(|object| object[name].clone()).collect()
}

#[track_caller]
pub fn get_query_parameter(url: &str, name: &str) -> String {
    Url::parse(url).unwrap().query_pairs().find(|(key, _)| key == name).expect(url).1.into_owned()
}
