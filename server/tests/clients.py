from itertools import count

from httpx import ASGITransport, AsyncClient

from fairlead.auth.schemas import Channel
from fairlead.auth.service import get_or_create_user
from fairlead.auth.sessions import create_session
from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.profiles.models import Profile

user_numbers = count(1)


class JsonClient(AsyncClient):
    async def request_json(self, method, path, **options):
        """Return the JSON body of a request that must succeed."""
        response = await self.request(method, path, **options)
        assert response.is_success, f"{method} {path} answered {response.status_code}: {response.text}"
        return response.json() if response.content else None

    async def get_json(self, path, **parameters):
        return await self.request_json("GET", path, params=parameters or None)

    async def post_json(self, path, body=None):
        return await self.request_json("POST", path, json=body)

    async def put_json(self, path, body=None):
        return await self.request_json("PUT", path, json=body)


class ApiClient(JsonClient):
    """An in-process HTTP client whose paths are relative to /api."""

    def __init__(self, app, *, token=None, user_id=None, email=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        super().__init__(transport=ASGITransport(app), base_url="http://localhost/api", headers=headers)
        self.runtime = app.state.runtime
        self.token = token
        self.id = user_id
        self.email = email


def build_onboarding_body(**overrides):
    return {
        "name": "Maya Lindqvist",
        "role": "deckhand",
        "homePort": {"portCode": "antibes"},
        "mode": "crew",
        "timeZone": "Europe/Paris",
        "acceptedTerms": True,
        **overrides,
    }


async def create_user_client(
    app, name="Jonas Ekdahl", *, is_staff=False, has_profile=True, profile_values=None, **onboarding_fields
):
    """Return the signed-in client of a new user.

    `onboarding_fields` override the onboarding body; `profile_values` are written to the Profile row.
    """
    runtime = app.state.runtime
    async with begin_unit_of_work(runtime) as uow:
        user = await get_or_create_user(uow, Channel.EMAIL, f"user{next(user_numbers)}@example.com")
        user.is_staff = is_staff
        session = await create_session(uow, user_id=user.id, device_name="Test phone")
    client = ApiClient(app, token=session.token, user_id=user.id, email=user.email)
    if has_profile:
        await client.post_json("/me/profile", build_onboarding_body(name=name, **onboarding_fields))
    if profile_values:
        async with begin_unit_of_work(runtime) as uow:
            profile = await uow.session.get_one(Profile, user.id)
            for column_name, value in profile_values.items():
                setattr(profile, column_name, value)
    return client


def get_refusal(response):
    """Return (status code, error code), for comparison with a literal."""
    return response.status_code, response.json().get("code")
