RULES = ["Shoes off at the passerelle.", "No hot work without a permit."]


def build_site_body(**overrides):
    return {
        "name": "M/Y Halcyon Reach",
        "timeZone": "Europe/Paris",
        "rules": RULES,
        "roles": ["Contractor", "Guest", "Crew"],
        **overrides,
    }


class SiteClient:
    """The requests of one user to one site."""

    def __init__(self, client, site_id):
        self.client = client
        self.id = site_id
        self.path = f"/sites/{site_id}"

    async def list_items(self, collection, **parameters):
        return (await self.client.get_json(f"{self.path}/{collection}", **parameters))["items"]

    async def search_visitor_names(self, **filters):
        return [visitor["name"] for visitor in await self.list_items("visitors", **filters)]

    async def create_visitor(self, name="Paolo Venturi", **fields):
        return await self.client.post_json(f"{self.path}/visitors", {"name": name, **fields})

    async def request_check_in(self, visitor, **overrides):
        body = {"visitorId": visitor["id"], "role": "Contractor", "rulesAcknowledged": True, **overrides}
        return await self.client.post(f"{self.path}/check-ins", json=body)

    async def check_in_visitor(self, visitor, **overrides):
        return (await self.request_check_in(visitor, **overrides)).raise_for_status().json()

    async def check_out_visitor(self, check_in):
        return await self.client.post_json(f"{self.path}/check-ins/{check_in['id']}/check-out")


async def create_site(owner, **overrides):
    site = await owner.post_json("/sites", build_site_body(**overrides))
    return SiteClient(owner, site["id"])
