//! A TCP proxy whose connections a test can cut and restore.

use std::net::SocketAddr;

use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;

pub struct TcpProxy {
    pub address: SocketAddr,
    is_cut: watch::Sender<bool>,
}

impl TcpProxy {
    /// `target_address` is `host:port`.
    pub async fn start(target_address: String) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let address = listener.local_addr().unwrap();
        let (is_cut, receiver) = watch::channel(false);
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(relay_connection(client, target_address.clone(), receiver.clone()));
            }
        });
        Self { address, is_cut }
    }

    /// Closes the open connections, and every new one until `restore_connections`.
    pub fn cut_connections(&self) {
        self.is_cut.send_replace(true);
    }

    pub fn restore_connections(&self) {
        self.is_cut.send_replace(false);
    }
}

async fn relay_connection(mut client: TcpStream, target_address: String, mut is_cut: watch::Receiver<bool>) {
    let relay = async {
        let mut target = TcpStream::connect(target_address).await?;
        tokio::io::copy_bidirectional(&mut client, &mut target).await
    };
    tokio::select! {
        biased;
        _ = is_cut.wait_for(|is_cut| *is_cut) => {}
        _ = relay => {}
    }
}
