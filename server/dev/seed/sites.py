from uuid import UUID

from dev.seed.context import SeedContext
from fairlead.sites.check_ins import check_in_visitor, check_out_visitor
from fairlead.sites.models import Site
from fairlead.sites.operators import add_operator
from fairlead.sites.schemas import CheckInRequest, SiteInput, VisitorDocumentInput, VisitorInput
from fairlead.sites.service import create_site, get_operated_site
from fairlead.sites.visitors import create_visitor

ROLES = ["Contractor", "Supplier", "Surveyor", "Guest", "Crew"]
RULES = [
    "Shoes off or covers on at the passerelle.",
    "No hot work without a signed permit.",
    "Wear a harness aloft or over the side.",
    "No photos of guests or the interior.",
    "On an alarm, muster on the quay.",
]
# (name, company, service, role, days until each document expires, hours on site or None)
VISITORS: list[tuple[str, str, str, str, dict[str, int], float | None]] = [
    ("Élodie Garnier", "Azur Teak Works", "Deck repair", "Contractor", {"ID": 900, "Insurance": 200}, None),
    ("Marek Sobol", "Bluewater Hull Care", "Diving", "Contractor", {"ID": 1200, "Insurance": -10}, None),
    ("Paolo Venturi", "Venturi Marine", "Electronics", "Contractor", {"ID": 700, "Work permit": 45}, 1.6),
    ("Anaïs Roche", "Cap Provisions", "Provisioning", "Supplier", {"ID": 1500}, 0.4),
    ("Henrik Aalto", "Meridian Survey", "Class survey", "Surveyor", {"ID": 400, "Insurance": 310}, 2.2),
    ("Yusuf Demir", "Venturi Marine", "Electronics", "Contractor", {"ID": 820, "Insurance": 150}, 1.5),
    ("Nadia Belkacem", "Quayside Security", "Night watch", "Contractor", {"ID": 640}, 25),
    ("Giulia Neri", "Fleurs du Port", "Flowers", "Supplier", {}, None),
    ("Oskar Brandt", "Mistral Rigging", "Rigging", "Contractor", {"Insurance": 90, "Work permit": 20}, None),
    ("Rémi Castel", "Azur Teak Works", "Deck repair", "Contractor", {"ID": 1100, "Insurance": 200}, 0.9),
    ("Isobel Crane", "", "", "Guest", {"ID": 2000}, 0.2),
    ("Tiago Furtado", "Riviera Bunkering", "Fuel", "Supplier", {"ID": 300, "Work permit": -3}, None),
]


async def seed_sites(context: SeedContext) -> None:
    context.set_time_ago(days=30)
    owner_id = context.users["tom"]
    site_input = SiteInput(
        name="M/Y Halcyon Reach",
        time_zone="Europe/Paris",
        rules=RULES,
        roles=ROLES,
        organization_id=context.organizations["halcyon"],
    )
    async with context.begin_unit_of_work() as uow:
        site_id = (await create_site(uow, owner_id=owner_id, details=site_input)).id
        site = await get_operated_site(uow, user_id=owner_id, site_id=site_id)
        await add_operator(uow, site, viewer_id=owner_id, user_id=context.users["sipho"])

    for index, (name, company, service, role, documents, hours_on_site) in enumerate(VISITORS):
        details = VisitorInput(
            name=name,
            company=company,
            service=service,
            phone=f"+336399810{index:02}",
            documents=[
                VisitorDocumentInput(type=document_type, expiry=context.get_date(day_count))
                for document_type, day_count in documents.items()
            ],
        )
        context.set_time_ago(days=30)
        async with context.begin_unit_of_work() as uow:
            visitor = await create_visitor(uow, site, details=details)
        await seed_visit(
            context,
            site,
            visitor.id,
            role,
            hours_ago=24 * (1 + index // 2) - 0.35 * index,
            duration_hours=2.3 + index % 3,
        )
        if hours_on_site:
            await seed_visit(context, site, visitor.id, role, hours_ago=hours_on_site)


async def seed_visit(
    context: SeedContext,
    site: Site,
    visitor_id: UUID,
    role: str,
    *,
    hours_ago: float,
    duration_hours: float | None = None,
) -> None:
    context.set_time_ago(hours=hours_ago)
    async with context.begin_unit_of_work() as uow:
        request = CheckInRequest(visitor_id=visitor_id, role=role, rules_acknowledged=True)
        check_in = await check_in_visitor(uow, site, request=request)
    if duration_hours:
        context.set_time_ago(hours=hours_ago - duration_hours)
        async with context.begin_unit_of_work() as uow:
            await check_out_visitor(uow, site, check_in_id=check_in.id)
