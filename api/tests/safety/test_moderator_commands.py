import pytest

from tests.factories.users import UserFactory
from tests.support.api_client import create_client


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=arguments)


def test_appointed_moderator_opens_queue(run_command):
    client = create_client(UserFactory(email="maria@example.com"))

    run_command("appoint-moderator", " Maria@Example.com")

    assert client.get("/moderation/reports").status_code == 200


def test_dismissed_moderator_loses_queue(run_command):
    client = create_client(UserFactory(email="maria@example.com", is_moderator=True))

    run_command("dismiss-moderator", "maria@example.com")

    assert client.get("/moderation/reports").status_code == 403


def test_unknown_address_fails_with_message(run_command):
    result = run_command("appoint-moderator", "nobody@example.com")

    assert result.exit_code == 1
    assert "No account has the address nobody@example.com" in result.output


def test_list_prints_only_moderators(run_command):
    UserFactory(email="maria@example.com", is_moderator=True)
    UserFactory()

    assert run_command("list-moderators").output == "maria@example.com\n"
