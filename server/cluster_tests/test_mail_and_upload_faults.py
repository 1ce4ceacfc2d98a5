from contextlib import asynccontextmanager, contextmanager
from functools import partial

from cluster_tests.contracts import create_offer
from tests.clients import get_refusal
from tests.credentials.factories import build_upload, list_credentials, upload_credential
from tests.polling import wait_until_equal

COUNT_POSTPONED_NOTICES = """
    SELECT count(*) FROM notification
    WHERE user_id = $1 AND delivery_attempt_count > 0 AND delivery_due_at IS NOT NULL
"""


@asynccontextmanager
async def refuse_mail(smtp_server):
    smtp_server.stop_listening()
    try:
        yield
    finally:
        await smtp_server.start_listening()


@contextmanager
def detach_upload_directory(cluster_directory):
    detached_directory = (cluster_directory / "uploads").rename(cluster_directory / "detached")
    try:
        yield
    finally:
        detached_directory.rename(cluster_directory / "uploads")


async def test_code_request_answers_503_until_smtp_returns(crew, smtp_server):
    async with refuse_mail(smtp_server):
        assert get_refusal(await crew.request_code()) == (503, "delivery_failed")

    assert (await crew.request_code()).status_code == 200


async def test_racing_schedulers_send_each_postponed_notice_once(employer, crew, smtp_server, database):
    count_postponed_notices = partial(database.fetch_value, COUNT_POSTPONED_NOTICES, crew.id)
    smtp_server.messages.clear()
    async with refuse_mail(smtp_server):
        for _ in range(8):
            await create_offer(employer, crew)
        await wait_until_equal(count_postponed_notices, 8)

    await database.start_scheduler_race("notification", "delivery_due_at")

    await wait_until_equal(count_postponed_notices, 0)
    assert len(smtp_server.list_subjects(crew.email)) == 8


async def test_failed_upload_leaves_no_credential_and_can_be_repeated(crew, cluster_directory):
    with detach_upload_directory(cluster_directory):
        assert get_refusal(await crew.post("/credentials", **build_upload())) == (503, "service_unavailable")
    assert await list_credentials(crew) == []

    assert (await crew.post("/credentials", **build_upload())).status_code == 201


async def test_download_answers_503_until_upload_directory_returns(crew, cluster_directory, first_server):
    path = f"/credentials/{(await upload_credential(crew))['id']}/file"
    crew.use_server(first_server)

    with detach_upload_directory(cluster_directory):
        assert get_refusal(await crew.get(path)) == (503, "service_unavailable")

    assert (await crew.get(path)).status_code == 200
