from dev.seed.context import SeedContext
from fairlead.auth.models import Mode
from fairlead.auth.schemas import Channel
from fairlead.auth.service import create_staff, get_or_create_user
from fairlead.catalog.entries import PORTS
from fairlead.catalog.schemas import LocationInput
from fairlead.profiles.schemas import OnboardingRequest
from fairlead.profiles.service import complete_onboarding

# (key, name, role, home port, mode). Each user signs in as <key>@example.com.
USERS = [
    ("maya", "Maya Lindqvist", "deckhand", "antibes", Mode.CREW),
    ("tom", "Capt. Tom Averill", "captain", "antibes", Mode.EMPLOYER),
    ("sipho", "Sipho Maseko", "bosun", "antibes", Mode.CREW),
    ("ines", "Inés Carbonell", "chief_steward", "golfe_juan", Mode.EMPLOYER),
    ("hugo", "Hugo Marchetti", "captain", "monaco", Mode.EMPLOYER),
    ("freya", "Freya Dunmore", "chief_officer", "golfe_juan", Mode.EMPLOYER),
    ("margaux", "Margaux Delorme", "boat_manager", "la_ciotat", Mode.EMPLOYER),
    ("dana", "Dana Whitfield", "crew_agency", "fort_lauderdale", Mode.EMPLOYER),
    ("luca", "Luca Ferrante", "chef", "cannes", Mode.CREW),
    ("jonas", "Jonas Ekdahl", "deckhand", "antibes", Mode.CREW),
    ("noor", "Noor Haddane", "steward", "antibes", Mode.CREW),
    ("callum", "Callum Reith", "engineer", "monaco", Mode.CREW),
    ("teo", "Teo Brankovic", "tender_driver", "cannes", Mode.CREW),
    ("amara", "Amara Okoye", "delivery_crew", "golfe_juan", Mode.CREW),
    ("ben", "Ben Tolhurst", "dayworker", "antibes", Mode.CREW),
    ("elodie", "Élodie Garnier", "shipyard_worker", "la_ciotat", Mode.CREW),
    ("marta", "Marta Ribas", "sous_chef", "palma", Mode.CREW),
    ("sean", "Seán O’Driscoll", "mechanic", "palma", Mode.CREW),
    ("kiri", "Kiri Tamatea", "dive_master", "palma", Mode.CREW),
    ("wes", "Wes Calloway", "deckhand", "fort_lauderdale", Mode.CREW),
    ("victor", "Victor Sallow", "crew_agency", "dubai", Mode.EMPLOYER),
]
REFERRER_KEYS = {"jonas": "maya", "noor": "maya", "ben": "sipho"}


async def seed_users(context: SeedContext) -> None:
    context.set_time_ago(days=360)
    async with context.begin_unit_of_work() as uow:
        context.users["rosa"] = (await create_staff(uow, "rosa@example.com", "Rosa Whitlock")).id

    referral_codes: dict[str | None, str | None] = {}
    for index, (key, name, role, port_code, mode) in enumerate(USERS):
        context.set_time_ago(days=350 - 5 * index)
        request = OnboardingRequest(
            name=name,
            role=role,
            home_port=LocationInput(port_code=port_code),
            mode=mode,
            referral_code=referral_codes.get(REFERRER_KEYS.get(key)),
            time_zone=PORTS[port_code].time_zone,
            accepted_terms=True,
        )
        async with context.begin_unit_of_work() as uow:
            user = await get_or_create_user(uow, Channel.EMAIL, f"{key}@example.com")
            await complete_onboarding(uow, user_id=user.id, request=request)
        context.users[key] = user.id
        referral_codes[key] = user.referral_code
