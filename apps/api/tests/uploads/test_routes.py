from io import BytesIO
from urllib.parse import urlsplit
from uuid import uuid4

import pytest
from PIL import ExifTags, Image, ImageCms

ROTATE_90_CLOCKWISE = 6


def encode_image(image_format="JPEG", mode="RGB", size=(40, 20), color=0, **options):
    buffer = BytesIO()
    Image.new(mode, size, color).save(buffer, image_format, **options)
    return buffer.getvalue()


def upload_file(client, content):
    return client.post("/uploads", data={"file": (BytesIO(content), "photo.jpg")})


@pytest.fixture
def upload_and_fetch(client, editor_client):
    """Return a function that uploads as an editor and fetches the result as a visitor."""

    def fetch(content):
        url = upload_file(editor_client, content).json["url"]
        return client.get(urlsplit(url).path, buffered=True)

    return fetch


def test_returns_url_under_public_url(editor_client):
    response = upload_file(editor_client, encode_image())

    assert response.status_code == 201
    assert response.json["url"].startswith("https://tidings.example/uploads/")


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "LA"), ("WEBP", "RGB"), ("GIF", "P")],
)
def test_reencodes_as_webp(upload_and_fetch, image_format, mode):
    response = upload_and_fetch(encode_image(image_format, mode))

    assert Image.open(BytesIO(response.data)).format == "WEBP"


def test_serves_image_as_immutable(upload_and_fetch):
    response = upload_and_fetch(encode_image())

    assert response.headers["Cache-Control"] == "public, max-age=31536000, immutable"


def test_resizes_to_1600_pixels(upload_and_fetch):
    response = upload_and_fetch(encode_image(size=(4000, 3000)))

    assert Image.open(BytesIO(response.data)).size == (1600, 1200)


def test_applies_exif_orientation(upload_and_fetch):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE

    response = upload_and_fetch(encode_image(size=(40, 20), exif=exif))

    assert Image.open(BytesIO(response.data)).size == (20, 40)


def test_removes_metadata(upload_and_fetch):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "private"
    profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    content = encode_image(exif=exif, comment="private", xmp=b"private", icc_profile=profile)

    response = upload_and_fetch(content)

    assert b"private" not in response.data
    assert "icc_profile" not in Image.open(BytesIO(response.data)).info


def test_preserves_transparency(upload_and_fetch):
    response = upload_and_fetch(encode_image("PNG", "RGBA"))

    assert Image.open(BytesIO(response.data)).getchannel("A").getextrema() == (0, 0)


def test_scales_16_bit_grayscale(upload_and_fetch):
    response = upload_and_fetch(encode_image("PNG", "I;16", color=0x8000))

    assert Image.open(BytesIO(response.data)).getpixel((0, 0)) == (128, 128, 128)


def test_accepts_file_above_the_json_body_limit(editor_client):
    content = encode_image("PNG", size=(1000, 1000), compress_level=0)

    assert upload_file(editor_client, content).status_code == 201


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image("TIFF"), encode_image(size=(800, 800))[:2000]],
    ids=["empty", "svg", "tiff", "truncated"],
)
def test_returns_422_for_unreadable_file(editor_client, content):
    response = upload_file(editor_client, content)

    assert response.status_code == 422
    assert response.json["message"].startswith("This file can’t be read as a picture.")


def test_returns_422_without_file(editor_client):
    assert editor_client.post("/uploads").status_code == 422


@pytest.mark.parametrize("size", [(8001, 8000), (14_000, 14_000)])
def test_returns_422_above_pixel_limit(editor_client, size):
    response = upload_file(editor_client, encode_image("PNG", "1", size))

    assert response.status_code == 422
    assert response.json["message"].endswith("Choose one of up to 64 megapixels.")


def test_returns_413_above_byte_limit(editor_client):
    response = upload_file(editor_client, bytes(21 * 1024 * 1024))

    assert response.status_code == 413
    assert response.json == {"message": "This picture is too large. Choose one of up to 20 MB."}


def test_returns_404_for_unknown_image(client):
    assert client.get(f"/uploads/{uuid4()}.webp").status_code == 404
