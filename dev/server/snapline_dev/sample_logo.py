"""A drawn company logo, for the demo data and the fake image picker."""

from io import BytesIO

from fastapi import APIRouter, Response
from PIL import Image, ImageDraw

NAVY = "#1e3a5f"
AMBER = "#f59e0b"

router = APIRouter(prefix="/dev", include_in_schema=False)


def draw_sample_logo() -> bytes:
    """Returns a PNG of a house under two roofs, on a transparent background."""
    logo = Image.new("RGBA", (960, 720))
    canvas = ImageDraw.Draw(logo)
    canvas.polygon([(0, 400), (480, 0), (960, 400), (820, 400), (480, 116), (140, 400)], AMBER)
    canvas.polygon([(180, 430), (480, 180), (780, 430), (780, 720), (180, 720)], NAVY)
    canvas.rectangle((400, 480, 560, 720), (0, 0, 0, 0))
    output = BytesIO()
    logo.reduce(2).save(output, "PNG")
    return output.getvalue()


@router.get("/sample-logo")
def get_sample_logo() -> Response:
    return Response(draw_sample_logo(), media_type="image/png")
