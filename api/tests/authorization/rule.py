from tests.factories.users import UserFactory
from tests.support.api_client import create_client
from tests.support.stored_photos import build_photo_form

# The `body` of an operation that takes a multipart image.
PHOTO_FORM = object()


class Rule:
    """The HTTP status that each actor gets from one operation.

    Args:
        operation: The method and the path, as in `openapi.json`.
        scenario: A function of `scenarios.py`.
        body: The JSON body, a function that builds it from the scenario's values, or PHOTO_FORM.
        query: The query parameters.
        anonymous: The status without a token.
        unrelated: The status of a signed-in user who is no party of the scenario.
        moderator: The status of an unrelated moderator. It defaults to `unrelated`.
        party_statuses: The status of each party that the scenario names.
    """

    def __init__(
        self,
        operation,
        scenario=dict,
        body=None,
        *,
        query=None,
        anonymous=401,
        unrelated,
        moderator=None,
        **party_statuses,
    ):
        self.operation = operation
        self.scenario = scenario
        self.body = body
        self.query = query
        self.statuses_by_actor = {"anonymous": anonymous, "unrelated": unrelated, **party_statuses}
        # A moderator can differ from an unrelated user only where that user is refused.
        if unrelated >= 400:
            self.statuses_by_actor["moderator"] = moderator or unrelated

    def send_request(self, actor):
        values = self.scenario()
        method, path = self.operation.split()
        return create_client(get_actor_user(actor, values)).open(
            path.format_map(values),
            method=method,
            query_string=self.query,
            **self._build_body_options(values),
        )

    def _build_body_options(self, values):
        if self.body is PHOTO_FORM:
            return {"data": build_photo_form()}
        return {"json": self.body(values) if callable(self.body) else self.body}


def get_actor_user(actor, values):
    match actor:
        case "anonymous":
            return None
        case "unrelated":
            return UserFactory()
        case "moderator":
            return UserFactory(is_moderator=True)
        case _:
            return values[actor]
