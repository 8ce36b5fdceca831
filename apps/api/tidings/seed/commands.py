import click
from flask.cli import with_appcontext

from tidings.core.content_revision import commit_public_changes
from tidings.seed.operations import seed_content


@click.command("seed")
@with_appcontext
def seed_database() -> None:
    """Load the island's annual weekends, venues and guide drafts. Safe to repeat."""
    result = seed_content()
    commit_public_changes()
    click.echo(
        f"Added {result.weekend_count} pending weekends, {result.venue_count} venues "
        f"and {result.guide_count} draft guides."
    )
