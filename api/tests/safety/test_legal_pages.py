import pytest

from tests.support.api_client import create_client


@pytest.mark.parametrize(
    ("url", "expected_heading"),
    [
        ("/legal/terms?language=en", "What is not allowed"),
        ("/legal/terms?language=uk", "Що заборонено"),
        ("/legal/privacy?language=en", "When you delete your account"),
        ("/legal/privacy?language=uk", "Коли ви видаляєте акаунт"),
        ("/legal/support?language=en", "The code has not arrived"),
        ("/legal/support?language=uk", "Код не надходить"),
    ],
)
def test_page_is_served_in_requested_language(url, expected_heading):
    assert f"<h2>{expected_heading}</h2>" in create_client().get(url).text


@pytest.mark.parametrize(
    ("query", "accept_language", "expected_language"),
    [
        ("", "uk-UA,uk;q=0.9,en;q=0.8", "uk"),
        ("", "de", "en"),
        ("?language=en", "uk", "en"),
        ("?language=../en", "uk", "uk"),
    ],
)
def test_valid_language_parameter_overrides_header(query, accept_language, expected_language):
    response = create_client().get(
        f"/legal/terms{query}", headers={"Accept-Language": accept_language}
    )

    assert response.headers["Content-Language"] == expected_language


@pytest.mark.parametrize("language", ["en", "uk"])
@pytest.mark.parametrize("page_name", ["terms", "privacy", "support"])
def test_page_links_to_support_address(page_name, language):
    response = create_client().get(f"/legal/{page_name}?language={language}")

    assert 'href="mailto:support@example.com"' in response.text


def test_page_links_to_its_translation():
    assert 'href="?language=uk"' in create_client().get("/legal/terms?language=en").text


def test_page_forbids_scripts_and_external_resources():
    response = create_client().get("/legal/privacy")

    assert response.content_security_policy.default_src == "'none'"


def test_unknown_page_is_not_found():
    assert create_client().get("/legal/layout").status_code == 404


def test_support_address_is_public():
    assert create_client().get("/support").json == {"email": "support@example.com"}
