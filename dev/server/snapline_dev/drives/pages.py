"""The HTML templates of the fake providers."""

from pathlib import Path

from fastapi.templating import Jinja2Templates

from snapline.config.drive_providers import DRIVE_PROVIDER_NAMES

templates = Jinja2Templates(Path(__file__).parent / "templates")
templates.env.globals["provider_names"] = DRIVE_PROVIDER_NAMES
