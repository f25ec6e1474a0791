"""Validation, re-encoding and storage of vehicle photos."""

from io import BytesIO
from pathlib import Path
from typing import BinaryIO
from uuid import uuid4

from PIL import ExifTags, Image, ImageOps

from sweepline.errors import ErrorCode, InvalidInputError, PayloadTooLargeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_MEGAPIXELS = 50
MAX_STORED_SIZE = (1280, 1280)
JPEG_QUALITY = 85


def apply_exif_orientation(image: Image.Image) -> None:
    # `exif_transpose` serialises the other tags again, and raises if one of them is malformed.
    exif = image.getexif()
    for tag in set(exif) - {ExifTags.Base.Orientation}:
        del exif[tag]
    ImageOps.exif_transpose(image, in_place=True)


def decode_photo(upload: BinaryIO) -> Image.Image:
    """Return `upload` as an upright RGBA image that fits in `MAX_STORED_SIZE`."""
    try:
        image = Image.open(upload, formats=ACCEPTED_FORMATS)
        # `open` reads only the header, so an oversized image is refused before it is decoded.
        if image.width * image.height > MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError(f"size={image.size}")
        image.thumbnail(MAX_STORED_SIZE)
        apply_exif_orientation(image)
        return image.convert("RGBA")
    except Image.DecompressionBombError as error:
        raise PayloadTooLargeError(
            f"photo exceeds the limit of {MAX_MEGAPIXELS} megapixels",
            code=ErrorCode.PHOTO_TOO_LARGE,
            field="photo",
        ) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidInputError(
            f"photo is not a valid image in one of the formats {', '.join(ACCEPTED_FORMATS)}",
            code=ErrorCode.PHOTO_INVALID,
            field="photo",
        ) from error


def encode_jpeg(image: Image.Image) -> bytes:
    # Copying the pixels to a new image drops EXIF and all other metadata.
    output_image = Image.new("RGB", image.size, "white")
    output_image.paste(image, mask=image)
    buffer = BytesIO()
    output_image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def store_photo(media_directory: Path, upload: BinaryIO) -> str:
    """Write `upload` as a JPEG file with a new name, and return that name."""
    content = encode_jpeg(decode_photo(upload))
    filename = f"{uuid4().hex}.jpg"
    media_directory.mkdir(parents=True, exist_ok=True)
    (media_directory / filename).write_bytes(content)
    return filename


def delete_photo_file(media_directory: Path, filename: str | None) -> None:
    if filename is not None:
        (media_directory / filename).unlink(missing_ok=True)
