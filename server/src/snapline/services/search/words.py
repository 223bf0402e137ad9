"""Splits a query into words, and tells content words from stop words."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

PHOTO_NOUNS = {"photo", "photos", "photograph", "photographs", "picture", "pictures", "pic", "pics", "images", "shots"}
STOP_WORDS = PHOTO_NOUNS | {
    *("show", "find", "get", "give", "search", "see", "look", "looking", "need", "want", "please", "taken", "took"),
    *("me", "my", "us", "we", "our", "you", "the", "an", "all", "any", "some", "that", "this", "what", "where"),
    *("which", "of", "from", "in", "on", "at", "by", "for", "to", "with", "and", "about", "during", "near"),
    *("is", "are", "was", "were", "shows", "showing", "tagged", "captioned", "uploaded"),
    *("do", "does", "did", "have", "has", "got", "let", "let's", "could", "would", "take", "there", "those"),
    *("when", "who", "where's", "what's", "every", "everything", "anything"),
}
# Nouns that a number or a letter follows to name a part of a site.
LOCATION_NOUNS = {
    *("unit", "units", "apartment", "apt", "suite", "ste", "room", "rm", "level", "floor", "flr", "fl"),
    *("building", "bldg", "block", "tower", "lot", "phase", "zone", "area", "bay", "grid", "stair"),
}

# "2 x 4", "6 inch" and "rough in" are one word each.
_WORD_PATTERN = re.compile(
    r"\d+(?: ?[x×] ?\d+)+[^\s,;]*|\d[-./\d]* inch(?:es)?\b|(?:rough|tie|built|walk) in\b|(?:\d,\d{3}\b|[^\s,;])+", re.I
)
# The apostrophe of a year, as in "June '26", is not punctuation.
_SURROUNDING_PUNCTUATION = re.compile(r"""^(?!['’]\d\d$)[.:!?(\[{"'“‘’]+|[.:!?)\]}"'”’]+$""")


@dataclass(frozen=True)
class Word:
    # The index in the query's word list.
    index: int
    # As typed, without surrounding punctuation.
    text: str

    @property
    def key(self) -> str:
        return self.text.lower().replace("’", "'")


def split_words(query: str) -> list[Word]:
    texts = (_SURROUNDING_PUNCTUATION.sub("", text) for text in _WORD_PATTERN.findall(query))
    return [Word(index, text) for index, text in enumerate(filter(None, texts))]


def join_words(words: Sequence[Word]) -> str:
    return " ".join(word.text for word in words)


def get_key(words: Sequence[Word], index: int) -> str:
    """Returns the key of `words[index]`, or "" when `index` is out of range."""
    return words[index].key if 0 <= index < len(words) else ""


def is_content_key(key: str) -> bool:
    return bool(key) and key not in STOP_WORDS


def is_stop_word(words: Sequence[Word], word: Word) -> bool:
    """Some words depend on their neighbors: "unit A", "I beam", "can light" and "to do" keep them."""
    if word.key == "do":
        return get_key(words, word.index - 1) != "to"
    next_key = get_key(words, word.index + 1)
    if word.key in {"no", "number"}:
        return get_key(words, word.index - 1) in LOCATION_NOUNS and next_key[:1].isdigit()
    if word.key not in {"a", "i", "can"}:
        return word.key in STOP_WORDS
    if not next_key or (word.index > 0 and not is_stop_word(words, words[word.index - 1])):
        return False
    return word.text == "a" or next_key in STOP_WORDS or next_key == "i"
