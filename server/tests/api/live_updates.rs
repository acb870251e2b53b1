use futures_util::{SinkExt, StreamExt};
use serde_json::json;
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use crate::entitlements::verify_new_receipt;
use crate::support::client::{Client, get_string};
use crate::support::{WAIT_TIMEOUT, wait_until};
use crate::test_app::{TestApp, USER_EMAIL};

pub struct Socket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl Socket {
    async fn connect(user: &Client) -> Self {
        let (mut stream, _) = connect_async(format!("ws://{}/ws", user.base_url.authority())).await.unwrap();
        stream.send(Message::text(json!({ "sessionToken": user.session_token }).to_string())).await.unwrap();
        Self(stream)
    }

    pub async fn connect_until_ready(user: &Client) -> Self {
        let mut socket = Self::connect(user).await;
        assert_eq!(socket.receive_event().await, "ready");
        socket
    }

    /// Returns the next message's type, or `close <code>`.
    async fn receive_event(&mut self) -> String {
        match tokio::time::timeout(WAIT_TIMEOUT, self.0.next()).await.unwrap().unwrap().unwrap() {
            Message::Text(text) => get_string(&serde_json::from_str(&text).unwrap(), "type").to_owned(),
            Message::Close(Some(frame)) => format!("close {}", frame.code),
            message => panic!("expected an event, received {message:?}"),
        }
    }
}

#[tokio::test]
async fn each_kind_of_change_sends_its_event() {
    let (app, user) = TestApp::start_with_user().await;
    let mut socket = Socket::connect_until_ready(&user).await;

    user.create_visit(json!({})).await;
    assert_eq!(socket.receive_event().await, "visits");
    user.patch("/me", &json!({ "displayName": "Traveller" })).await.expect_status(200);
    assert_eq!(socket.receive_event().await, "profile");
    user.post("/saves", &json!({ "placeId": "forum" })).await.expect_status(200);
    assert_eq!(socket.receive_event().await, "visits");
    verify_new_receipt(&user, json!({})).await.expect_status(200);
    assert_eq!(socket.receive_event().await, "entitlement");
    user.create_share_link().await;
    assert_eq!(socket.receive_event().await, "profile");
    app.execute_sql("UPDATE collections SET hue = 9").await;
    assert_eq!(socket.receive_event().await, "catalog");
}

#[tokio::test]
async fn device_on_another_instance_is_notified_and_finds_the_change() {
    let (app, user) = TestApp::start_with_user().await;
    let second_instance = app.start_second_instance().await;
    let second_device = second_instance.sign_in(USER_EMAIL).await;
    let mut socket = Socket::connect_until_ready(&second_device).await;

    let visit = user.create_visit(json!({})).await;
    assert_eq!(socket.receive_event().await, "visits");
    assert_eq!(second_device.get_json("/sync").await["visits"], json!([visit]));
}

#[tokio::test]
async fn another_users_change_sends_no_event() {
    let (app, user) = TestApp::start_with_user().await;
    let mut socket = Socket::connect_until_ready(&user).await;

    app.sign_in("other@example.com").await.create_visit(json!({})).await;
    user.create_share_link().await;
    assert_eq!(socket.receive_event().await, "profile");
}

#[tokio::test]
async fn bad_or_revoked_token_closes_the_socket() {
    let (_app, user) = TestApp::start_with_user().await;
    user.post("/auth/sign-out", &json!({})).await.expect_status(204);
    for client in [&user, &user.with_session("invalid")] {
        assert_eq!(Socket::connect(client).await.receive_event().await, "close 4401");
    }
}

#[tokio::test]
async fn sign_out_closes_only_that_sessions_socket() {
    let (app, user) = TestApp::start_with_user().await;
    let second_device = app.sign_in(USER_EMAIL).await;
    let mut socket = Socket::connect_until_ready(&user).await;
    let mut second_socket = Socket::connect_until_ready(&second_device).await;

    user.post("/auth/sign-out", &json!({})).await.expect_status(204);
    second_device.create_visit(json!({})).await;
    assert_eq!(socket.receive_event().await, "close 4401");
    assert_eq!(second_socket.receive_event().await, "visits");
}

#[tokio::test]
async fn account_deletion_closes_the_socket() {
    let (_app, user) = TestApp::start_with_user().await;
    let mut socket = Socket::connect_until_ready(&user).await;
    user.delete("/me").await.expect_status(204);
    assert_eq!(socket.receive_event().await, "close 4401");
}

#[tokio::test]
async fn user_is_limited_to_16_sockets() {
    let (_app, user) = TestApp::start_with_user().await;
    let mut sockets = Vec::new();
    for _ in 0..16 {
        sockets.push(Socket::connect_until_ready(&user).await);
    }
    assert_eq!(Socket::connect(&user).await.receive_event().await, "close 4429");

    sockets.pop();
    wait_until(async || Socket::connect(&user).await.receive_event().await == "ready").await;
}

#[tokio::test]
async fn shutdown_tells_sockets_to_reconnect() {
    let (app, user) = TestApp::start_with_user().await;
    let mut socket = Socket::connect_until_ready(&user).await;
    app.state.shutdown.cancel();
    assert_eq!(socket.receive_event().await, "close 1012");
}

#[tokio::test]
async fn reconnected_listener_reloads_content_and_sends_every_event() {
    let (app, user) = TestApp::start_with_user().await;
    let mut socket = Socket::connect_until_ready(&user).await;
    app.execute_sql(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND (query LIKE 'LISTEN%user_changed%' OR query = 'SELECT 1')",
    )
    .await;

    for expected in ["visits", "entitlement", "profile", "catalog", "catalog"] {
        assert_eq!(socket.receive_event().await, expected);
    }
    user.create_visit(json!({})).await;
    assert_eq!(socket.receive_event().await, "visits");
}
