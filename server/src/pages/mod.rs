//! HTML pages and e-mail bodies.
