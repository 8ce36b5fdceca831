from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, request, send_from_directory
from werkzeug.exceptions import RequestEntityTooLarge

from tidings.auth.tokens import editor_auth
from tidings.uploads.operations import image_uploads, store_image
from tidings.uploads.schemas import UploadedImage, UploadInput

MAX_UPLOAD_MEGABYTES = 20
CACHE_MAX_AGE_SECONDS = 365 * 24 * 60 * 60

blueprint = APIBlueprint("uploads", __name__)


@blueprint.before_request
def set_request_size_limit() -> None:
    request.max_content_length = MAX_UPLOAD_MEGABYTES * 1024 * 1024


@blueprint.errorhandler(RequestEntityTooLarge)
def handle_oversized_upload(_error: RequestEntityTooLarge) -> tuple[dict[str, str], int]:
    message = f"This picture is too large. Choose one of up to {MAX_UPLOAD_MEGABYTES} MB."
    return {"message": message}, HTTPStatus.REQUEST_ENTITY_TOO_LARGE


@blueprint.post("/uploads")
@blueprint.auth_required(editor_auth)
@blueprint.input(UploadInput, location="files", arg_name="body")
@blueprint.output(UploadedImage, status_code=201)
@blueprint.doc(responses=[413])
def upload_image(body: UploadInput) -> UploadedImage:
    """Store a JPEG, PNG, WebP or GIF picture of up to 20 MB and 64 megapixels."""
    return store_image(body.file)


@blueprint.get("/uploads/<uuid:id>.webp")
@blueprint.output(FileSchema(), content_type="image/webp")
def get_uploaded_image(id: UUID) -> Response:
    """Get an uploaded picture. Its content never changes."""
    response = send_from_directory(
        image_uploads.config.destination,
        f"{id}.webp",
        mimetype="image/webp",
        max_age=CACHE_MAX_AGE_SECONDS,
    )
    response.cache_control.immutable = True
    return response
