from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageOps

from tarazu.common.errors import ErrorCode, ServiceError
from tarazu.orders.images import process_photo
from tarazu.orders.tests.helpers import create_jpeg, encode_image

HEIC_HEADER = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic" + bytes(200)
NOISE_JPEG = encode_image(Image.effect_noise((200, 200), 60))


def decode_result(content):
    return Image.open(BytesIO(process_photo(BytesIO(content)).content))


def create_camera_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Phone"
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (12.0, 58.0, 40.0)}
    return exif


def assert_refused(content):
    with pytest.raises(ServiceError) as error:
        process_photo(BytesIO(content))
    assert error.value.code == ErrorCode.PHOTO_INVALID


def test_camera_photo_is_stored_upright_at_1600_pixels():
    image = Image.new("RGB", (4000, 3000), "black")
    image.paste("white", (0, 0, 2000, 1500))

    result = decode_result(encode_image(image, exif=create_camera_exif()))

    assert result.size == (1200, 1600)
    assert result.getpixel((1100, 100)) == (255, 255, 255)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_orientation_is_applied_in_every_format(image_format):
    content = encode_image(Image.new("RGB", (40, 30)), image_format, exif=create_camera_exif())

    assert decode_result(content).size == (30, 40)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_every_orientation_is_applied_as_pillow_does(orientation):
    image = Image.new("RGB", (64, 32), "black")
    image.paste("white", (0, 0, 16, 16))
    image.getexif()[ExifTags.Base.Orientation] = orientation
    content = encode_image(image, "PNG", exif=image.getexif())

    expected_image = ImageOps.exif_transpose(Image.open(BytesIO(content)))

    assert decode_result(content).tobytes() == expected_image.tobytes()


def test_metadata_is_removed_from_photo_and_thumbnail():
    content = encode_image(
        Image.new("RGB", (40, 30)),
        exif=create_camera_exif(),
        comment="Home",
        xmp=b"<x>Home</x>",
        icc_profile=b"Home",
    )

    processed = process_photo(BytesIO(content))

    for output in (processed.content, processed.thumbnail_content):
        assert [segment for segment, _ in Image.open(BytesIO(output)).applist] == ["APP0"]


def test_small_photo_is_not_enlarged():
    assert decode_result(create_jpeg((640, 480))).size == (640, 480)


def test_thumbnail_is_320_pixels_on_its_long_side():
    processed = process_photo(BytesIO(create_jpeg((1200, 1600))))

    assert Image.open(BytesIO(processed.thumbnail_content)).size == (240, 320)


def test_multi_picture_jpeg_is_accepted():
    image = Image.new("RGB", (40, 30))
    content = encode_image(image, "MPO", save_all=True, append_images=[image])

    assert decode_result(content).format == "JPEG"


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "L"), ("JPEG", "CMYK"), ("PNG", "1"), ("PNG", "P"), ("PNG", "LA"), ("WEBP", "RGBA")],
)
def test_every_color_mode_becomes_rgb(image_format, mode):
    content = encode_image(Image.new(mode, (2000, 30)), image_format)

    assert decode_result(content).mode == "RGB"


def test_transparent_pixels_become_white():
    content = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert decode_result(content).getpixel((4, 4)) == (255, 255, 255)


def test_16_bit_gray_keeps_its_brightness():
    content = encode_image(Image.new("I;16", (8, 8), 128 * 256), "PNG")

    assert decode_result(content).getpixel((4, 4)) == (128, 128, 128)


def test_photo_of_exactly_20_megapixels_is_accepted():
    assert decode_result(encode_image(Image.new("L", (5000, 4000)))).size == (1600, 1280)


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@pytest.mark.parametrize("size", [(5001, 4000), (13_000, 13_000), (1, 20_001)])
def test_oversized_image_is_refused(size):
    assert_refused(encode_image(Image.new("1", size), "PNG"))


def test_progressive_jpeg_is_accepted():
    content = encode_image(Image.new("RGB", (40, 30)), progressive=True)

    assert decode_result(content).size == (40, 30)


def test_progressive_jpeg_with_too_many_scans_is_refused():
    content = encode_image(Image.new("RGB", (40, 30)), progressive=True)
    last_scan = content[content.rindex(b"\xff\xda") : -2]

    assert_refused(content[:-2] + last_scan * 100 + content[-2:])


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(HEIC_HEADER, id="heic"),
        pytest.param(NOISE_JPEG[: len(NOISE_JPEG) // 2], id="truncated"),
        pytest.param(encode_image(Image.new("P", (8, 8)), "GIF"), id="gif"),
        pytest.param(b"<svg xmlns='http://www.w3.org/2000/svg'/>", id="svg"),
    ],
)
def test_unusable_file_is_refused(content):
    assert_refused(content)


@pytest.mark.filterwarnings("ignore::UserWarning")
@given(
    image_format=st.sampled_from(["JPEG", "PNG", "WEBP"]),
    replacements=st.dictionaries(st.integers(0, 199), st.integers(0, 255), min_size=1, max_size=4),
)
def test_damaged_file_is_either_decoded_or_refused(image_format, replacements):
    image = Image.linear_gradient("L").resize((40, 30))
    content = bytearray(encode_image(image, image_format, exif=create_camera_exif()))
    for index, value in replacements.items():
        content[index] = value

    try:
        outcome = decode_result(bytes(content)).format
    except ServiceError as error:
        outcome = error.code

    assert outcome in {"JPEG", ErrorCode.PHOTO_INVALID}
