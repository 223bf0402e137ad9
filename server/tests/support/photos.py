import hashlib
from io import BytesIO
from uuid import uuid4

from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def decode_image(content):
    return Image.open(BytesIO(content))


def create_jpeg(size=(64, 48)):
    """Returns a JPEG of random noise, so that no two calls return the same bytes."""
    return encode_image(Image.effect_noise(size, 64).convert("RGB"), comment=uuid4().hex)


def compute_sha256(content):
    return hashlib.sha256(content).hexdigest()


def post_photo(user, project, content=None, **fields):
    content = create_jpeg() if content is None else content
    form = {
        "id": str(uuid4()),
        "projectId": project["id"],
        "sha256": compute_sha256(content),
        "capturedAt": "2026-11-23T09:41:00-08:00",
    }
    return user.post("/photos", data=form | fields, files={"file": ("photo.jpg", content, "image/jpeg")})


def upload_photo(user, project, content=None, **fields):
    return post_photo(user, project, content, **fields).raise_for_status().json()


def download_rendition(user, photo, rendition):
    response = user.get(f"/photos/{photo['id']}/file", params={"rendition": rendition})
    return decode_image(response.raise_for_status().content)


def list_media_files(settings, pattern="*"):
    return sorted(path for path in settings.media_directory.rglob(pattern) if path.is_file())
