import pytest

MEGABYTE = 1024 * 1024
MULTIPART_PREAMBLE = (
    b'--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n'
)

pytestmark = pytest.mark.parametrize(
    ("route", "content_type", "limit_megabytes"),
    [
        ("POST /auth/login", "application/json", 1),
        ("POST /gateway/positions", "application/json", 5),
        ("PUT /vehicles/{vehicle_id}/photo", "multipart/form-data; boundary=x", 10),
    ],
)


class CountingStream:
    """A 100 MB body that counts how much of it the server reads."""

    read_megabytes = 0

    async def __aiter__(self):
        yield MULTIPART_PREAMBLE
        for _ in range(100):
            self.read_megabytes += 1
            yield b" " * MEGABYTE


async def test_oversized_body_gets_an_error_that_names_the_limit(
    send_request, admin_client, route, content_type, limit_megabytes
):
    response = await send_request(
        admin_client, route, content=CountingStream(), headers={"Content-Type": content_type}
    )

    assert response.status_code == 413
    assert f"{limit_megabytes} MB" in response.json()["message"]


async def test_chunked_body_is_read_only_up_to_the_limit(
    send_request, admin_client, route, content_type, limit_megabytes
):
    stream = CountingStream()

    await send_request(admin_client, route, content=stream, headers={"Content-Type": content_type})

    assert stream.read_megabytes == limit_megabytes


async def test_body_with_an_oversized_content_length_is_not_read(
    send_request, admin_client, route, content_type, limit_megabytes
):
    stream = CountingStream()
    headers = {"Content-Type": content_type, "Content-Length": str(limit_megabytes * MEGABYTE + 1)}

    response = await send_request(admin_client, route, content=stream, headers=headers)

    assert (response.status_code, stream.read_megabytes) == (413, 0)
