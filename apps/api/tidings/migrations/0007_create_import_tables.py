"""Create the tables for imports and import sources."""

from alembic import op

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    op.execute("""
        CREATE TYPE source_change AS ENUM ('changed', 'canceled', 'removed');

        CREATE TABLE import_sources (
            id uuid PRIMARY KEY,
            name text NOT NULL,
            url text NOT NULL,
            town town NOT NULL,
            venue_id uuid REFERENCES venues ON DELETE SET NULL,
            category event_category NOT NULL,
            refresh_requested_at timestamptz,
            last_refreshed_at timestamptz,
            last_result jsonb,
            created_at timestamptz NOT NULL,
            updated_at timestamptz NOT NULL,
            CONSTRAINT import_sources_name_length CHECK (char_length(name) BETWEEN 1 AND 120),
            CONSTRAINT import_sources_url_scheme CHECK (url ~* '^https?://')
        );

        CREATE TABLE import_records (
            id uuid PRIMARY KEY,
            source_key uuid NOT NULL UNIQUE,
            content_key uuid NOT NULL,
            source_values jsonb NOT NULL,
            source_name text NOT NULL,
            source_id uuid REFERENCES import_sources ON DELETE SET NULL,
            calendar_id uuid NOT NULL,
            event_id uuid UNIQUE REFERENCES events ON DELETE SET NULL,
            assumed_town town,
            created_at timestamptz NOT NULL,
            updated_at timestamptz NOT NULL
        );
        CREATE INDEX ix_import_records_content_key ON import_records (content_key);
        CREATE INDEX ix_import_records_source_id ON import_records (source_id);
        CREATE INDEX ix_import_records_calendar_id ON import_records (calendar_id);

        CREATE TABLE source_updates (
            id uuid PRIMARY KEY,
            event_id uuid NOT NULL REFERENCES events ON DELETE CASCADE,
            status review_status NOT NULL,
            change source_change NOT NULL,
            details text[] NOT NULL,
            proposed_values jsonb NOT NULL,
            previous_values jsonb,
            created_at timestamptz NOT NULL,
            updated_at timestamptz NOT NULL
        );
        CREATE INDEX ix_source_updates_event_id ON source_updates (event_id);
        CREATE UNIQUE INDEX ix_source_updates_pending_event_id ON source_updates (event_id)
            WHERE status = 'pending';
    """)
