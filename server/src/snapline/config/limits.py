"""Size limits of request bodies and images. Field limits are in `snapline.schemas`."""

MEGABYTE = 1024 * 1024

MAX_JSON_BODY_BYTES = 2 * MEGABYTE
MAX_SOCKET_MESSAGE_BYTES = 4096
MAX_PHOTO_BYTES = 25 * MEGABYTE
MAX_PHOTO_PIXELS = 60_000_000
# A photo plus its form fields and multipart framing.
MAX_UPLOAD_BODY_BYTES = MAX_PHOTO_BYTES + 64 * 1024
MAX_LOGO_BYTES = 5 * MEGABYTE
MAX_LOGO_BODY_BYTES = MAX_LOGO_BYTES + 64 * 1024
