from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from sprava.services.image_conversion import process_image
from tests.support.media import encode_image, generate_image_file

RED = (255, 0, 0)
BLUE = (0, 0, 255)
WHITE = (255, 255, 255)
JPEG_TOLERANCE = 6


def convert_file(content):
    return Image.open(BytesIO(process_image(BytesIO(content)).content))


def approximate_color(color):
    return pytest.approx(color, abs=JPEG_TOLERANCE)


def create_profile_with_red_and_blue_swapped():
    profile = bytearray(ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes())
    red_index, blue_index = profile.index(b"rXYZ"), profile.index(b"bXYZ")
    profile[red_index], profile[blue_index] = profile[blue_index], profile[red_index]
    return bytes(profile)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP", "GIF", "AVIF", "HEIF"])
def test_supported_format_keeps_its_color(image_format):
    image = convert_file(generate_image_file(image_format, color=RED))

    assert image.getpixel((0, 0)) == approximate_color(RED)


@pytest.mark.parametrize("image_format", ["GIF", "MPO", "PNG", "WEBP"])
def test_first_frame_of_several_is_kept(image_format):
    second_frame = Image.new("RGB", (64, 48), BLUE)
    content = generate_image_file(
        image_format, color=RED, save_all=True, append_images=[second_frame]
    )

    assert convert_file(content).getpixel((0, 0)) == approximate_color(RED)


@pytest.mark.parametrize(
    ("orientation", "expected_position"),
    [(1, (0, 0)), (2, (63, 0)), (3, (63, 47)), (4, (0, 47)), (6, (47, 0)), (8, (0, 63))],
)
def test_orientation_moves_top_left_corner(orientation, expected_position):
    image = Image.new("RGB", (64, 48), BLUE)
    image.paste(RED, (0, 0, 16, 16))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    converted_image = convert_file(encode_image(image, exif=exif))

    assert converted_image.getpixel(expected_position) == approximate_color(RED)


@pytest.mark.parametrize("metadata_option", ["comment", "xmp", "icc_profile"])
def test_metadata_is_absent_from_every_output(metadata_option):
    content = generate_image_file(**{metadata_option: b"home address"})

    image = process_image(BytesIO(content))

    assert b"home address" not in b"".join([image.content, *image.thumbnails_by_suffix.values()])


@pytest.mark.parametrize("metadata_option", ["exif", "icc_profile"])
def test_malformed_metadata_is_ignored(metadata_option):
    content = generate_image_file("PNG", color=RED, **{metadata_option: b"malformed"})

    assert convert_file(content).getpixel((0, 0)) == approximate_color(RED)


def test_icc_profile_is_converted_to_srgb():
    content = generate_image_file(color=RED, icc_profile=create_profile_with_red_and_blue_swapped())

    assert convert_file(content).getpixel((0, 0)) == approximate_color(BLUE)


def test_cmyk_is_converted_to_rgb():
    content = encode_image(Image.new("CMYK", (64, 48), (0, 255, 255, 0)))

    assert convert_file(content).getpixel((0, 0)) == approximate_color(RED)


@pytest.mark.parametrize(
    ("mode", "options"),
    [("RGBA", {}), ("LA", {}), ("P", {"transparency": 0}), ("RGB", {"transparency": (0, 0, 0)})],
)
def test_transparent_pixel_becomes_white(mode, options):
    content = encode_image(Image.new(mode, (64, 48)), "PNG", **options)

    assert convert_file(content).getpixel((0, 0)) == WHITE


def test_16_bit_gray_keeps_its_brightness():
    content = encode_image(Image.new("I;16", (64, 48), 0x8080), "PNG")

    assert convert_file(content).getpixel((0, 0)) == approximate_color((128, 128, 128))


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [
        ((1, 1), (1, 1)),
        ((640, 480), (640, 480)),
        ((3200, 800), (1600, 400)),
        ((1, 9000), (1, 1600)),
    ],
)
def test_longest_side_is_at_most_1600_pixels(size, expected_size):
    assert convert_file(generate_image_file(size=size)).size == expected_size


def test_page_of_detailed_thumbnails_is_under_800_kilobytes():
    detailed_image = Image.effect_noise((200, 150), sigma=30).resize((1600, 1200))

    image = process_image(BytesIO(encode_image(detailed_image)))

    assert 20 * len(image.thumbnails_by_suffix[".medium.webp"]) < 800_000
