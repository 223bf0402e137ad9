"""Numbers that are written as words."""

_NUMBERS = [*range(1, 21), *range(30, 100, 10)]
_CARDINAL_WORDS = (
    "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen "
    "eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety"
)
_ORDINAL_WORDS = (
    "first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth "
    "sixteenth seventeenth eighteenth nineteenth twentieth thirtieth"
)
_ORDINAL_SUFFIXES = {1: "st", 2: "nd", 3: "rd"}

# Maps "two" to "2".
CARDINALS = {word: str(number) for word, number in zip(_CARDINAL_WORDS.split(), _NUMBERS, strict=True)}
# Maps "second" to "2nd".
ORDINALS = {
    word: f"{number}{_ORDINAL_SUFFIXES.get(number, 'th')}"
    for word, number in zip(_ORDINAL_WORDS.split(), _NUMBERS, strict=False)
}
