"""Snowball stemming, with corrections for the Ukrainian word forms that it fails to conflate."""

import re
from functools import lru_cache

import snowballstemmer

_MIN_STEM_LENGTH = 4
_MAX_SHORT_ROOT_LENGTH = 5
_CYRILLIC_LETTER = re.compile("[а-яєії]")
_CASE_ENDING = re.compile(
    r"(?<=...)(?:[аяиі]ми|ь?ого|ь?ому|[ое]ві|[аяиі]х|[аяоеиі]м|ів|[аеєиіїоуюяйь]+)$"
)
_STEM_CORRECTIONS = [
    # The remainder of an ending: лекці, музеї, двере.
    (re.compile(r"(?<=....)[еіїо]+$|(?<=е)ї$"), ""),
    # A doubled consonant: весілля, весіль.
    (re.compile(r"(?<=..)(.)\1$"), r"\1"),
    # A soft sign that only some forms have: стілець, стільця.
    (re.compile(r"ь(?=ц$)"), ""),
    # A fleeting vowel: майстер, майстра; вікон, вікна.
    (re.compile(r"(?<=..[^аеєиіїоуюя])(?:е(?=[лнр]$)|о(?=н$))"), ""),
    # Consonant alternation: колонка, колонці; послуга, послузі.
    (re.compile(r"(?<=....)ц$"), "к"),
    (re.compile(r"(?<=....)з$"), "г"),
    # Vowel alternation: набір, набору.
    (re.compile(r"(?<=..)і(?=(?:р|ст)$)"), "о"),
]


def has_cyrillic_letter(word: str) -> bool:
    return _CYRILLIC_LETTER.search(word) is not None


@lru_cache(maxsize=60_000)
def stem_word(word: str) -> str:
    """Return the stem of the normalized Ukrainian or English `word`."""
    if not has_cyrillic_letter(word):
        return _apply_snowball("english", word)
    stem = _remove_ukrainian_suffixes(word)
    for pattern, replacement in _STEM_CORRECTIONS:
        stem = pattern.sub(replacement, stem)
    return stem


def _remove_ukrainian_suffixes(word: str) -> str:
    stem = _apply_snowball("ukrainian", word)
    # Snowball takes the end of a short root for a suffix: квіти becomes кві, квітів квіт.
    root = _CASE_ENDING.sub("", word)
    if len(root) <= _MAX_SHORT_ROOT_LENGTH and root.startswith(stem):
        return root
    if stem == word:
        return stem
    # It also removes one suffix per pass: програм becomes прогр, програма only програм.
    shorter_stem = _remove_ukrainian_suffixes(stem)
    return shorter_stem if len(shorter_stem) >= _MIN_STEM_LENGTH else stem


def _apply_snowball(language: str, word: str) -> str:
    # A stemmer keeps the current word in its attributes, so threads cannot share one.
    stem: str = snowballstemmer.stemmer(language).stemWord(word)
    return stem
