//! Two instances on one database, while an instance or one of their dependencies fails.

use std::cell::Cell;
use std::collections::BTreeSet;

use futures_util::future::join_all;
use reqwest::Method;
use reqwest::header::CONTENT_TYPE;
use serde_json::{Value, json};
use tokio::net::{TcpListener, TcpStream};
use url::Url;

use crate::deployment::{Deployment, Instance, USER_EMAIL};
use crate::proxy::TcpProxy;
use crate::support::client::{Client, get_string};
use crate::support::fixtures::{build_jpeg, build_visit};
use crate::support::{WAIT_TIMEOUT, wait_until};

const WRITER_COUNT: usize = 8;
const WRITES_BEFORE_FAULT: usize = 40;
const DEFAULT_POSTGRESQL_PORT: u16 = 5432;

struct Cluster {
    /// Reaches the database through `database_proxy`.
    first: Instance,
    second: Instance,
    /// One session, on each instance.
    first_user: Client,
    second_user: Client,
    database_proxy: TcpProxy,
    deployment: Deployment,
}

impl Cluster {
    async fn start() -> Self {
        let deployment = Deployment::create().await;
        let mut url = Url::parse(&deployment.database.url).unwrap();
        let port = url.port().unwrap_or(DEFAULT_POSTGRESQL_PORT);
        let database_proxy = TcpProxy::start(format!("{}:{port}", url.host_str().unwrap())).await;
        url.set_ip_host(database_proxy.address.ip()).unwrap();
        url.set_port(Some(database_proxy.address.port())).unwrap();

        let first = Instance::start(deployment.build_command(&["serve"]).env("DATABASE_URL", url.as_str())).await;
        let second = deployment.start_instance().await;
        let first_user = deployment.sign_in(&first).await;
        let second_user = second.guest.with_session(first_user.session_token.as_ref().unwrap());
        Self { first, second, first_user, second_user, database_proxy, deployment }
    }

    async fn rename_forum(&self, title: &str) {
        let statement = sqlx::query("UPDATE places SET title_en = $1 WHERE id = 'forum'").bind(title);
        statement.execute(&self.deployment.connect_pool().await).await.unwrap();
    }
}

/// The request bodies of visits.
struct Writes {
    acknowledged: Vec<Value>,
    /// Each may or may not have been committed.
    failed: Vec<Value>,
}

async fn try_create_visit(user: &Client, visit: &Value) -> bool {
    let request = user.build_request(Method::POST, "/visits").header(CONTENT_TYPE, "application/json");
    let Ok(response) = request.body(visit.to_string()).send().await else { return false };
    assert!([200, 201, 503].contains(&response.status().as_u16()), "status is {}", response.status());
    response.status().is_success()
}

/// Creates visits in parallel, calls `inject_fault` meanwhile, and returns once every writer has seen a failure.
async fn write_until_fault(user: &Client, inject_fault: impl FnOnce()) -> Writes {
    let acknowledged_count = Cell::new(0);
    let writers = (0..WRITER_COUNT).map(async |_| {
        let mut acknowledged = Vec::new();
        loop {
            let visit = build_visit(json!({}));
            if !try_create_visit(user, &visit).await {
                return (acknowledged, visit);
            }
            acknowledged.push(visit);
            acknowledged_count.update(|count| count + 1);
        }
    });
    let fault = async {
        wait_until(async || acknowledged_count.get() >= WRITES_BEFORE_FAULT).await;
        inject_fault();
    };
    let (results, ()) = tokio::join!(join_all(writers), fault);
    let (acknowledged, failed): (Vec<_>, _) = results.into_iter().unzip();
    Writes { acknowledged: acknowledged.concat(), failed }
}

/// Repeats only the failed writes, as the app does.
async fn assert_each_write_is_stored_once(user: &Client, writes: Writes) {
    for visit in &writes.failed {
        wait_until(async || try_create_visit(user, visit).await).await;
    }
    let page = user.get_json("/sync").await;
    let stored_ids: BTreeSet<_> =
        page["visits"].as_array().unwrap().iter().map(|visit| get_string(visit, "id")).collect();
    let expected_ids = writes.acknowledged.iter().chain(&writes.failed).map(|visit| get_string(visit, "id")).collect();
    assert_eq!(stored_ids, expected_ids);
    assert_eq!(page["cursor"], stored_ids.len(), "each write takes exactly one version");
}

async fn wait_for_forum_title(instance: &Instance, expected: &str) {
    wait_until(async || instance.guest.get_json("/places/forum").await["title"]["en"] == expected).await;
}

async fn assert_guest_reads_content(instance: &Instance) {
    for path in ["/catalog", "/collections/rome", "/places/forum", "/nearby?lat=41.9&lng=12.5&radius=5"] {
        instance.guest.get(path).await.expect_status(200);
    }
}

async fn accept_connection(listener: &TcpListener) -> TcpStream {
    tokio::time::timeout(WAIT_TIMEOUT, listener.accept()).await.unwrap().unwrap().0
}

#[tokio::test]
async fn killing_an_instance_during_writes_loses_and_doubles_none() {
    let cluster = Cluster::start().await;
    let writes = write_until_fault(&cluster.first_user, || cluster.first.kill_process()).await;

    assert_guest_reads_content(&cluster.second).await;
    assert_each_write_is_stored_once(&cluster.second_user, writes).await;
}

