"""Turns search text into a `tsquery`."""

from dataclasses import dataclass

from sqlalchemy import Text, any_, bindparam, func, select, union
from sqlalchemy.orm import Session

from sprava.core.stemming import stem_word
from sprava.core.text_analysis import STOP_WORDS, generate_edit_variants, split_words
from sprava.models.search_word import SearchWord

# A shorter word has too many unrelated words within one edit.
MIN_CORRECTABLE_LENGTH = 4
MIN_CORRECTABLE_STEM_LENGTH = 6
MAX_COMPLETION_COUNT = 200
_MAX_CODE_POINT = "\U0010ffff"

# psycopg adapts one delimited string many times faster than a list of thousands.
_WORDS = func.string_to_array(bindparam("words", type_=Text), " ")
_STEMS = func.string_to_array(bindparam("stems", type_=Text), " ")
_SELECT_KNOWN_STEMS = select(SearchWord.stem).where(SearchWord.stem == any_(_STEMS))
_SELECT_COMPLETION_STEMS = (
    select(SearchWord.stem)
    .where(SearchWord.word >= bindparam("prefix"), SearchWord.word < bindparam("prefix_end"))
    .order_by(SearchWord.word)
    .limit(MAX_COMPLETION_COUNT)
)
_SELECT_KNOWN_AND_COMPLETION_STEMS = select(
    func.array(_SELECT_KNOWN_STEMS.scalar_subquery()),
    func.array(_SELECT_COMPLETION_STEMS.scalar_subquery()),
)
_SELECT_CORRECTION_STEMS = union(
    _SELECT_KNOWN_STEMS, select(SearchWord.stem).where(SearchWord.word == any_(_WORDS))
)


@dataclass(frozen=True)
class QueryTerm:
    """One word of a query. It matches any of `stems`, and any stem that starts with `prefix`."""

    stems: set[str]
    prefix: str | None = None

    def format_tsquery(self, marker: str) -> str:
        operands = [f"'{marker}{stem}'" for stem in sorted(self.stems)]
        if self.prefix:
            operands.append(f"'{marker}{self.prefix}':*")
        return f"({' | '.join(operands)})"


@dataclass(frozen=True)
class TextQuery:
    """Matches the listings that match every term; without terms it matches none."""

    terms: list[QueryTerm]

    def format_tsquery(self, marker: str = "") -> str:
        return " & ".join(term.format_tsquery(marker) for term in self.terms)


def build_text_query(session: Session, text: str) -> TextQuery:
    """Stem the words of `text`, complete the last one and correct those that no listing has."""
    words = _split_query(text)
    if not words:
        return TextQuery([])

    *complete_words, prefix = words
    parameters = {
        "stems": " ".join(map(stem_word, words)),
        "prefix": prefix,
        "prefix_end": prefix + _MAX_CODE_POINT,
    }
    known_stems, completion_stems = session.execute(
        _SELECT_KNOWN_AND_COMPLETION_STEMS, parameters
    ).one()

    terms = [
        QueryTerm(_expand_word(session, word, is_known=stem_word(word) in known_stems))
        for word in complete_words
    ]
    is_prefix_known = bool(completion_stems) or stem_word(prefix) in known_stems
    prefix_stems = _expand_word(session, prefix, is_known=is_prefix_known)
    # The prefix operator misses a stem that is shorter than the prefix: "weddi" and "wed".
    prefix_stems.update(stem for stem in completion_stems if not stem.startswith(prefix))
    return TextQuery([*terms, QueryTerm(prefix_stems, prefix)])


def _split_query(text: str) -> list[str]:
    all_words = split_words(text)
    words = [word for word in all_words if word not in STOP_WORDS]
    # A one-letter prefix excludes almost nothing, and reads a large part of the GIN index.
    if words and len(words[-1]) == 1 and words[-1].isalpha():
        words.pop()
    # A lone stop word or letter is the start of another word: "на", then "намет".
    return words or all_words[-1:]


def _expand_word(session: Session, word: str, *, is_known: bool) -> set[str]:
    """Return the stem of `word` and, unless `is_known`, the stems of its corrections."""
    stem = stem_word(word)
    if is_known or len(word) < MIN_CORRECTABLE_LENGTH or not word.isalpha():
        return {stem}
    # Variants of the stem find a word that listings have only in another inflected form.
    stem_variants = generate_edit_variants(stem) if len(stem) >= MIN_CORRECTABLE_STEM_LENGTH else ()
    parameters = {"words": " ".join(generate_edit_variants(word)), "stems": " ".join(stem_variants)}
    return {stem, *session.scalars(_SELECT_CORRECTION_STEMS, parameters)}
