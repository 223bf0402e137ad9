"""What a PDF shows, apart from its photos."""

from dataclasses import dataclass
from math import ceil

ITEMS_PER_PAGE = 2


@dataclass(frozen=True)
class ItemContent:
    title: str
    description: str
    aspect_ratio: float
    metadata_by_label: dict[str, str]
    hashes_by_label: dict[str, str]


@dataclass(frozen=True)
class Letterhead:
    company_name: str
    contact_line: str
    logo_png: bytes | None
    project_name: str
    project_address: str


@dataclass(frozen=True)
class ReportContent:
    title: str
    date_range: str
    author_name: str
    letterhead: Letterhead
    page_size_pt: tuple[float, float]
    verify_url: str
    items: list[ItemContent]

    @property
    def page_count(self) -> int:
        return ceil(len(self.items) / ITEMS_PER_PAGE)