#[tokio::test]
async fn running_job_of_a_killed_instance_is_finished_by_another() {
    let deployment = Deployment::create().await;
    let unresponsive_smtp_server = TcpListener::bind(deployment.smtp_address).await.unwrap();
    let first = deployment.start_instance().await;
    first.request_link(USER_EMAIL).await;
    let _connection = accept_connection(&unresponsive_smtp_server).await;

    let second = deployment.start_instance().await;
    first.kill_process();
    drop(unresponsive_smtp_server);
    assert_eq!(deployment.finish_sign_in(&second).await.get_json("/me").await["email"], USER_EMAIL);
}

#[tokio::test]
async fn lock_of_an_unresponsive_instance_gives_unavailable_and_is_then_released() {
    let cluster = Cluster::start().await;
    // The connection stays open, as it does for PostgreSQL when an instance's machine loses power.
    let mut abandoned_transaction = cluster.deployment.connect_pool().await.begin().await.unwrap();
    sqlx::query("SELECT FROM users FOR NO KEY UPDATE").execute(&mut *abandoned_transaction).await.unwrap();

    let visit = build_visit(json!({}));
    cluster.second_user.post("/visits", &visit).await.expect_problem(503, "unavailable");
    wait_until(async || try_create_visit(&cluster.second_user, &visit).await).await;
}

#[tokio::test]
async fn cutting_database_connections_during_writes_loses_and_doubles_none() {
    let cluster = Cluster::start().await;
    let writes = write_until_fault(&cluster.first_user, || cluster.database_proxy.cut_connections()).await;

    cluster.database_proxy.restore_connections();
    assert_each_write_is_stored_once(&cluster.first_user, writes).await;
}

#[tokio::test]
async fn instance_without_its_database_serves_guests_and_answers_other_calls_with_unavailable() {
    let cluster = Cluster::start().await;
    cluster.database_proxy.cut_connections();

    assert_guest_reads_content(&cluster.first).await;
    for path in ["/health", "/me", "/sync"] {
        let response = cluster.first_user.get(path).await;
        assert_eq!(response.get_header("retry-after"), "5");
        response.expect_problem(503, "unavailable");
        cluster.second_user.get(path).await.expect_status(200);
    }
}

#[tokio::test]
async fn restored_instance_serves_content_edits_made_during_and_after_the_cut() {
    let cluster = Cluster::start().await;
    cluster.database_proxy.cut_connections();
    cluster.rename_forum("During the cut").await;
    wait_for_forum_title(&cluster.second, "During the cut").await;
    assert_ne!(cluster.first.guest.get_json("/places/forum").await["title"]["en"], "During the cut");

    cluster.database_proxy.restore_connections();
    wait_for_forum_title(&cluster.first, "During the cut").await;
    cluster.rename_forum("After the cut").await;
    wait_for_forum_title(&cluster.first, "After the cut").await;
}

#[tokio::test]
async fn restored_instance_runs_jobs_again() {
    let cluster = Cluster::start().await;
    cluster.database_proxy.cut_connections();
    cluster.second.kill_process();
    let pool = cluster.deployment.connect_pool().await;
    let missed_heartbeat_query = "SELECT max(last_seen) < now() - interval '10 seconds' FROM apalis.workers";
    wait_until(async || sqlx::query_scalar(missed_heartbeat_query).fetch_one(&pool).await.unwrap()).await;

    cluster.database_proxy.restore_connections();
    wait_until(async || cluster.first.guest.get("/health").await.status == 200).await;
    assert_eq!(cluster.deployment.sign_in(&cluster.first).await.get_json("/me").await["email"], USER_EMAIL);
}

#[tokio::test]
async fn stopped_storage_makes_only_photo_calls_unavailable() {
    let mut cluster = Cluster::start().await;
    let user = &cluster.first_user;
    user.create_visit_with_photo(json!({})).await;
    let place = user.get_json("/places/forum").await;
    cluster.deployment.garage.stop_server();

    assert_guest_reads_content(&cluster.first).await;
    let visit = user.create_visit(json!({})).await;
    user.upload_photo(&visit, "", &build_jpeg(8, 8)).await.expect_problem(503, "unavailable");
    user.get(&format!("/images/{}", get_string(&place["images"][0], "hash"))).await.expect_problem(503, "unavailable");
    user.get("/me/export").await.expect_problem(503, "unavailable");
}

#[tokio::test]
async fn restarted_storage_keeps_acknowledged_photos_and_pending_deletions_finish() {
    let mut cluster = Cluster::start().await;
    let (user, guest) = (&cluster.first_user, &cluster.first.guest);
    let kept_url = user.get_photo_url(&user.create_visit_with_photo(json!({})).await).await;
    let deleted_visit = user.create_visit_with_photo(json!({})).await;
    let deleted_url = user.get_photo_url(&deleted_visit).await;
    cluster.deployment.garage.stop_server();
    cluster.second_user.delete_visit(&deleted_visit).await.expect_status(200);
    user.get("/me/export").await.expect_problem(503, "unavailable");

    cluster.deployment.garage.start_server().await;
    wait_until(async || guest.get(&deleted_url).await.status == 404).await;
    guest.get(&kept_url).await.expect_status(200);
}

#[tokio::test]
async fn message_requested_while_smtp_fails_arrives_afterwards() {
    let cluster = Cluster::start().await;
    let failing_smtp_server = TcpListener::bind(cluster.deployment.smtp_address).await.unwrap();
    cluster.first.request_link("other@example.com").await;
    for _ in 0..2 {
        drop(accept_connection(&failing_smtp_server).await);
    }
    drop(failing_smtp_server);
    cluster.first_user.create_visit(json!({})).await;

    let user = cluster.deployment.finish_sign_in(&cluster.second).await;
    assert_eq!(user.get_json("/me").await["email"], "other@example.com");
}
