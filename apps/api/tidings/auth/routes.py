from http import HTTPStatus

from apiflask import APIBlueprint, HTTPError

from tidings.auth.commands import editors_command_group
from tidings.auth.operations import authenticate_editor, revoke_tokens, set_password, verify_secret
from tidings.auth.password_resets import authenticate_reset_code, request_password_reset
from tidings.auth.rate_limits import (
    limit_codes_by_client,
    limit_codes_by_email,
    limit_failures_by_client,
    limit_failures_by_email,
)
from tidings.auth.schemas import (
    ChangePasswordInput,
    EditorSession,
    LoginInput,
    ResetCodeInput,
    ResetPasswordInput,
)
from tidings.auth.tasks import send_reset_codes
from tidings.auth.tokens import editor_auth, get_current_editor, issue_access_token
from tidings.core.database import db
from tidings.core.errors import FieldError
from tidings.core.jobs import enqueue_task

blueprint = APIBlueprint("auth", __name__, url_prefix="/auth", cli_group=None)
blueprint.cli.add_command(editors_command_group)


@blueprint.post("/login")
@blueprint.input(LoginInput, arg_name="body")
@blueprint.output(EditorSession)
@blueprint.doc(responses=[401, 429])
@limit_failures_by_client
@limit_failures_by_email
def sign_in(body: LoginInput) -> EditorSession:
    """Exchange an email address and password for a bearer token."""
    editor = authenticate_editor(body.email, body.password)
    if editor is None:
        raise HTTPError(HTTPStatus.UNAUTHORIZED, "That email and password don’t match.")
    return EditorSession(access_token=issue_access_token(editor))


@blueprint.post("/logout")
@blueprint.auth_required(editor_auth)
@blueprint.output({}, status_code=204)
def sign_out() -> None:
    """Revoke the editor's tokens on every device."""
    revoke_tokens(get_current_editor())
    db.session.commit()


@blueprint.post("/reset-code")
@blueprint.input(ResetCodeInput, arg_name="body")
@blueprint.output({}, status_code=204)
@blueprint.doc(responses=[429])
@limit_codes_by_client
@limit_codes_by_email
def request_reset_code(body: ResetCodeInput) -> None:
    """Mail a reset code if the address is an editor's. The response is the same either way."""
    request_password_reset(body.email)
    db.session.commit()
    enqueue_task(send_reset_codes)


@blueprint.post("/reset-password")
@blueprint.input(ResetPasswordInput, arg_name="body")
@blueprint.output(EditorSession)
@blueprint.doc(responses=[429])
@limit_failures_by_client
def reset_password(body: ResetPasswordInput) -> EditorSession:
    """Set a password with a mailed code, revoke earlier tokens and issue a new one."""
    editor = authenticate_reset_code(body.email, body.code)
    if editor is None:
        db.session.commit()  # Stores the failed attempt.
        raise FieldError("code", "That code is wrong or has expired. Check it, or get a new one.")
    set_password(editor, body.new_password)
    db.session.commit()
    return EditorSession(access_token=issue_access_token(editor))


@blueprint.post("/change-password")
@blueprint.auth_required(editor_auth)
@blueprint.input(ChangePasswordInput, arg_name="body")
@blueprint.output(EditorSession)
@blueprint.doc(responses=[429])
@limit_failures_by_client
def change_password(body: ChangePasswordInput) -> EditorSession:
    """Replace the password, revoke earlier tokens and issue a new one."""
    editor = get_current_editor()
    # The status is 422 because a 401 would sign the app out.
    if not verify_secret(editor.password_hash, body.current_password):
        raise FieldError("currentPassword", "That isn’t your current password.")
    set_password(editor, body.new_password)
    db.session.commit()
    return EditorSession(access_token=issue_access_token(editor))
