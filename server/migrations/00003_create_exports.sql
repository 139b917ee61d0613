-- +goose Up
CREATE TABLE exports (
    id         uuid PRIMARY KEY,
    user_id    uuid NOT NULL UNIQUE REFERENCES users ON DELETE CASCADE,
    status     text NOT NULL CHECK (status IN ('pending', 'ready', 'failed')),
    expires_at timestamptz NOT NULL
);

-- +goose Down
DROP TABLE exports;
