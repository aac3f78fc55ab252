"""Identifies an upload by its content, and decodes photos."""

from pathlib import Path

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from saygist.analysis.imports.failures import MAX_PIXEL_COUNT, create_failure

GrayImage = NDArray[np.uint8]

_PHOTO_FORMATS = ("JPEG", "PNG", "HEIF", "WEBP", "TIFF", "BMP", "GIF")
_PHOTO_SIGNATURES = (b"\xff\xd8\xff", b"\x89PNG", b"ftyphei", b"ftypmif", b"WEBPVP8")
_HEADER_BYTE_COUNT = 1024
_COSTLY_PIXEL_COUNT = 16_000_000
_MAX_LONG_SIDE = 3000

register_heif_opener(thumbnails=False)


def is_pdf(path: Path) -> bool:
    header = _read_header(path)
    return b"%PDF-" in header and not _has_photo_signature(header)


def check_photo(path: Path, subject: str) -> None:
    """Validates the header only. `subject` names the photo in a failure message."""
    _open_photo(path, subject).close()


def is_costly_to_decode(path: Path) -> bool:
    """Only JPEG decodes at a reduced size. `path` must have passed `check_photo`."""
    with Image.open(path, formats=_PHOTO_FORMATS) as photo:
        is_jpeg = photo.format in ("JPEG", "MPO")
        return not is_jpeg and photo.width * photo.height > _COSTLY_PIXEL_COUNT


def decode_photo(path: Path, subject: str) -> GrayImage:
    """Returns the pixels in EXIF orientation, with transparency composited onto white."""
    with _open_photo(path, subject) as photo:
        scale = min(_MAX_LONG_SIDE / max(photo.size), 1)
        size = (max(round(photo.width * scale), 1), max(round(photo.height * scale), 1))
        try:
            photo.draft("L", size)
            return np.asarray(ImageOps.exif_transpose(_reduce_to_gray(photo, size)))
        except (OSError, ValueError, SyntaxError, EOFError, RuntimeError) as error:
            raise create_failure("corrupt_file", subject) from error


def _reduce_to_gray(photo: Image.Image, size: tuple[int, int]) -> Image.Image:
    """Reduces one channel at a time, so that only one full-size copy of a channel exists."""
    if photo.mode.startswith("I;16"):
        photo = photo.point(lambda value: value / 256)
    gray = photo.convert("L").resize(size, Image.Resampling.BILINEAR)
    if photo.has_transparency_data:
        with_alpha = photo if "A" in photo.getbands() else photo.convert("LA")
        gray.paste(255, mask=ImageOps.invert(with_alpha.getchannel("A").resize(size)))
    return gray


def _open_photo(path: Path, subject: str) -> Image.Image:
    try:
        photo = Image.open(path, formats=_PHOTO_FORMATS)
    except Image.DecompressionBombError as error:
        raise create_failure("too_many_pixels", subject) from error
    except UnidentifiedImageError as error:
        header = _read_header(path)
        is_damaged = not header or _has_photo_signature(header)
        code = "corrupt_file" if is_damaged else "unsupported_type"
        raise create_failure(code, subject) from error
    except (OSError, ValueError) as error:
        raise create_failure("corrupt_file", subject) from error
    if photo.width * photo.height > MAX_PIXEL_COUNT:
        photo.close()
        raise create_failure("too_many_pixels", subject)
    return photo


def _read_header(path: Path) -> bytes:
    with path.open("rb") as file:
        return file.read(_HEADER_BYTE_COUNT)


def _has_photo_signature(header: bytes) -> bool:
    return any(signature in header[:16] for signature in _PHOTO_SIGNATURES)
