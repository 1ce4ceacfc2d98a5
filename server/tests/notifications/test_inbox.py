from uuid import uuid4

from fairlead.providers.push import SocketPushService
from tests.clients import get_refusal
from tests.notifications.factories import create_notification
from tests.polling import TIMEOUT_SECONDS


async def list_notifications(user):
    return (await user.get_json("/notifications"))["items"]


async def test_inbox_lists_own_notifications_newest_first(crew, employer, runtime):
    await create_notification(runtime, crew, "First")
    await create_notification(runtime, employer, "Other")
    await create_notification(runtime, crew, "Second")

    assert [notification["title"] for notification in await list_notifications(crew)] == ["Second", "First"]


async def test_notification_is_emitted_to_its_user(crew, runtime, providers):
    await create_notification(runtime, crew)

    assert providers.realtime.list_payloads(crew.id, "notification:new") == await list_notifications(crew)


async def test_repeated_idempotency_key_notifies_once(crew, runtime, providers):
    for _ in range(2):
        await create_notification(runtime, crew, idempotency_key="expiry:1")

    assert (len(await list_notifications(crew)), len(providers.push.notices)) == (1, 1)


async def test_marking_one_read_leaves_others_unread(crew, runtime):
    await create_notification(runtime, crew)
    await create_notification(runtime, crew)
    latest, _ = await list_notifications(crew)

    assert await crew.post_json(f"/notifications/{latest['id']}/read") == {"messages": 0, "notifications": 1}


async def test_marking_all_read_affects_no_other_user(crew, employer, runtime):
    await create_notification(runtime, crew)
    await create_notification(runtime, employer)

    assert (await crew.post_json("/notifications/read"))["notifications"] == 0
    assert (await employer.get_json("/me/unread-counts"))["notifications"] == 1


async def test_marking_subject_read_leaves_other_subjects_unread(crew, runtime):
    contract_id = uuid4()
    for subject_id in (contract_id, contract_id, uuid4()):
        await create_notification(runtime, crew, subject_id=subject_id)

    assert (await crew.post_json(f"/notifications/read?subjectId={contract_id}"))["notifications"] == 1


async def test_other_user_cannot_mark_notification_read(crew, employer, runtime):
    await create_notification(runtime, crew)
    [notification] = await list_notifications(crew)

    assert get_refusal(await employer.post(f"/notifications/{notification['id']}/read")) == (404, "not_found")


async def test_socket_push_service_delivers_to_connected_device(crew, connect_socket, providers):
    socket_client = await connect_socket(crew.token)

    await SocketPushService(providers.realtime).send(crew.id, "New offer", "€900", {"subject": "contract"})

    assert await socket_client.receive(timeout=TIMEOUT_SECONDS) == [
        "push:notice",
        {"title": "New offer", "body": "€900", "data": {"subject": "contract"}},
    ]
