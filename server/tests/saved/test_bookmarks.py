from io import BytesIO
from zipfile import ZipFile

from fairlead.saved import bookmarks
from tests.chat.factories import create_block
from tests.clients import get_refusal
from tests.jobs.factories import create_job

NOTE = "Calm on the lines"


async def list_saved_states(user):
    return [job["state"] for job in (await user.get_json("/me/saved-jobs"))["items"]]


async def list_shortlist(user):
    return [(member["name"], member["note"]) for member in (await user.get_json("/me/shortlist"))["items"]]


async def create_saved_job(user, employer):
    job = await create_job(employer)
    await user.put_json(f"/me/saved-jobs/{job['id']}")
    return job


async def create_shortlist_entry(owner, crew):
    await owner.put_json(f"/me/shortlist/{crew.id}")
    await owner.put_json(f"/me/shortlist/{crew.id}/note", {"note": NOTE})


async def test_saving_twice_keeps_one_bookmark(employer, crew):
    job = await create_saved_job(crew, employer)

    await crew.put_json(f"/me/saved-jobs/{job['id']}")

    assert await crew.get_json("/me/bookmarks") == {"jobIds": [job["id"]], "crewIds": []}


async def test_closed_job_stays_saved(employer, crew):
    job = await create_saved_job(crew, employer)

    await employer.post_json(f"/jobs/{job['id']}/close")

    assert await list_saved_states(crew) == ["closed"]


async def test_removed_job_leaves_the_list(employer, crew):
    job = await create_saved_job(crew, employer)

    await crew.delete(f"/me/saved-jobs/{job['id']}")

    assert await list_saved_states(crew) == []


async def test_draft_cannot_be_saved(employer, crew):
    draft = await create_job(employer, publish=False)

    assert get_refusal(await crew.put(f"/me/saved-jobs/{draft['id']}")) == (404, "not_found")


async def test_full_list_refuses_another_job(employer, crew, monkeypatch):
    monkeypatch.setattr(bookmarks, "MAX_BOOKMARK_COUNT", 1)
    await create_saved_job(crew, employer)
    job = await create_job(employer)

    assert get_refusal(await crew.put(f"/me/saved-jobs/{job['id']}")) == (409, "bookmark_limit")
    assert await list_saved_states(crew) == ["open"]


async def test_shortlisting_again_keeps_the_note(employer, crew):
    await create_shortlist_entry(employer, crew)

    await employer.put_json(f"/me/shortlist/{crew.id}")

    assert await list_shortlist(employer) == [("Maya Lindqvist", NOTE)]


async def test_removed_user_leaves_the_shortlist(employer, crew):
    await create_shortlist_entry(employer, crew)

    await employer.delete(f"/me/shortlist/{crew.id}")

    assert await list_shortlist(employer) == []


async def test_only_the_owner_reads_the_note(employer, crew):
    await create_shortlist_entry(employer, crew)
    path = f"/me/shortlist/{crew.id}/note"

    assert await employer.get_json(path) == {"note": NOTE}
    assert get_refusal(await crew.get(path)) == (404, "not_found")


async def test_note_is_not_in_the_export_of_its_subject(employer, crew):
    await create_shortlist_entry(employer, crew)

    response = await crew.get("/account/export")

    assert NOTE.encode() not in ZipFile(BytesIO(response.content)).read("data.json")


async def test_user_cannot_shortlist_themselves(employer):
    assert get_refusal(await employer.put(f"/me/shortlist/{employer.id}")) == (403, "self_shortlist")


async def test_block_hides_bookmarks_in_both_directions(employer, crew, runtime):
    await create_saved_job(crew, employer)
    await create_shortlist_entry(employer, crew)

    await create_block(runtime, crew, employer)

    assert (await list_saved_states(crew), await list_shortlist(employer)) == ([], [])
