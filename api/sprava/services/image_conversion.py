"""Converts an uploaded image to an upright sRGB JPEG without metadata, and to thumbnails."""

from collections.abc import Sequence
from contextlib import suppress
from dataclasses import dataclass
from io import BytesIO
from threading import Lock
from typing import IO

from PIL import Image, ImageCms, ImageOps, UnidentifiedImageError
from pillow_heif import register_heif_opener

from sprava.core.errors import ApiError, ErrorCode
from sprava.core.limits import MAX_IMAGE_BYTES
from sprava.core.threads import run_in_thread

# The JPEG decoder also opens MPO files.
INPUT_FORMATS = ("JPEG", "PNG", "WEBP", "GIF", "AVIF", "HEIF")
MAX_INPUT_MEGAPIXELS = 50
# These decoders hold several copies of the pixels.
MAX_MEGAPIXELS_BY_FORMAT: dict[str | None, int] = {"WEBP": 16, "AVIF": 16, "HEIF": 25}
# Pillow's memory use also grows with the row count, whatever the width.
MAX_INPUT_SIDE_PIXELS = 65_535
MAX_OUTPUT_SIDE_PIXELS = 1600
JPEG_QUALITY = 85
# Pairs of scale and WebP quality, tried in order until a thumbnail fits its `target_bytes`.
THUMBNAIL_ENCODINGS = ((1.0, 75), (1.0, 55), (0.9, 45), (0.75, 35))
# About twice as fast as the default of 4, for a few percent more bytes.
WEBP_METHOD = 2

register_heif_opener()

# Bounds the memory of a process to one decoded image.
_decoder_lock = Lock()


@dataclass(frozen=True)
class ThumbnailFormat:
    suffix: str
    max_side_pixels: int
    target_bytes: int


THUMBNAIL_FORMATS = (
    ThumbnailFormat(".small.webp", max_side_pixels=480, target_bytes=24_000),
    # A page of 20 cards must stay under 0.8 MB.
    ThumbnailFormat(".medium.webp", max_side_pixels=900, target_bytes=36_000),
)


@dataclass(frozen=True)
class ProcessedImage:
    content: bytes
    width: int
    height: int
    thumbnails_by_suffix: dict[str, bytes]


def process_image(
    stream: IO[bytes], thumbnail_formats: Sequence[ThumbnailFormat] = THUMBNAIL_FORMATS
) -> ProcessedImage:
    """Raise PAYLOAD_TOO_LARGE or INVALID_IMAGE unless `stream` holds a supported image."""
    with _decoder_lock:
        return run_in_thread(lambda: _convert_image(stream, thumbnail_formats))


def _convert_image(
    stream: IO[bytes], thumbnail_formats: Sequence[ThumbnailFormat]
) -> ProcessedImage:
    content = stream.read(MAX_IMAGE_BYTES + 1)
    if len(content) > MAX_IMAGE_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE)

    image = _decode_image(content)
    icc_profile = image.info.get("icc_profile")
    # Malformed EXIF data raises many exception types, and the pixels are usable regardless.
    with suppress(Exception):
        ImageOps.exif_transpose(image, in_place=True)
    image = _convert_to_opaque_8_bit(image)
    image = _downscale_image(image, MAX_OUTPUT_SIDE_PIXELS)
    image = _convert_to_srgb(image, icc_profile)
    image.info.clear()

    return ProcessedImage(
        content=_encode_image(image, "JPEG", quality=JPEG_QUALITY, progressive=True),
        width=image.width,
        height=image.height,
        thumbnails_by_suffix={
            thumbnail_format.suffix: _encode_thumbnail(image, thumbnail_format)
            for thumbnail_format in thumbnail_formats
        },
    )


def _decode_image(content: bytes) -> Image.Image:
    max_megapixels = MAX_INPUT_MEGAPIXELS
    try:
        image = Image.open(BytesIO(content), formats=INPUT_FORMATS)
        max_megapixels = MAX_MEGAPIXELS_BY_FORMAT.get(image.format, MAX_INPUT_MEGAPIXELS)
        _check_dimensions(image, max_megapixels)
        # Lets the JPEG decoder skip the resolution that the output does not need.
        image.draft(None, _compute_downscaled_size(image, MAX_OUTPUT_SIDE_PIXELS))
        image.load()
    except UnidentifiedImageError as error:
        raise ApiError(ErrorCode.INVALID_IMAGE, "media.unsupported_format") from error
    except Image.DecompressionBombError as error:
        raise ApiError(
            ErrorCode.INVALID_IMAGE, "media.too_many_pixels", megapixels=max_megapixels
        ) from error
    except Exception as error:
        # Each decoder raises its own exception types on malformed data.
        raise ApiError(ErrorCode.INVALID_IMAGE, "media.corrupt_file") from error
    return image


def _check_dimensions(image: Image.Image, max_megapixels: int) -> None:
    megapixels = image.width * image.height / 1_000_000
    if megapixels > max_megapixels or max(image.size) > MAX_INPUT_SIDE_PIXELS:
        raise Image.DecompressionBombError(f"size={image.size} exceeds the input limits")


def _compute_downscaled_size(image: Image.Image, max_side_pixels: float) -> tuple[int, int]:
    """Unlike `Image.thumbnail`, never round the short side of a narrow image to 0."""
    scale = min(1, max_side_pixels / max(image.size))
    return max(1, round(image.width * scale)), max(1, round(image.height * scale))


def _downscale_image(image: Image.Image, max_side_pixels: float) -> Image.Image:
    size = _compute_downscaled_size(image, max_side_pixels)
    return image.resize(size, Image.Resampling.LANCZOS, reducing_gap=2)


def _convert_to_opaque_8_bit(image: Image.Image) -> Image.Image:
    """Return an L, RGB or CMYK image in the same color space, so its ICC profile still applies."""
    if image.mode == "I;16":
        # `convert` alone clips 16-bit values to 255.
        return image.point(lambda value: value / 257).convert("L")
    if image.mode == "CMYK":
        return image

    mode = "L" if Image.getmodebase(image.mode) == "L" else "RGB"
    if not image.has_transparency_data:
        return _convert_mode(image, mode)
    foreground = _convert_mode(image, f"{mode}A")
    background = Image.new(mode, image.size, "white")
    background.paste(foreground, mask=foreground)
    return background


def _convert_mode(image: Image.Image, mode: str) -> Image.Image:
    """Unlike `Image.convert`, return an image that is already in `mode` without copying it."""
    return image if image.mode == mode else image.convert(mode)


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if icc_profile:
        # Image viewers also ignore a profile that is malformed or made for another mode.
        with suppress(ImageCms.PyCMSError):
            transform = ImageCms.buildTransform(
                BytesIO(icc_profile), ImageCms.createProfile("sRGB"), image.mode, "RGB"
            )
            return transform.apply(image)
    return image.convert("RGB")


def _encode_thumbnail(image: Image.Image, thumbnail_format: ThumbnailFormat) -> bytes:
    full_thumbnail = _downscale_image(image, thumbnail_format.max_side_pixels)
    for scale, quality in THUMBNAIL_ENCODINGS:
        thumbnail = _downscale_image(full_thumbnail, thumbnail_format.max_side_pixels * scale)
        content = _encode_image(thumbnail, "WEBP", quality=quality, method=WEBP_METHOD)
        if len(content) <= thumbnail_format.target_bytes:
            break
    return content


def _encode_image(image: Image.Image, image_format: str, **options: object) -> bytes:
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()
