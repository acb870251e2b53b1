//! Child processes that listen on loopback.

use std::net::{SocketAddr, TcpListener};
use std::process::{Child, Command, Stdio};

use tokio::net::TcpStream;

use crate::support::wait_until;

/// Killed when dropped.
pub struct ServerProcess(Child);

impl ServerProcess {
    /// Returns once the process accepts connections at `address`.
    pub async fn start(command: &mut Command, address: SocketAddr) -> Self {
        let program = command.get_program().to_owned();
        let child = command.stdout(Stdio::null()).spawn();
        let mut process = Self(child.unwrap_or_else(|error| panic!("cannot start {program:?} from PATH: {error}")));
        wait_until(async || {
            assert_eq!(process.0.try_wait().unwrap(), None, "{program:?} exited before it listened on {address}");
            TcpStream::connect(address).await.is_ok()
        })
        .await;
        process
    }
}

impl Drop for ServerProcess {
    fn drop(&mut self) {
        self.0.kill().unwrap();
        self.0.wait().unwrap();
    }
}

pub fn find_free_address() -> SocketAddr {
    TcpListener::bind("127.0.0.1:0").unwrap().local_addr().unwrap()
}

/// Runs `command` to successful completion and returns its standard output.
pub fn run_command(command: &mut Command) -> String {
    let output = command.output().unwrap();
    let [stdout, stderr] = [&output.stdout, &output.stderr].map(|bytes| String::from_utf8_lossy(bytes));
    assert!(output.status.success(), "{command:?} failed: {stdout}{stderr}");
    stdout.into_owned()
}
