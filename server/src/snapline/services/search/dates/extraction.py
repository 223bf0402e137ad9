"""Finds the date expression in a query, and leaves out jobsite terms that only look like one."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from math import gcd

from snapline.services.search.dates.expressions import parse_date_range
from snapline.services.search.dates.ranges import DateContext, DateRange
from snapline.services.search.dates.vocabulary import FILLER_WORDS, MONTH, WEEKDAY, YEAR, normalize_phrase
from snapline.services.search.words import Word, get_key, is_content_key, join_words

_MAX_EXPRESSION_WORD_COUNT = 12
_DATE_PREPOSITIONS = {"on", "in", "from", "during", "between"}
# Words that turn the next number into an identifier: "room 2015".
_LABEL_PATTERN = re.compile(
    "(unit|room|rm|suite|ste|apt|apartment|level|lvl|floor|lot|building|bldg|block|phase|zone|bay|grid|gridline"
    "|section|sheet|detail|station|model|type|size|number|no|#|rfi|po|permit|order|ticket|invoice|item|house)s?"
)
# Words that turn a hyphenated pair of numbers into a mark on a drawing: "door 2-14".
_MARK_PATTERN = re.compile(r"(door|window|wall|stair|column|col|beam|pier|pile|footing|panel|circuit)s? \d\d?-\d\d?")
# Words that turn the previous number into a measure or a position: "2000 psi", "6/12 pitch", "2nd floor".
_MEASURE_PATTERN = re.compile(
    "(inch|inche|ft|foot|feet|mm|cm|m|meter|yard|yd|sf|sq|sqft|lf|psi|lb|kg|ton|gal|gallon|amp|volt|watt|btu|cfm"
    "|gauge|ga|degree|pitch|slope|wire|romex|thread|x)s?"
)
_POSITION_PATTERN = re.compile("floor|fl|level|story|storey|coat|lift|fix|course|row|street|st|avenue|ave")
# A roof pitch, a cable size and a verb, each with the word that shows it is not a date.
_PHRASE_PATTERN = re.compile(
    r"\d\d?/12 (roof|truss|rafter|gable)\w*|(6|8|10|12|14)[-/][23] (cable|nm|mc|uf|bx)|may (be|have|need|not|require)"
)
# Words that turn the previous month or weekday into a name: "march street".
_PLACE_PATTERN = re.compile("street|st|avenue|ave|road|rd|lane|ln|drive|dr|court|ct|boulevard|blvd|way|place|plaza")


@dataclass(frozen=True)
class DateMatch:
    date_range: DateRange
    words: Sequence[Word]

    @property
    def is_ambiguous(self) -> bool:
        """Whether the match is one number or name that a caption can have with another meaning."""
        text = normalize_phrase(self.words[0].key)
        return len(self.words) == 1 and bool(re.fullmatch(rf"[-/.\d]+|{MONTH}|q \d", text))


def find_date(words: Sequence[Word], context: DateContext) -> DateMatch | None:
    """Returns the longest run of `words` that is a date expression. Of equally long runs, the last one is returned."""
    for word_count in range(min(len(words), _MAX_EXPRESSION_WORD_COUNT), 0, -1):
        for start_index in range(len(words) - word_count, -1, -1):
            run = words[start_index : start_index + word_count]
            if run[-1].key in FILLER_WORDS:
                continue
            date_range = parse_date_range(join_words(run), context)
            if date_range and not _is_jobsite_term(words, run, context):
                return DateMatch(date_range, run)
    return None


def _is_jobsite_term(words: Sequence[Word], run: Sequence[Word], context: DateContext) -> bool:
    text = normalize_phrase(join_words(run))
    previous_key, next_key = get_key(words, run[0].index - 1), get_key(words, run[-1].index + 1)
    has_preposition = run[0].key in _DATE_PREPOSITIONS
    # A query that opens with "on" or "since" opens with a date: "on 3/4 drywall", unlike "tile on 3/4 plywood".
    is_before_noun = is_content_key(next_key) and not (run[0].index == 0 and run[0].key in {"on", "since"})

    if _starts_with_identifier(previous_key, run) or _modifies_next_word(text, next_key):
        return True
    if _has_location_word(words, run):
        return True
    if _MARK_PATTERN.fullmatch(f"{previous_key} {text}") or _PHRASE_PATTERN.fullmatch(f"{text} {next_key}"):
        return not has_preposition
    if _has_only_fractions(text):
        return is_before_noun or (text[0].isdigit() and not has_preposition)
    if re.fullmatch(r"((since|after|before|until) )?\d+th((-| \w+ )\d+th)?", text):
        is_whole_query = len(run) == len(words) and run[0].key[0].isdigit()
        return is_before_noun or not (is_whole_query or len(run) > 1)
    if text in {"sun", "sat"}:
        return is_before_noun or get_key(words, run[-1].index - 1) == "the"
    if re.fullmatch(YEAR, text):
        is_street_number = _PLACE_PATTERN.fullmatch(get_key(words, run[-1].index + 2)) and not has_preposition
        return bool(is_street_number) or int(text) > context.today.year
    # A decimal number, or a person: "by June".
    return text == "now" or bool(
        re.fullmatch(r"\d+\.\d+", text) or (previous_key == "by" and re.fullmatch(MONTH, text))
    )


def _has_location_word(words: Sequence[Word], run: Sequence[Word]) -> bool:
    """For example "north end last week" and "out back in June", unlike "end of last week" and "back in June"."""
    if run[0].key == "back":
        return get_key(words, run[0].index - 1) in {"the", "out", "in", "tie"}
    return any(word.key in {"start", "middle", "end"} and get_key(words, word.index + 1) != "of" for word in run)


def _starts_with_identifier(previous_key: str, run: Sequence[Word]) -> bool:
    """For example "12 June" in "unit 12 June", and "3 in June" in "pier 3 in June"."""
    return run[0].key[0].isdigit() and bool(
        _LABEL_PATTERN.fullmatch(previous_key) or get_key(run, 1) in _DATE_PREPOSITIONS
    )


def _modifies_next_word(text: str, next_key: str) -> bool:
    if re.search(r"\dth$", text):
        return bool(_POSITION_PATTERN.fullmatch(next_key))
    if text[-1].isdigit():
        return bool(_MEASURE_PATTERN.fullmatch(next_key))
    return bool(re.search(rf"\b({MONTH}|{WEEKDAY})$", text) and _PLACE_PATTERN.fullmatch(next_key))


def _has_only_fractions(text: str) -> bool:
    """Whether `text` has numbers, and each is a reduced fraction of an inch."""
    fractions = [re.fullmatch(r"([1-9]\d?)/(2|4|8|16|32)", number) for number in re.findall(r"[\d/]+", text)]
    return bool(fractions) and all(match and gcd(int(match[1]), int(match[2])) == 1 for match in fractions)
