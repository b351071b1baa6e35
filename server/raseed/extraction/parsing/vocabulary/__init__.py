"""The labels and keywords in this directory's TOML files, and how text is matched against them."""

import re
import tomllib
from collections.abc import Iterable, Sequence
from functools import cache, lru_cache
from importlib.resources import files

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from raseed.extraction.parsing.text import split_words

ARABIC_ARTICLE_PATTERN = re.compile("^(?:[وب]?ال|لل)(?=...)")
# A shorter phrase must be a whole word; a longer one also matches where OCR dropped the spaces.
MIN_SUBSTRING_LENGTH = 6
# A word one letter away from a known word becomes that word. Short words have too many neighbors.
MIN_CORRECTABLE_WORD_LENGTH = 4
MIN_KNOWN_WORD_LENGTH_BY_VOCABULARY = {"amounts": 5, "identifiers": 6, "document": 6, "vendors": 8}
MIN_KNOWN_ARABIC_WORD_LENGTH = 5
CACHE_SIZE = 8192


class PhraseSet:
    """Phrases to search for in keys made by `build_key`."""

    def __init__(self, phrases: Iterable[str]) -> None:
        longest_first = sorted(phrases, key=len, reverse=True)
        self.pattern = re.compile("|".join(map(_build_phrase_pattern, longest_first)))

    def occurs_in(self, key: str) -> bool:
        return self.pattern.search(key) is not None

    def starts(self, key: str) -> bool:
        return self.pattern.match(key) is not None

    def ends(self, key: str) -> bool:
        return any(match.end() == len(key) for match in self.pattern.finditer(key))

    def remove_from(self, key: str) -> str:
        return " ".join(self.pattern.sub(" ", key).split())


@cache
def load_vocabulary(name: str) -> dict[str, list[str]]:
    return tomllib.loads(files(__name__).joinpath(f"{name}.toml").read_text("utf-8"))


@cache
def load_phrases(vocabulary_name: str, *list_names: str) -> PhraseSet:
    vocabulary = load_vocabulary(vocabulary_name)
    return PhraseSet(phrase for name in list_names for phrase in vocabulary[name])


def find_list_name(
    keys: Iterable[str], vocabulary_name: str, list_names: Sequence[str]
) -> str | None:
    """Return the first of `list_names` with a phrase in the first of `keys` that has any."""
    for key in keys:
        for name in list_names:
            if load_phrases(vocabulary_name, name).occurs_in(key):
                return name
    return None


@lru_cache(maxsize=CACHE_SIZE)
def build_key(text: str) -> str:
    """Return the folded words of `text`, with one-letter OCR errors in labels corrected."""
    return " ".join(map(_correct_spelling, _split_stems(text)))


def _split_stems(text: str) -> list[str]:
    return [ARABIC_ARTICLE_PATTERN.sub("", word) for word in split_words(text)]


def _build_phrase_pattern(phrase: str) -> str:
    stems = _split_stems(phrase)
    pattern = " ?".join(stems)
    is_substring = len("".join(stems)) >= MIN_SUBSTRING_LENGTH
    # The lookbehind follows the first letter, which lets `re` skip to that letter.
    return pattern if is_substring else rf"{pattern[0]}(?<!\S.){pattern[1:]}(?!\S)"


@cache
def _load_known_words() -> list[str]:
    words = (
        stem
        for name, min_length in MIN_KNOWN_WORD_LENGTH_BY_VOCABULARY.items()
        for phrases in load_vocabulary(name).values()
        for stem in _split_stems(" ".join(phrases))
        if len(stem) >= (min_length if stem.isascii() else MIN_KNOWN_ARABIC_WORD_LENGTH)
    )
    return list(dict.fromkeys(words))


@lru_cache(maxsize=CACHE_SIZE)
def _correct_spelling(word: str) -> str:
    if len(word) < MIN_CORRECTABLE_WORD_LENGTH:
        return word
    match = process.extractOne(
        word, _load_known_words(), scorer=Levenshtein.distance, score_cutoff=1
    )
    return match[0] if match else word
