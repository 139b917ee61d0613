-- +goose Up
CREATE TABLE users (
    id              uuid PRIMARY KEY,
    email           text NOT NULL UNIQUE CHECK (email = lower(email)),
    created_at      timestamptz NOT NULL DEFAULT now(),
    -- The next three columns summarise the user's records and change only under this row's lock.
    last_changed_at timestamptz NOT NULL DEFAULT 'epoch',
    live_row_count  integer NOT NULL DEFAULT 0 CHECK (live_row_count >= 0),
    total_row_count integer NOT NULL DEFAULT 0 CHECK (total_row_count >= live_row_count)
);

CREATE TABLE sessions (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_user_id_idx ON sessions (user_id);
CREATE INDEX sessions_expires_at_idx ON sessions (expires_at);

CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    request_id    uuid NOT NULL UNIQUE,
    -- NULL until the mail job generates the code.
    code_hash     bytea,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL
);

-- +goose Down
DROP TABLE sign_in_codes, sessions, users;
