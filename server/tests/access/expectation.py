import json
import re
from dataclasses import KW_ONLY, dataclass, field

from tests.credentials.factories import build_document

PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")


@dataclass(frozen=True)
class Expectation:
    """A valid request to one operation, and the status with which an unrelated user is answered.

    `{name}` in a path or a value stands for the scenario's value of that name.
    """

    operation_id: str
    unrelated_status: int
    _: KW_ONLY
    # The scenario's user for whom the request succeeds.
    actor: str = "employer"
    is_public: bool = False
    # Placeholders that take another of the scenario's values, such as {"job_id": "draft_job_id"}.
    aliases: dict = field(default_factory=dict)
    # The same for the unrelated user only, to combine a row of their own with another user's.
    unrelated_aliases: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    body: dict | None = None
    # The fields that accompany an uploaded image.
    form: dict | None = None
    # The tables in which the unrelated user's request may change another user's row, such as a counter.
    changed_tables: tuple = ()

    async def send_request(self, client, operation, values):
        def resolve_placeholder(match):
            return str(values.get(self.aliases.get(match[1], match[1]), match[0]))

        path = PLACEHOLDER_PATTERN.sub(resolve_placeholder, operation["path"])
        query, body, form = (
            PLACEHOLDER_PATTERN.sub(resolve_placeholder, json.dumps(part))
            for part in (self.query, self.body, self.form)
        )
        options = {}
        if self.body is not None:
            options = {"content": body, "headers": {"Content-Type": "application/json"}}
        elif self.form is not None:
            options = {"data": json.loads(form), "files": {"file": build_document()}}
        return await client.request(operation["method"], path, params=json.loads(query), **options)
