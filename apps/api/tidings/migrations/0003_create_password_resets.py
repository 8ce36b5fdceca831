"""Create the table of password reset requests."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("""
        CREATE TABLE password_resets (
            editor_id uuid PRIMARY KEY REFERENCES editors ON DELETE CASCADE,
            expires_at timestamptz NOT NULL,
            code_hash text,
            attempt_count integer NOT NULL
        );
    """)
