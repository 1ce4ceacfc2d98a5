from dev.seed.context import SeedContext, read_photo
from fairlead.organizations.editing import replace_organization_photo
from fairlead.organizations.models import OrganizationKind, VesselType
from fairlead.organizations.schemas import OrganizationInput
from fairlead.organizations.service import create_organization

# (key, owner key, name, type, length in meters, flag, commercial)
VESSELS = [
    ("halcyon", "tom", "M/Y Halcyon Reach", VesselType.MOTOR_YACHT, 52, "Cayman Islands", False),
    ("tern", "freya", "S/Y Tern of Skye", VesselType.SAILING_YACHT, 31, "United Kingdom", False),
    ("vesper", "ines", "M/Y Vesper Blue", VesselType.MOTOR_YACHT, 64, "Malta", True),
    ("corvina", "hugo", "M/Y Corvina Star", VesselType.MOTOR_YACHT, 44, "Marshall Islands", False),
]
# (key, owner key, name)
COMPANIES = [("yard", "margaux", "Calanque Refit Yard"), ("agency", "dana", "Gulfstream Crew Partners")]


async def seed_organizations(context: SeedContext) -> None:
    context.set_time_ago(days=230)
    for key, owner_key, name, vessel_type, length_meters, flag, commercial in VESSELS:
        details = OrganizationInput(
            kind=OrganizationKind.VESSEL,
            name=name,
            vessel_type=vessel_type,
            length_meters=length_meters,
            flag=flag,
            commercial=commercial,
        )
        await seed_organization(context, key, owner_key, details)
    for key, owner_key, name in COMPANIES:
        await seed_organization(
            context, key, owner_key, OrganizationInput(kind=OrganizationKind.COMPANY, name=name)
        )


async def seed_organization(
    context: SeedContext, key: str, owner_key: str, details: OrganizationInput
) -> None:
    owner_id = context.users[owner_key]
    async with context.begin_unit_of_work() as uow:
        organization = await create_organization(uow, owner_id=owner_id, details=details)
        if details.kind is OrganizationKind.VESSEL:
            await replace_organization_photo(
                uow, viewer_id=owner_id, organization_id=organization.id, content=read_photo(key)
            )
    context.organizations[key] = organization.id
