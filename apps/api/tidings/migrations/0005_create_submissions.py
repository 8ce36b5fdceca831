"""Create the submissions and review reminders tables."""

from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.execute("""
        CREATE TYPE submission_kind AS ENUM ('event', 'weekend');

        CREATE TABLE submissions (
            id uuid PRIMARY KEY,
            kind submission_kind NOT NULL,
            record_id uuid NOT NULL UNIQUE,
            title text NOT NULL,
            contact text,
            rate_limit_key text,
            review_note text,
            decided_at timestamptz,
            notified_at timestamptz,
            created_at timestamptz NOT NULL,
            updated_at timestamptz NOT NULL,
            CONSTRAINT submissions_contact_length CHECK (char_length(contact) <= 254),
            CONSTRAINT submissions_review_note_length CHECK (char_length(review_note) <= 1000),
            CONSTRAINT submissions_notified_after_decision
                CHECK (notified_at IS NULL OR decided_at IS NOT NULL)
        );
        CREATE INDEX ix_submissions_rate_limit_key ON submissions (rate_limit_key);

        CREATE TABLE review_reminders (
            editor_id uuid PRIMARY KEY REFERENCES editors ON DELETE CASCADE,
            sent_on date NOT NULL
        );
    """)
