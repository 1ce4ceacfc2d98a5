from io import BytesIO
from uuid import UUID

from PIL import Image

from fairlead.core.unit_of_work import begin_unit_of_work
from fairlead.credentials import decisions
from fairlead.credentials.schemas import CredentialApproval, CredentialRejection


def build_document(image_format="PNG"):
    output = BytesIO()
    Image.new("RGB", (40, 30), "navy").save(output, image_format)
    return output.getvalue()


def build_upload(credential_type="stcw", *, content=None, **fields):
    """Return the httpx arguments of POST /credentials."""
    files = {"file": ("document.jpg", build_document() if content is None else content)}
    return {"data": {"type": credential_type, **fields}, "files": files}


async def upload_credential(client, credential_type="stcw", **options):
    return await client.request_json("POST", "/credentials", **build_upload(credential_type, **options))


async def list_credentials(client):
    return (await client.get_json("/credentials"))["items"]


class Verifier:
    """Decides credentials as `staff`, through the services that the admin routes call."""

    def __init__(self, runtime, staff):
        self.runtime = runtime
        self.staff_id = staff.id

    async def approve_credential(self, credential, **corrections):
        approval = CredentialApproval.model_validate({**credential, "version": 1, **corrections})
        async with begin_unit_of_work(self.runtime) as uow:
            await decisions.approve_credential(
                uow, staff_id=self.staff_id, credential_id=UUID(credential["id"]), approval=approval
            )

    async def reject_credential(self, credential, note="The photo is blurred."):
        rejection = CredentialRejection(version=1, note=note)
        async with begin_unit_of_work(self.runtime) as uow:
            await decisions.reject_credential(
                uow, staff_id=self.staff_id, credential_id=UUID(credential["id"]), rejection=rejection
            )

    async def create_approved_credential(self, client, credential_type="stcw", **fields):
        credential = await upload_credential(client, credential_type, **fields)
        await self.approve_credential(credential)
        return credential
