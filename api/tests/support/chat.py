from tests.support.api_client import create_client


def get_unread_count(user):
    return create_client(user).get("/me/unread-message-count").json["unreadCount"]
