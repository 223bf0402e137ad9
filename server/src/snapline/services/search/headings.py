"""Reads "facing north" as a filter on the compass heading."""

from collections.abc import Sequence

from snapline.models.photo import Photo
from snapline.services.search.criteria import Criterion
from snapline.services.search.words import Word

_VERBS = {"facing", "looking", "pointing", "heading"}
_NAMES = ["north", "northeast", "east", "southeast", "south", "southwest", "west", "northwest"]
_ABBREVIATIONS = ["n", "ne", "e", "se", "s", "sw", "w", "nw"]
_SECTOR_INDEXES = {name: index for names in (_NAMES, _ABBREVIATIONS) for index, name in enumerate(names)}
_SECTOR_DEG = 360 / len(_NAMES)


def find_heading(words: Sequence[Word]) -> Criterion | None:
    """Matches the photos whose stamp shows the compass point."""
    for verb in (word for word in words if word.key in _VERBS):
        for word_count in (3, 2):
            run = words[verb.index : verb.index + word_count]
            name = "".join(word.key.replace("-", "") for word in run[1:])
            if name in _SECTOR_INDEXES:
                return _build_criterion(run, _SECTOR_INDEXES[name])
    return None


def _build_criterion(words: Sequence[Word], sector_index: int) -> Criterion:
    above_minimum = Photo.heading_deg >= (sector_index - 0.5) * _SECTOR_DEG % 360
    below_maximum = Photo.heading_deg < (sector_index + 0.5) * _SECTOR_DEG
    condition = above_minimum | below_maximum if sector_index == 0 else above_minimum & below_maximum
    return Criterion(f"facing {_NAMES[sector_index]}", words, condition)
