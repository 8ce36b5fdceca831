"""The `flask editors` commands."""

import click
from flask.cli import AppGroup
from pydantic import ValidationError

from tidings.auth.operations import create_editor, find_editor
from tidings.auth.schemas import EditorInput
from tidings.core.database import db
from tidings.core.validation_messages import format_summary

editors_command_group = AppGroup("editors", help="Manage editor accounts.")


@editors_command_group.command("create")
@click.argument("email")
@click.password_option(help="Prompted for when omitted.")
def run_create_editor(email: str, password: str) -> None:
    """Create an editor who signs in with EMAIL."""
    try:
        account = EditorInput(email=email, password=password)
    except ValidationError as error:
        raise click.ClickException(format_summary(error.errors()[0])) from None
    if find_editor(account.email):
        raise click.ClickException(f"Editor {account.email} already exists.")
    create_editor(account.email, account.password)
    db.session.commit()
    click.echo(f"Created editor {account.email}.")


@editors_command_group.command("delete")
@click.argument("email")
def run_delete_editor(email: str) -> None:
    """Delete the editor with EMAIL, which revokes their tokens."""
    editor = find_editor(email.lower())
    if editor is None:
        raise click.ClickException(f"Editor {email} does not exist.")
    db.session.delete(editor)
    db.session.commit()
    click.echo(f"Deleted editor {email}.")
