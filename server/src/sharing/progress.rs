//! A user's progress, counted as the app's passport counts it.

use std::collections::HashSet;

use crate::catalog::snapshot::Snapshot;
use crate::pages::SharedCollection;

pub struct Progress {
    /// Retired places are outside every total.
    pub visited_place_count: usize,
    /// In catalog order.
    pub collections: Vec<SharedCollection>,
}

/// Locked places count like any other, so progress survives the end of Premium.
pub fn compute_progress(snapshot: &Snapshot, visited_place_ids: &[String]) -> Progress {
    let visited_ids: HashSet<&str> = visited_place_ids.iter().map(String::as_str).collect();
    let visited_places = visited_ids.iter().filter_map(|id| snapshot.find_place(id));
    let collections = snapshot.collections.iter().map(|collection| SharedCollection {
        title: collection.header.title.clone(),
        visited_count: collection.list_place_ids().filter(|id| visited_ids.contains(id)).count(),
        place_count: collection.list_place_ids().count(),
    });
    Progress {
        visited_place_count: visited_places.filter(|place| !place.header.retired).count(),
        collections: collections.collect(),
    }
}
