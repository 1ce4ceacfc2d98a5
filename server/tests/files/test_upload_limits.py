import asyncio
import errno
import threading

import pytest

from tests.clients import ApiClient, get_refusal
from tests.credentials.factories import build_document
from tests.polling import TIMEOUT_SECONDS


def upload_photo(client, content=None):
    return client.put("/me/photo", files={"file": ("photo.png", content or build_document())})


@pytest.mark.parametrize("token", [None, "invalid"])
@pytest.mark.parametrize(
    "content_type", ["Multipart/Form-Data; boundary=x", "application/x-www-form-urlencoded"]
)
async def test_unauthenticated_upload_is_refused_before_its_body_is_read(app, token, content_type):
    sent_chunks = []

    async def generate_body():
        sent_chunks.append(b"--x--")
        yield sent_chunks[-1]

    response = await ApiClient(app, token=token).put(
        "/me/photo", content=generate_body(), headers={"Content-Type": content_type}
    )

    assert (get_refusal(response), sent_chunks) == ((401, "invalid_token"), [])


async def test_empty_body_with_form_content_type_needs_no_token(anonymous_client):
    headers = {"Content-Type": "application/x-www-form-urlencoded", "Content-Length": "0"}

    assert (await anonymous_client.get("/config", headers=headers)).status_code == 200


async def test_one_upload_is_decoded_at_a_time_and_the_ninth_is_refused(crew, monkeypatch):
    decoding_thread_ids = set()
    may_finish = threading.Event()

    def encode_after_signal(content, **options):
        decoding_thread_ids.add(threading.get_ident())
        may_finish.wait(timeout=TIMEOUT_SECONDS)
        return content

    monkeypatch.setattr("fairlead.files.service.encode_image", encode_after_signal)
    uploads = [asyncio.create_task(upload_photo(crew)) for _ in range(9)]

    await asyncio.wait(uploads, return_when=asyncio.FIRST_COMPLETED)
    may_finish.set()

    status_codes = sorted(response.status_code for response in await asyncio.gather(*uploads))
    assert (status_codes, len(decoding_thread_ids)) == ([200] * 8 + [503], 1)


async def test_full_temporary_directory_answers_503(crew, monkeypatch):
    def raise_disk_full(file):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr("tempfile.SpooledTemporaryFile.rollover", raise_disk_full)

    assert get_refusal(await upload_photo(crew, bytes(2_000_000))) == (503, "service_unavailable")
