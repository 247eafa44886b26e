-- +goose Up

-- Every transaction that writes an account's records or files first locks this row. The lock orders commits, so
-- records.sequence increases in commit order and a cursor skips nothing.
CREATE TABLE accounts (
    id              uuid PRIMARY KEY,
    email           text NOT NULL UNIQUE,
    epoch           uuid NOT NULL,
    change_sequence bigint NOT NULL DEFAULT 0,
    purged_sequence bigint NOT NULL DEFAULT 0,
    record_count    bigint NOT NULL DEFAULT 0,
    created_at      timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sign_in_codes (
    email         text PRIMARY KEY,
    code_hash     bytea NOT NULL,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

-- A JWT is valid only while its row exists.
CREATE TABLE tokens (
    id         uuid PRIMARY KEY,
    account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX tokens_account_id ON tokens (account_id);

-- A retired purchase has no account, so that it stays retired after an account is deleted.
CREATE TABLE purchases (
    platform   text NOT NULL,
    store_id   text NOT NULL,
    account_id uuid REFERENCES accounts ON DELETE CASCADE,
    is_active  boolean NOT NULL,
    is_retired boolean NOT NULL,
    expires_at timestamptz,
    checked_at timestamptz NOT NULL,
    PRIMARY KEY (platform, store_id)
);
CREATE INDEX purchases_account_id ON purchases (account_id);

-- account_id has no foreign key, which would cost a trigger call per pushed row. The account lock gives the same
-- guarantee. content is JSON, stored as text because no query reads inside it. content_updated_at and
-- content_write_id are the version that supplied content: an earlier one if a tombstone had invalid content.
CREATE TABLE records (
    account_id         uuid NOT NULL,
    id                 uuid NOT NULL,
    sequence           bigint NOT NULL,
    updated_at         bigint NOT NULL,
    write_id           uuid NOT NULL,
    deleted_at         bigint,
    received_at        timestamptz NOT NULL DEFAULT now(),
    content_updated_at bigint,
    content_write_id   uuid,
    rig_id             uuid,
    type               text COLLATE "C" NOT NULL,
    content_hash       text COLLATE "C",
    content            text,
    PRIMARY KEY (account_id, id, type)
);
-- Every row has sequence > 0. The predicate limits the index to queries that repeat it, so that a lookup by id cannot
-- be planned as a scan of the account's rows when the statistics underestimate the account.
CREATE INDEX records_sequence ON records (account_id, sequence) WHERE sequence > 0;
CREATE INDEX records_tombstones ON records (received_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX records_content_hash ON records (account_id, content_hash) WHERE content_hash IS NOT NULL;

-- A row exists from before its file is written until after the file is deleted, so a crash leaves no untracked file.
-- Only a row with is_stored is visible to clients. Rows outlive their account until the files are deleted.
CREATE TABLE photo_files (
    account_id   uuid NOT NULL,
    content_hash text COLLATE "C" NOT NULL,
    byte_count   bigint NOT NULL,
    is_stored    boolean NOT NULL,
    PRIMARY KEY (account_id, content_hash)
);

-- +goose Down
DROP TABLE photo_files, records, purchases, tokens, sign_in_codes, accounts;
