from io import BytesIO

import pytest
from PIL import ExifTags, Image

EXIF_ROTATED_90_DEGREES = 6


def encode_image(image_format="JPEG", size=(40, 20), mode="RGB", color=0, **save_options):
    buffer = BytesIO()
    Image.new(mode, size, color).save(buffer, image_format, **save_options)
    return buffer.getvalue()


@pytest.fixture
def photo_url(vehicle):
    return f"/vehicles/{vehicle.id}/photo"


@pytest.fixture
def upload_photo(admin_client, photo_url):
    return lambda content: admin_client.put(photo_url, files={"photo": ("photo.jpg", content)})


@pytest.fixture
def download_photo(admin_client, photo_url):
    async def download_image():
        response = await admin_client.get(photo_url)
        return Image.open(BytesIO(response.raise_for_status().content))

    return download_image


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("PNG", "P"), ("PNG", "RGBA"), ("WEBP", "RGB")],
)
async def test_upload_is_served_as_jpeg(upload_photo, download_photo, image_format, mode):
    await upload_photo(encode_image(image_format, mode=mode))

    photo = await download_photo()
    assert (photo.format, photo.size) == ("JPEG", (40, 20))


async def test_large_photo_is_scaled_down(upload_photo, download_photo):
    await upload_photo(encode_image(size=(4000, 3000)))

    assert (await download_photo()).size == (1280, 960)


async def test_transparent_pixels_become_white(upload_photo, download_photo):
    await upload_photo(encode_image("PNG", mode="RGBA", color=(0, 0, 0, 0)))

    assert (await download_photo()).getpixel((0, 0)) == (255, 255, 255)


async def test_exif_data_is_removed(upload_photo, download_photo):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (41.0, 52.0, 48.0)}

    await upload_photo(encode_image(exif=exif))

    assert dict((await download_photo()).getexif()) == {}


async def test_exif_orientation_is_applied(upload_photo, download_photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = EXIF_ROTATED_90_DEGREES

    await upload_photo(encode_image(size=(40, 20), exif=exif))

    assert (await download_photo()).size == (20, 40)


async def test_photo_with_a_malformed_exif_tag_is_accepted(upload_photo, download_photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = EXIF_ROTATED_90_DEGREES
    exif[ExifTags.Base.Make] = "text"
    # Renaming the tag gives XResolution, which must be a number, a text value.
    malformed_exif = exif.tobytes().replace(
        ExifTags.Base.Make.to_bytes(2), ExifTags.Base.XResolution.to_bytes(2)
    )

    await upload_photo(encode_image(size=(40, 20), exif=malformed_exif))

    assert (await download_photo()).size == (20, 40)


@pytest.mark.parametrize(
    ("content", "expected_status", "expected_code"),
    [
        pytest.param(b"", 422, "photo_invalid", id="empty"),
        pytest.param(b"%PDF-1.7", 422, "photo_invalid", id="not an image"),
        pytest.param(encode_image(size=(800, 600))[:2000], 422, "photo_invalid", id="truncated"),
        pytest.param(bytes(11_000_000), 413, "photo_too_large", id="11 MB"),
        pytest.param(
            encode_image("PNG", (10_000, 5_001), "1"), 413, "photo_too_large", id="over 50 MP"
        ),
    ],
)
async def test_rejected_upload_keeps_the_previous_photo(
    upload_photo, download_photo, content, expected_status, expected_code
):
    await upload_photo(encode_image(size=(30, 10)))

    response = await upload_photo(content)

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert (await download_photo()).size == (30, 10)


async def test_photo_url_changes_with_each_upload(vehicle, admin_client, upload_photo):
    await upload_photo(encode_image())
    first_url = (await admin_client.get(f"/vehicles/{vehicle.id}")).json()["photoUrl"]

    await upload_photo(encode_image())

    assert (await admin_client.get(f"/vehicles/{vehicle.id}")).json()["photoUrl"] != first_url


async def test_driver_downloads_the_photo_from_its_listed_url(driver_client, upload_photo):
    await upload_photo(encode_image())
    [summary] = (await driver_client.get("/vehicles")).json()["items"]

    response = await driver_client.get(summary["photoUrl"])

    assert response.headers["Content-Type"] == "image/jpeg"


async def test_user_who_cannot_see_the_vehicle_gets_no_photo(
    family_client, photo_url, upload_photo
):
    await upload_photo(encode_image())

    assert (await family_client.get(photo_url)).status_code == 404


async def test_replacing_a_photo_deletes_the_previous_file(settings, upload_photo):
    await upload_photo(encode_image())

    await upload_photo(encode_image())

    assert len(list(settings.media_directory.iterdir())) == 1


async def test_deleted_photo_is_not_found(admin_client, photo_url, upload_photo):
    await upload_photo(encode_image())

    await admin_client.delete(photo_url)

    assert (await admin_client.get(photo_url)).status_code == 404


@pytest.mark.parametrize("path_suffix", ["", "/photo"])
async def test_deleting_the_vehicle_or_its_photo_deletes_the_file(
    settings, vehicle, admin_client, upload_photo, path_suffix
):
    await upload_photo(encode_image())

    await admin_client.delete(f"/vehicles/{vehicle.id}{path_suffix}")

    assert list(settings.media_directory.iterdir()) == []
