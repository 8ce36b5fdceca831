from http import HTTPStatus
from io import BytesIO

from apiflask import APIBlueprint, FileSchema
from flask import Response, request, send_file
from werkzeug.exceptions import RequestEntityTooLarge

from tidings.auth.tokens import editor_auth
from tidings.core.database import db
from tidings.core.errors import FieldError
from tidings.imports.errors import SourceError
from tidings.imports.limits import FILE_TOO_LARGE_MESSAGE, MAX_FILE_BYTES
from tidings.imports.operations import import_file
from tidings.imports.parsing.spreadsheet.template import render_template
from tidings.imports.schemas import ImportInput, ImportResult

blueprint = APIBlueprint("imports", __name__)


@blueprint.before_request
def set_request_size_limit() -> None:
    request.max_content_length = MAX_FILE_BYTES


@blueprint.errorhandler(RequestEntityTooLarge)
def handle_oversized_file(_error: RequestEntityTooLarge) -> tuple[dict[str, str], int]:
    return {"message": FILE_TOO_LARGE_MESSAGE}, HTTPStatus.REQUEST_ENTITY_TOO_LARGE


@blueprint.post("/imports")
@blueprint.auth_required(editor_auth)
@blueprint.input(ImportInput, location="form_and_files", arg_name="body")
@blueprint.output(ImportResult)
@blueprint.doc(responses=[413])
def import_events(body: ImportInput) -> ImportResult:
    """Import an iCalendar or CSV file as pending events, or preview the result."""
    try:
        result = import_file(body)
    except SourceError as error:
        raise FieldError("file", str(error)) from error
    if body.dry_run:
        db.session.rollback()
    else:
        db.session.commit()
    return result


@blueprint.get("/imports/template.csv")
@blueprint.output(FileSchema(), content_type="text/csv")
def get_import_template() -> Response:
    """Download a CSV file with the import columns and an example row."""
    return send_file(
        BytesIO(render_template()),
        mimetype="text/csv",
        as_attachment=True,
        download_name="tidings-events.csv",
    )
