"""HTML pages, for the users who open the server in a browser."""

from functools import partial
from http import HTTPStatus
from urllib.parse import urlencode

from flask import Response, render_template, request

from sprava.core.i18n import Language, translate_text
from sprava.core.settings import get_settings
from sprava.routes.framework.request_context import get_request_language

_PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; "
        "base-uri 'none'; frame-ancestors 'none'"
    ),
    # A page can hold an email address, and its URL a token.
    "Cache-Control": "private, no-cache",
    "Referrer-Policy": "no-referrer",
}


def get_page_language() -> Language:
    """Return the `language` query parameter if it is valid, else the Accept-Language match."""
    return request.args.get("language", get_request_language(), type=Language)


def render_page(template_name: str, *, status: int = HTTPStatus.OK, **context: object) -> Response:
    """Render a template that extends `pages/layout.html`."""
    language = get_page_language()
    html = render_template(
        template_name,
        language=language,
        translate=partial(_translate_into, language),
        translation_urls={
            other_language: f"?{urlencode({**request.args.to_dict(), 'language': other_language})}"
            for other_language in Language
            if other_language is not language
        },
        support_email=get_settings().support_email,
        **context,
    )
    return Response(html, status=status, headers={**_PAGE_HEADERS, "Content-Language": language})


def _translate_into(language: Language, key: str, **parameters: object) -> str:
    return translate_text(key, language, **parameters)
