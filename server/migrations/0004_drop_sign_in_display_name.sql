-- A display name can become public, so only the user sets it; no sign-in method supplies one.
ALTER TABLE sign_in_requests DROP COLUMN display_name;
