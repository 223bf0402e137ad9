"""The embedded fonts, with a fallback for each character."""

import re
import unicodedata
from enum import StrEnum
from functools import cache, lru_cache
from importlib.resources import files
from itertools import groupby
from typing import NamedTuple

from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

REPLACEMENT_CHARACTER = "\ufffd"
# ReportLab writes an invalid ToUnicode entry for a character beyond the Basic Multilingual Plane.
MAX_CODE_POINT = 0xFFFF
VARIATION_SELECTORS = range(0xFE00, 0xFE10)
# The primary fonts have all of these characters.
PRINTABLE_LATIN_1_PATTERN = re.compile("[ -~¡-¬®-ÿ]*")

# The package and the resource path of each font. ReportLab embeds only TrueType outlines, and of a variable font only
# the default instance.
FONT_RESOURCES = {
    "FiraSans-Regular": ("fontpkg_fira_sans", "files/FiraSans-Regular.ttf"),
    "FiraSans-SemiBold": ("fontpkg_fira_sans", "files/FiraSans-SemiBold.ttf"),
    "Inter": ("fontpkg_inter", "files/Inter[opsz,wght].ttf"),
    "WenQuanYiMicroHei": ("paperang_p2_fonts_cjk", "fonts/wqy-microhei.ttc"),
}
# Inter adds symbols such as primes and check marks. WenQuanYi adds Chinese, Japanese and Korean.
FALLBACK_FONT_NAMES = ["Inter", "WenQuanYiMicroHei"]


class FontWeight(StrEnum):
    """Each value is the name of the weight's primary font."""

    REGULAR = "FiraSans-Regular"
    SEMIBOLD = "FiraSans-SemiBold"


class Glyph(NamedTuple):
    font_name: str
    text: str


@cache
def load_font(font_name: str) -> TTFont:
    package, resource_path = FONT_RESOURCES[font_name]
    font = TTFont(font_name, str(files(package) / resource_path))
    registerFont(font)
    return font


@lru_cache(maxsize=65_536)
def find_glyph(character: str, weight: FontWeight) -> Glyph:
    """A format character, such as a joiner, is invisible. Any other character that no font has prints as U+FFFD."""
    code_point = ord(character)
    if unicodedata.category(character) == "Cf" or code_point in VARIATION_SELECTORS:
        return Glyph(weight.value, "")
    if code_point <= MAX_CODE_POINT and unicodedata.category(character) not in {"Cc", "Co"}:
        for font_name in [weight.value, *FALLBACK_FONT_NAMES]:
            if load_font(font_name).face.charToGlyph.get(code_point):
                return Glyph(font_name, character)
    return find_glyph(REPLACEMENT_CHARACTER, weight)


def measure_width_em(text: str, weight: FontWeight) -> float:
    return sum([load_font(font_name).stringWidth(run, 1) for font_name, run in split_font_runs(text, weight)])


def split_font_runs(text: str, weight: FontWeight) -> list[tuple[str, str]]:
    """Returns the font name and the text of each run of characters that one font prints."""
    if PRINTABLE_LATIN_1_PATTERN.fullmatch(text):
        return [(load_font(weight.value).fontName, text)]
    glyphs = [find_glyph(character, weight) for character in text]
    return [
        (font_name, "".join([glyph.text for glyph in run]))
        for font_name, run in groupby(glyphs, key=lambda glyph: glyph.font_name)
    ]
