-- +goose Up
CREATE TABLE records (
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    id              uuid NOT NULL,
    -- From the device's clock. updated_at decides conflicts.
    created_at      timestamptz NOT NULL,
    updated_at      timestamptz NOT NULL,
    -- From the database's clock. first_stored_at is compared with the cutoff of DELETE /records,
    -- and changed_at is the sync cursor.
    first_stored_at timestamptz NOT NULL,
    changed_at      timestamptz NOT NULL,
    collection      text NOT NULL CHECK (collection IN ('intakes', 'songs')),
    -- The live row as openapi.yaml defines it. NULL for a tombstone.
    content         jsonb,
    PRIMARY KEY (user_id, id, collection)
);
CREATE UNIQUE INDEX records_cursor_idx ON records (user_id, collection, changed_at);

-- The DELETE /records requests that were applied, so that a repeat changes nothing.
CREATE TABLE delete_requests (
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    request_id uuid NOT NULL,
    PRIMARY KEY (user_id, request_id)
);

-- +goose Down
DROP TABLE delete_requests, records;
