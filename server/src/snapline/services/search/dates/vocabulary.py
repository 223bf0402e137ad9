"""Rewrites a phrase in the one spelling that the date rules match.

"the Twenty-Second of Sept." becomes "22th sep": months and weekdays have three letters, units are singular, numbers
are digits, every ordinal ends in "th", and filler words are removed.
"""

import re

from dateutil.parser import parserinfo
from rapidfuzz import process
from rapidfuzz.distance import OSA

from snapline.services.search.dates.ranges import UNIT_STEPS
from snapline.services.search.numbers import CARDINALS, ORDINALS

MONTHS = [names[0].lower() for names in parserinfo.MONTHS]
WEEKDAYS = [names[0].lower() for names in parserinfo.WEEKDAYS]
FILLER_WORDS = {
    *("the", "of", "in", "on", "from", "between", "during", "within", "over", "earlier", "calendar"),
    *("about", "around", "roughly", "approx", "approximately", "sometime", "dated"),
}

# Regular expression fragments. Each is one capture group.
MONTH = f"({'|'.join(MONTHS)})"
WEEKDAY = f"({'|'.join(WEEKDAYS)})"
UNIT = f"({'|'.join(UNIT_STEPS)})"
YEAR = r"(19[7-9]\d|20\d\d)"
MONTH_NUMBER = r"(0?[1-9]|1[0-2])"
DAY_NUMBER = r"(0?[1-9]|[12]\d|3[01])"
COUNT = r"([1-9]\d{0,2})"

_SPELLINGS = {
    **{name.lower(): names[0].lower() for names in [*parserinfo.MONTHS, *parserinfo.WEEKDAYS] for name in names},
    **{f"{name.lower()}s": abbreviation.lower() for abbreviation, name in parserinfo.WEEKDAYS},
    **CARDINALS,
    **ORDINALS,
    **{f"{word}s": word for word in [*UNIT_STEPS, "hour", "minute", "night", "today", "yesterday"]},
    **{"tues": "tue", "weds": "wed", "thur": "thu", "thurs": "thu"},
    **{"wk": "week", "wks": "week", "mo": "month", "mos": "month", "qtr": "quarter", "yr": "year", "yrs": "year"},
    **{"previous": "last", "prev": "last", "prior": "last", "current": "this", "back": "ago", "tonight": "today"},
    **{"ytd": "year to date", "qtd": "quarter to date", "mtd": "month to date"},
    **{"through": "until", "thru": "until", "till": "until", "til": "until"},
    **dict.fromkeys(FILLER_WORDS, ""),
}
# A shorter name is too near to other words: "march", "marsh".
_CORRECTABLE_NAMES = [
    "yesterday",
    *(names[-1].lower() for names in [*parserinfo.MONTHS, *parserinfo.WEEKDAYS] if len(names[-1]) >= 7),
]
# Applied in order, before _SPELLINGS.
_PHRASE_REWRITES = [
    (r"['’]s\b", ""),
    (rf"\b(last|this|past)(?={UNIT})", r"\1 "),
    (r"\b(?:more than|over|at least) (.+) ago$", r"before past \1"),
    (rf"\bolder than (?!last|this)(?=\w+ {UNIT}s?$)", "before past "),
    (r"\bless than (.+) ago$", r"past \1"),
    (r"\b(?:prior to|earlier than|older than)\b", "before"),
    (r"\b(?:later|newer) than\b", "after"),
    (r"^as of ", "until "),
    (r"^(?:so far|(?:from )?back (?:in|on)) ", ""),
    # A time of day is not a filter.
    (r" (?:(?:at|around) \d\d? |(?:at |around )?\d\d?(?::\d\d ?)?)?[ap]m$| (?:at |around )?noon$", ""),
]
# Applied in order, after _SPELLINGS.
_REWRITES = [
    (r"(?<=\d)(st|nd|rd)\b", "th"),
    (r"(?<=[a-z])\.", " "),
    (r"(?<=[a-z])(?=\d)|(?<=\d)(?!th\b)(?=[a-z])", " "),
    (r"\s+", " "),
    (r" ?[-–—~] ?", "-"),
    (r" ?/ ?", "/"),
    (r"(?<=\d{4})[- ]w\b", " week"),
    (r"^(\d\d?)(-| [a-z]+ )(\d\d?)(?= (?:this|last) month)", r"\1th\2\3th"),
    (r"\b(?:a )?couple\b", "2"),
    (r"\b(?:a )?few\b", "3"),
    (r"\b(?:a |1 )?fortnight\b", "2 week"),
    (rf"\ba {UNIT}\b", r"1 \1"),
    (r"\b(?:an|\d) hour ago\b|\b(?:a|\d\d?) minute ago\b", "today"),
    (rf"^{COUNT}(?:-| or | to | and ){COUNT} {UNIT} ago$", r"\2 \3 ago to \1 \3 ago"),
    (rf"\b{WEEKDAY} before last$", r"2 \1 ago"),
    (rf"^(last|past) {COUNT} d$", r"\1 \2 day"),
    (rf"^{MONTH}/{MONTH}\b", r"\1-\2"),
    (r"\bthis (?:morning|afternoon|evening)\b", "today"),
    (r"\blast night\b", "yesterday"),
    (rf"\b(today|yesterday|{WEEKDAY}) (?:morning|afternoon|evening|night)\b", r"\1"),
    (r"\bthis (past|last)\b", r"\1"),
    (r"^(?:starting|or after) ", "since "),
    (r"\bup (?:to|until)\b|^or before\b", "until"),
    # Two-digit years: "aug '26", "8/10/26" and "10-aug-95".
    (r"(?<=.) ?['’](\d\d)\b", r" 20\1"),
    (rf"(?<![\d/.])(?<!\d{{4}}-)(\d\d?([-/.])(?:\d\d?|{MONTH})\2)([0-6]\d)(?![\d/.])", r"\g<1>20\4"),
    (rf"(?<![\d/.])(?<!\d{{4}}-)(\d\d?([-/.])(?:\d\d?|{MONTH})\2)([7-9]\d)(?![\d/.])", r"\g<1>19\4"),
]


def normalize_phrase(phrase: str) -> str:
    text = _apply_rewrites(_PHRASE_REWRITES, phrase.lower())
    text = re.sub(r"\b(twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety)[ -]([a-z]+)", _join_compound_number, text)
    text = re.sub("[a-z]+", lambda match: _normalize_word(match[0]), text)
    return _apply_rewrites(_REWRITES, text)


def _apply_rewrites(rewrites: list[tuple[str, str]], text: str) -> str:
    for pattern, replacement in rewrites:
        text = re.sub(pattern, replacement, text).strip()
    return text


def _normalize_word(word: str) -> str:
    """Also corrects a misspelled name: "febuary", "wensday"."""
    if word in _SPELLINGS:
        return _SPELLINGS[word]
    max_edit_count = 2 if word.endswith("day") else 1
    match = process.extractOne(word, _CORRECTABLE_NAMES, scorer=OSA.distance, score_cutoff=max_edit_count)
    return _SPELLINGS.get(match[0], match[0]) if match else word


def _join_compound_number(match: re.Match[str]) -> str:
    tens, ones = _SPELLINGS[match[1]], _SPELLINGS.get(match[2], "")
    return tens[0] + ones if re.fullmatch(r"\d(st|nd|rd|th)?", ones) else match[0]
