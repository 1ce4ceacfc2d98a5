from dev.seed.context import SeedContext
from dev.seed.specimens import draw_specimen
from dev.seed.users import USERS
from fairlead.core.unit_of_work import UnitOfWork
from fairlead.credentials.decisions import approve_credential, reject_credential
from fairlead.credentials.schemas import (
    CredentialApproval,
    CredentialInput,
    CredentialRejection,
    OwnCredential,
)
from fairlead.credentials.service import upload_credential
from fairlead.credentials.tasks import NIGHTLY_TASKS

NAMES = {key: name for key, name, *_ in USERS}
PDF_TYPES = {"eng1", "food_safety_2", "food_safety_3", "aec_1", "powerboat_2"}

# User key -> credential type -> days from today to its expiry. A negative number has expired since.
APPROVED: dict[str, dict[str, int | None]] = {
    "maya": {"stcw": 790, "passport": 2060, "eng1": 21},
    "tom": {"passport": 1500, "master_3000": 900, "stcw": 640},
    "sipho": {
        "passport": 2400,
        "stcw": 1100,
        "eng1": 420,
        "vhf": None,
        "powerboat_2": None,
        "yachtmaster_offshore": 980,
        "us_b1_b2": 1900,
    },
    "ines": {"national_id": 1300, "stcw": 500},
    "hugo": {"passport": 1100, "master_500": 700},
    "freya": {"seamans_book": 2200, "yachtmaster_ocean": 1200},
    "margaux": {"national_id": 2600},
    "luca": {"passport": 1750, "stcw": 880, "eng1": 300, "food_safety_3": 610},
    "jonas": {"stcw": 1400, "eng1": 380},
    "noor": {"passport": 2900, "stcw": 1050, "eng1": -6},
    "callum": {"passport": 800, "stcw": 450, "eng1": 200, "y3": 1000},
    "teo": {"national_id": 1650, "stcw": 720, "eng1": 3, "tender": None, "vhf": None},
    "amara": {"passport": 2150, "stcw": 930, "yachtmaster_offshore": 1250},
    "marta": {"national_id": 1980, "stcw": 560, "ships_cook": None},
    "kiri": {"stcw": 840, "divemaster": -15},
}
# (user key, type, days to expiry, hours since submission)
PENDING = [
    ("jonas", "passport", 2700, 52),
    ("noor", "eng1", 724, 47),
    ("ben", "stcw", 1790, 41),
    ("elodie", "national_id", 2300, 30),
    ("maya", "powerboat_2", None, 26),
    ("sean", "aec_1", None, 22),
    ("kiri", "passport", 1430, 19),
    ("amara", "eng1", 700, 9),
    ("wes", "uscg_oupv", 1310, 7),
    ("noor", "food_safety_2", 1060, 5),
    ("sean", "seamans_book", 3100, 3),
    ("luca", "us_b1_b2", 3400, 1),
]
# (user key, type, days to expiry, verifier's note)
REJECTED = [
    ("maya", "vhf", None, "The certificate number is cut off. Please show all four corners."),
    ("ben", "passport", 2500, "Glare hides the expiry date. Please retake the photo without flash."),
]


async def upload_specimen(
    context: SeedContext, uow: UnitOfWork, user_key: str, credential_type: str, expiry_day: int | None
) -> OwnCredential:
    expiry = None if expiry_day is None else context.get_date(expiry_day)
    content = draw_specimen(
        credential_type=credential_type,
        holder_name=NAMES[user_key],
        issued=context.get_date(-260),
        expiry=expiry,
        as_pdf=credential_type in PDF_TYPES,
    )
    details = CredentialInput(type=credential_type, expiry=expiry)
    return await upload_credential(uow, user_id=context.users[user_key], details=details, content=content)


async def seed_credentials(context: SeedContext) -> None:
    staff_id = context.users["rosa"]
    context.set_time_ago(days=230)
    async with context.begin_unit_of_work() as uow:
        for user_key, expiry_days in APPROVED.items():
            for credential_type, expiry_day in expiry_days.items():
                credential = await upload_specimen(context, uow, user_key, credential_type, expiry_day)
                approval = CredentialApproval(version=1, type=credential.type, expiry=credential.expiry)
                await approve_credential(
                    uow, staff_id=staff_id, credential_id=credential.id, approval=approval
                )

    context.set_time_ago(days=2)
    async with context.begin_unit_of_work() as uow:
        for user_key, credential_type, expiry_day, note in REJECTED:
            credential = await upload_specimen(context, uow, user_key, credential_type, expiry_day)
            rejection = CredentialRejection(version=1, note=note)
            await reject_credential(uow, staff_id=staff_id, credential_id=credential.id, rejection=rejection)
    for task in NIGHTLY_TASKS:
        await task(context.environment.runtime)

    for user_key, credential_type, expiry_day, hours_ago in PENDING:
        context.set_time_ago(hours=hours_ago)
        async with context.begin_unit_of_work() as uow:
            await upload_specimen(context, uow, user_key, credential_type, expiry_day)
