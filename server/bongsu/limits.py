"""Request body size limits."""

MAX_JSON_BODY_BYTES = 1024 * 1024
MAX_IMAGE_BYTES = 10 * 1024 * 1024
# An image with its multipart envelope. Image routes pass this as `max_body_size`.
MAX_IMAGE_BODY_BYTES = MAX_IMAGE_BYTES + 16 * 1024
