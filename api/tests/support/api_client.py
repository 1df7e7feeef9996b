from contextvars import Context

from flask import current_app, has_app_context
from flask.testing import FlaskClient

from sprava.core.database import get_session
from sprava.services.auth_sessions import issue_token
from tests.factories.users import AuthSessionFactory


class IsolatedClient(FlaskClient):
    """Runs each request in its own application context and transaction, as in production."""

    def open(self, *args, **kwargs):
        if not has_app_context():
            return super().open(*args, **kwargs)
        test_session = get_session()
        test_session.commit()
        response = Context().run(super().open, *args, **kwargs)
        test_session.expire_all()
        return response


def create_token(user):
    return issue_token(AuthSessionFactory(user=user))


def create_client(user=None):
    """Return an HTTP client that is signed in as `user`, or anonymous if `user` is None."""
    client = current_app.test_client()
    if user is not None:
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {create_token(user)}"
    return client


def get_item_ids(page_response):
    return [item["id"] for item in page_response.json["items"]]


def get_error(response):
    return response.status_code, response.json["code"]
