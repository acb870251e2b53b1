//! Routes events to the sockets that are connected to this instance.

use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};

use tokio::sync::broadcast;
use uuid::Uuid;

const MAX_SOCKETS_PER_USER: usize = 16;
const EVENT_BUFFER_SIZE: usize = 16;

/// What changed. Clients fetch the data themselves.
#[derive(Clone, Copy, PartialEq)]
pub enum Event {
    /// One of the user's sessions ended. Not sent to clients: each socket checks its own session.
    Sessions,
    Visits,
    Entitlement,
    Profile,
    Catalog,
}

impl Event {
    pub const ALL: [Self; 5] = [Self::Sessions, Self::Visits, Self::Entitlement, Self::Profile, Self::Catalog];

    /// The name in database notifications and socket messages.
    pub fn as_str(self) -> &'static str {
        match self {
            Self::Sessions => "sessions",
            Self::Visits => "visits",
            Self::Entitlement => "entitlement",
            Self::Profile => "profile",
            Self::Catalog => "catalog",
        }
    }
}

#[derive(Default)]
pub struct EventHub {
    senders: Mutex<HashMap<Uuid, broadcast::Sender<Event>>>,
}

impl EventHub {
    /// Returns `None` if the user already has the maximum number of sockets.
    pub fn subscribe(&self, user_id: Uuid) -> Option<EventReceiver> {
        let mut senders = self.lock_senders();
        let sender = senders.entry(user_id).or_insert_with(|| broadcast::Sender::new(EVENT_BUFFER_SIZE));
        (sender.receiver_count() < MAX_SOCKETS_PER_USER).then(|| EventReceiver(sender.subscribe()))
    }

    pub fn notify_user(&self, user_id: Uuid, event: Event) {
        if let Some(sender) = self.lock_senders().get(&user_id) {
            // Fails only if the user's last socket has just closed.
            sender.send(event).ok();
        }
    }

    pub fn notify_all_users(&self, event: Event) {
        for sender in self.lock_senders().values() {
            sender.send(event).ok();
        }
    }

    pub fn remove_idle_channels(&self) {
        self.lock_senders().retain(|_, sender| sender.receiver_count() > 0);
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<Uuid, broadcast::Sender<Event>>> {
        self.senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

pub struct EventReceiver(broadcast::Receiver<Event>);

impl EventReceiver {
    /// Returns the next event, or one of every kind if the buffer overflowed and some were lost.
    pub async fn receive_events(&mut self) -> Vec<Event> {
        self.0.recv().await.map_or_else(|_| Event::ALL.to_vec(), |event| vec![event])
    }
}
