import pytest

from tests.sites.clients import create_site


@pytest.fixture
async def site(employer):
    return await create_site(employer)


@pytest.fixture
async def visitor(site):
    return await site.create_visitor(company="Venturi Marine")


@pytest.fixture
async def operator(site, employer, create_user):
    client = await create_user("Sipho Maseko")
    await employer.put_json(f"{site.path}/operators/{client.id}")
    return client


@pytest.fixture
async def vessel(employer):
    return await employer.post_json("/organizations", {"kind": "vessel", "name": "M/Y Halcyon Reach"})
