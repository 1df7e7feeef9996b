"""The indexed form of a listing's text."""

from collections.abc import Iterable
from dataclasses import dataclass

from sprava.core.cities import find_city
from sprava.core.i18n import Language, translate_text
from sprava.core.stemming import stem_word
from sprava.core.text_analysis import STOP_WORDS, split_words

# A stem of the title is indexed a second time with this prefix, which no word can contain.
TITLE_MARKER = "^"


@dataclass(frozen=True)
class SearchDocument:
    title_words: set[str]
    # Includes `title_words`.
    words: set[str]

    def format_tsvector(self) -> str:
        lexemes = {stem_word(word) for word in self.words}
        lexemes.update(TITLE_MARKER + stem_word(word) for word in self.title_words)
        return " ".join(f"'{lexeme}'" for lexeme in lexemes)


def build_search_document(
    *, title: str, category: str | None, city: str, other_texts: Iterable[str]
) -> SearchDocument:
    known_city = find_city(city)
    texts = [title, *other_texts, *(known_city.spellings if known_city else [city])]
    if category:
        texts += [translate_text(f"categories.{category}", language) for language in Language]
    return SearchDocument(
        title_words=set(split_words(title)) - STOP_WORDS,
        words=set(split_words(" ".join(texts))) - STOP_WORDS,
    )
