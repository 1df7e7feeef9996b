from tests.factories.users import UserFactory
from tests.support.api_client import create_client, get_item_ids


def search_ids(path, *, viewer=None, **parameters):
    """Return the ids on the first page of `path`, as `viewer` or as a new user."""
    client = create_client(viewer or UserFactory())
    return get_item_ids(client.get(path, query_string=parameters))


def fetch_all_ids(path, *, viewer=None, after_each_page=lambda: None, **parameters):
    """Return the ids on all pages of `path`, as `viewer` or as a new user."""
    client = create_client(viewer or UserFactory())
    item_ids = []
    cursor = ""
    while cursor is not None:
        response = client.get(path, query_string={**parameters, "cursor": cursor})
        item_ids += get_item_ids(response)
        cursor = response.json["nextCursor"]
        after_each_page()
    return item_ids


def get_ids(*entities):
    return [str(entity.id) for entity in entities]
