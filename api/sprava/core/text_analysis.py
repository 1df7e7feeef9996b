"""Splits text into words. PostgreSQL's own parser fails on Cyrillic under the C locale."""

import re
import string
import unicodedata

from sprava.core.stemming import has_cyrillic_letter

MAX_WORD_LENGTH = 40
STOP_WORDS = frozenset(
    {"і", "й", "та", "або", "а", "в", "у", "на", "з", "із", "зі", "до", "для", "по", "за", "від"}
    | {"a", "an", "the", "and", "or", "of", "in", "on", "at", "to", "for", "with", "by", "from"}
)

_UKRAINIAN_ALPHABET = "абвгдеєжзиіїйклмнопрстуфхцчшщьюя"
_WORD = re.compile(r"[^\W_]+")
# Apostrophes, the stress mark, the soft hyphen and zero-width characters.
_IGNORED_CHARACTER = re.compile("['’ʼ‘`´\u0301\u00ad\u200b-\u200d\u2060\ufeff]")
_COMBINING_MARK = re.compile("[\u0300-\u036f]")
_CYRILLIC_EQUIVALENTS = str.maketrans("abcehiïkmoptxyґё", "авсеніїкмортхуге")


def split_words(text: str) -> list[str]:
    """Return the normalized words of `text`. A word consists of letters and digits only."""
    normalized_text = unicodedata.normalize("NFKC", _IGNORED_CHARACTER.sub("", text)).casefold()
    return [_normalize_word(word[:MAX_WORD_LENGTH]) for word in _WORD.findall(normalized_text)]


def generate_edit_variants(word: str) -> set[str]:
    """Return the strings one deletion, transposition, replacement or insertion from `word`."""
    alphabet = _UKRAINIAN_ALPHABET if has_cyrillic_letter(word) else string.ascii_lowercase
    variants = set()
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        variants.add(head + tail[1:])
        variants.add(head + tail[1:2] + tail[:1] + tail[2:])
        variants.update(head + letter + tail[1:] for letter in alphabet)
        variants.update(head + letter + tail for letter in alphabet)
    return variants


def _normalize_word(word: str) -> str:
    if has_cyrillic_letter(word):
        # Both the 2019 spelling проєкт and the earlier проект are in common use.
        return word.translate(_CYRILLIC_EQUIVALENTS).replace("проєк", "проек")
    return _COMBINING_MARK.sub("", unicodedata.normalize("NFD", word))
