from collections.abc import Callable
from functools import wraps
from http import HTTPStatus
from uuid import UUID

from apiflask import APIBlueprint, HTTPError
from flask import request
from pydantic import ValidationError

from tidings.core.database import db
from tidings.submissions.models import Submission
from tidings.submissions.operations import lock_submission_id, store_submission
from tidings.submissions.receipts import build_receipt
from tidings.submissions.schemas import SubmissionInput, SubmissionReceipt, SubmissionReference

blueprint = APIBlueprint("submissions", __name__)


def _replay_stored_receipt(
    view: Callable[..., SubmissionReceipt],
) -> Callable[[], SubmissionReceipt]:
    """Answer a retry before `view` validates it: its date may have passed since it was stored."""

    @wraps(view)
    def wrapper() -> SubmissionReceipt:
        try:
            submission_id = SubmissionReference.model_validate(request.get_json(force=True)).id
        except ValidationError as error:
            raise HTTPError(HTTPStatus.UNPROCESSABLE_ENTITY) from error
        lock_submission_id(submission_id)
        submission = db.session.get(Submission, submission_id)
        return build_receipt(submission) if submission else view()

    return wrapper


@blueprint.post("/submissions")
@blueprint.output(SubmissionReceipt, status_code=201)
@_replay_stored_receipt
@blueprint.input(SubmissionInput, arg_name="body")
@blueprint.doc(responses=[429])
def create_submission(body: SubmissionInput) -> SubmissionReceipt:
    """Submit an event or a weekend for review. A retry returns the stored receipt."""
    return build_receipt(store_submission(body.root))


@blueprint.get("/submissions/<uuid:id>")
@blueprint.output(SubmissionReceipt)
def get_submission(id: UUID) -> SubmissionReceipt:
    """Get the current status of a submission."""
    submission = db.session.get(Submission, id)
    if submission is None:
        raise HTTPError(HTTPStatus.NOT_FOUND, "We have no record of this submission.")
    return build_receipt(submission)
