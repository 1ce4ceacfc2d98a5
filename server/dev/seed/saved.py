from dev.seed.context import SeedContext
from fairlead.jobs.models import JobType
from fairlead.saved.alerts import create_alert
from fairlead.saved.bookmarks import add_to_shortlist, save_job, set_shortlist_note
from fairlead.search.schemas import JobFilters

ALERT_FILTERS = [
    JobFilters(q="delivery"),
    JobFilters(roles=["bosun", "lead_deckhand"], types=[JobType.FULL_TIME], port_code="palma", radius_km=50),
    JobFilters(roles=["deckhand", "tender_driver"], licenses=["stcw"], radius_km=100),
]
SAVED_JOB_KEYS = ["closed_polish", "atlantic_crossing", "watersports", "delivery_palma"]
SHORTLIST_NOTES = {
    "noor": "",
    "luca": "Guests still talk about his gluten-free menu. First call for relief.",
    "sipho": "Calm on the lines. Wants a permanent bosun role from spring.",
}


async def seed_saved(context: SeedContext) -> None:
    crew_id, employer_id = context.users["maya"], context.users["tom"]
    for index, job_key in enumerate(SAVED_JOB_KEYS):
        context.set_time_ago(hours=len(SAVED_JOB_KEYS) - index)
        async with context.begin_unit_of_work() as uow:
            await save_job(uow, user_id=crew_id, job_id=context.jobs[job_key])

    async with context.begin_unit_of_work() as uow:
        for filters in ALERT_FILTERS:
            await create_alert(uow, user_id=crew_id, filters=filters)
        for crew_key, note in SHORTLIST_NOTES.items():
            await add_to_shortlist(uow, owner_id=employer_id, crew_id=context.users[crew_key])
            await set_shortlist_note(uow, owner_id=employer_id, crew_id=context.users[crew_key], note=note)
