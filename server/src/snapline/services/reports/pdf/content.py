"""What a PDF shows, apart from its photos."""

from dataclasses import dataclass

from snapline.models.report import PageSize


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
    page_size: PageSize
    verify_url: str
    items: list[ItemContent]
