from uuid import UUID

from flask import Blueprint

from sprava.core.database import get_session
from sprava.core.limits import CONVERSATION_RATE_LIMIT
from sprava.routes.framework.endpoint import define_endpoint
from sprava.routes.framework.idempotency import commit_created_resource
from sprava.routes.framework.request_context import get_current_user
from sprava.schemas.base import PageQuery
from sprava.schemas.chat import (
    ConversationCreateRequest,
    ConversationPage,
    ConversationResponse,
    MessageListQuery,
    MessagePage,
    UnreadMessageCountResponse,
)
from sprava.services import conversation_summaries
from sprava.services import conversations as conversation_service
from sprava.services import messages as message_service

blueprint = Blueprint("chat", __name__)


@blueprint.get("/conversations")
@define_endpoint()
def list_conversations(query: PageQuery) -> ConversationPage:
    page = conversation_summaries.list_summaries(
        get_session(), viewer=get_current_user(), page_request=query.page_request
    )
    return ConversationPage.model_validate(page)


@blueprint.post("/conversations")
@define_endpoint(
    creates_resource=True, error_statuses=(404, 409), rate_limit=CONVERSATION_RATE_LIMIT
)
def open_conversation(body: ConversationCreateRequest) -> ConversationResponse:
    session, viewer = get_session(), get_current_user()
    conversation = conversation_service.open_conversation(
        session, viewer=viewer, **body.get_values()
    )
    summary = conversation_summaries.build_summary(session, conversation, viewer=viewer)
    return commit_created_resource(session, ConversationResponse.model_validate(summary))


@blueprint.get("/conversations/<uuid:conversation_id>")
@define_endpoint(error_statuses=(404,))
def get_conversation(conversation_id: UUID) -> ConversationResponse:
    session, viewer = get_session(), get_current_user()
    conversation = conversation_service.get_conversation(
        session, conversation_id=conversation_id, viewer=viewer
    )
    summary = conversation_summaries.build_summary(session, conversation, viewer=viewer)
    return ConversationResponse.model_validate(summary)


@blueprint.get("/conversations/<uuid:conversation_id>/messages")
@define_endpoint(error_statuses=(404,))
def list_messages(conversation_id: UUID, query: MessageListQuery) -> MessagePage:
    page = message_service.list_messages(
        get_session(),
        conversation_id=conversation_id,
        viewer=get_current_user(),
        after=query.after,
        before=query.before,
        page_request=query.page_request,
    )
    return MessagePage.model_validate(page)


@blueprint.get("/me/unread-message-count")
@define_endpoint()
def get_unread_message_count() -> UnreadMessageCountResponse:
    unread_count = conversation_summaries.count_unread_messages(
        get_session(), user=get_current_user()
    )
    return UnreadMessageCountResponse(unread_count=unread_count)
