from uuid import UUID

from apiflask import APIBlueprint
from flask import Response

from tidings.auth.tokens import editor_auth
from tidings.core.response_bodies import build_response_body, serve_body
from tidings.core.statuses import ReviewStatus
from tidings.review.decisions import decide_items
from tidings.review.queue import render_review_queue
from tidings.review.schemas import (
    BatchDecisionInput,
    Decision,
    DecisionInput,
    DecisionList,
    EditorSummary,
    RejectionInput,
    ReviewItemReference,
    ReviewQueue,
)
from tidings.review.summary import load_editor_summary

blueprint = APIBlueprint("review", __name__)


@blueprint.get("/review")
@blueprint.auth_required(editor_auth)
@blueprint.output(ReviewQueue)
def list_review_items() -> Response:
    """List the items that wait for a decision: cancellations, then oldest first."""
    return serve_body(build_response_body(render_review_queue()), "application/json")


@blueprint.post("/review/<uuid:id>/approve")
@blueprint.auth_required(editor_auth)
@blueprint.input(DecisionInput, arg_name="body")
@blueprint.output(Decision)
@blueprint.doc(responses=[404, 409])
def approve_review_item(id: UUID, body: DecisionInput) -> Decision:
    """Publish a pending item."""
    item = ReviewItemReference(id=id, updated_at=body.updated_at)
    return decide_items([item], ReviewStatus.APPROVED)[0]


@blueprint.post("/review/<uuid:id>/reject")
@blueprint.auth_required(editor_auth)
@blueprint.input(RejectionInput, arg_name="body")
@blueprint.output(Decision)
@blueprint.doc(responses=[404, 409])
def reject_review_item(id: UUID, body: RejectionInput) -> Decision:
    """Reject a pending item. Its submitter sees the note."""
    item = ReviewItemReference(id=id, updated_at=body.updated_at)
    return decide_items([item], ReviewStatus.REJECTED, body.note)[0]


@blueprint.post("/review/<uuid:id>/reopen")
@blueprint.auth_required(editor_auth)
@blueprint.input(DecisionInput, arg_name="body")
@blueprint.output(Decision)
@blueprint.doc(responses=[404, 409])
def reopen_review_item(id: UUID, body: DecisionInput) -> Decision:
    """Return an event, a series or a weekend to the queue: undo a decision, or unpublish."""
    item = ReviewItemReference(id=id, updated_at=body.updated_at)
    return decide_items([item], ReviewStatus.PENDING)[0]


@blueprint.post("/review/approve")
@blueprint.auth_required(editor_auth)
@blueprint.input(BatchDecisionInput, arg_name="body")
@blueprint.output(DecisionList)
@blueprint.doc(responses=[404, 409])
def approve_review_items(body: BatchDecisionInput) -> DecisionList:
    """Publish many pending items: all of them, or none."""
    return DecisionList(decide_items(body.items, ReviewStatus.APPROVED))


@blueprint.post("/review/reopen")
@blueprint.auth_required(editor_auth)
@blueprint.input(BatchDecisionInput, arg_name="body")
@blueprint.output(DecisionList)
@blueprint.doc(responses=[404, 409])
def reopen_review_items(body: BatchDecisionInput) -> DecisionList:
    """Return many items to the queue: all of them, or none."""
    return DecisionList(decide_items(body.items, ReviewStatus.PENDING))


@blueprint.get("/editor/summary")
@blueprint.auth_required(editor_auth)
@blueprint.output(EditorSummary)
def get_editor_summary() -> EditorSummary:
    """Get the counts for the editor's home screen."""
    return load_editor_summary()
