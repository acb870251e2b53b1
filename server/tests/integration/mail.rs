use serde_json::json;
use vikha_dev::mail::find_code;

use crate::deployment::{Deployment, USER_EMAIL};
use crate::mailpit::Mailpit;
use crate::support::client::get_string;
use crate::support::fixtures::{build_link_request, merge_fields};

#[tokio::test]
async fn message_has_the_link_and_code_in_both_text_and_html() {
    let deployment = Deployment::create().await;
    let mailpit = Mailpit::start(deployment.smtp_address).await;
    let instance = deployment.start_instance().await;
    let body = merge_fields(&build_link_request(USER_EMAIL), json!({ "language": "uk" }));
    instance.guest.post("/auth/request-link", &body).await.expect_status(202);

    let message = mailpit.receive_message().await;
    assert_eq!(message["Subject"], "Вхід у Vikha");
    assert_eq!(message["From"], json!({ "Name": "Vikha", "Address": "sign-in@vikha.example" }));
    assert_eq!(message["To"][0]["Address"], USER_EMAIL);
    let code = find_code(get_string(&message, "Text")).unwrap();
    for part in ["Text", "HTML"].map(|name| get_string(&message, name)) {
        assert!(part.contains("https://vikha.example/auth/link?token=") && part.contains(code), "{part}");
    }
}
