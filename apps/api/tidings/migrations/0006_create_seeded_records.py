"""Create the table of loaded seed entries."""

from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.execute("CREATE TABLE seeded_records (id uuid PRIMARY KEY)")
