"""Puts one invalid value at a time into every field of every operation's valid request."""

from dataclasses import replace

import pytest

from fairlead.core.pagination import encode_cursor
from tests.access.expectations import OPERATION_EXAMPLES

MEDIA_TYPES = {"body": "application/json", "form": "multipart/form-data"}


def get_part_schema(operation, part):
    if part == "query":
        parameters = [entry for entry in operation.get("parameters", []) if entry["in"] == "query"]
        return {"properties": {parameter["name"]: parameter["schema"] for parameter in parameters}}
    return operation.get("requestBody", {}).get("content", {}).get(MEDIA_TYPES[part], {}).get("schema", {})


def generate_variants(schema, value, invalid_values, components):
    """Yield a copy of `value` for each field whose JSON type is a key of `invalid_values`."""
    schema = components.get(schema.get("$ref", "").rpartition("/")[2], schema)
    if schema.get("type") in invalid_values and schema.get("format") != "binary":
        yield invalid_values[schema["type"]]
    for alternative in schema.get("anyOf", []):
        yield from generate_variants(alternative, value, invalid_values, components)
    if "items" in schema:
        for item in generate_variants(schema["items"], value and value[0], invalid_values, components):
            yield [item]
    for name, field_schema in schema.get("properties", {}).items():
        fields = value or {}
        for field_value in generate_variants(field_schema, fields.get(name), invalid_values, components):
            yield fields | {name: field_value}


@pytest.mark.parametrize(
    ("part", "invalid_values"),
    [
        pytest.param("query", {"string": "a\x00b"}, id="NUL in query"),
        pytest.param("body", {"string": "a\x00b"}, id="NUL in body"),
        pytest.param("form", {"string": "a\x00b"}, id="NUL in form"),
        pytest.param("body", {"string": "a\ud83db"}, id="lone surrogate in body"),
        pytest.param("query", {"string": "x" * 5000}, id="long text in query"),
        pytest.param("body", {"string": "x" * 5000}, id="long text in body"),
        pytest.param("query", {"integer": 2**31, "number": 1e300}, id="huge number in query"),
        pytest.param("body", {"integer": 2**31, "number": 1e300}, id="huge number in body"),
        pytest.param("query", {"integer": -(10**30), "number": float("nan")}, id="negative or NaN in query"),
        pytest.param("body", {"integer": -(10**30), "number": float("nan")}, id="negative or NaN in body"),
    ],
)
async def test_every_field_refuses_invalid_value(app, operations, send_request, part, invalid_values):
    components = app.openapi()["components"]["schemas"]
    results = []

    for operation_id, example in OPERATION_EXAMPLES.items():
        schema = get_part_schema(operations[operation_id], part)
        for variant in generate_variants(schema, getattr(example, part), invalid_values, components):
            response = await send_request(replace(example, **{part: variant}))
            results.append((response.status_code, operation_id, variant))

    assert results
    # An impossible `version` is refused as stale, with 409.
    assert [result for result in results if result[0] not in (409, 422)] == []


@pytest.mark.parametrize("cursor", ["!", "é", encode_cursor([]), encode_cursor([10**30, "\x00"])])
async def test_every_list_refuses_forged_cursor(operations, send_request, cursor):
    status_codes = {
        operation_id: (
            await send_request(replace(example, query=example.query | {"cursor": cursor}))
        ).status_code
        for operation_id, example in OPERATION_EXAMPLES.items()
        if "cursor" in get_part_schema(operations[operation_id], "query")["properties"]
    }

    assert status_codes == dict.fromkeys([*status_codes, "search_jobs"], 422)


@pytest.mark.parametrize(("part", "size_bytes"), [("body", 257 * 1024), ("form", 11 * 1024 * 1024)])
async def test_every_body_has_a_size_limit(operations, clients, scenario, part, size_bytes):
    async def generate_body():
        # No Content-Length announces a streamed body, so the server has to count it.
        yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.png"\r\n\r\n'
        yield bytes(size_bytes)

    status_codes = set()
    for operation_id, operation in operations.items():
        if get_part_schema(operation, part):
            response = await clients[OPERATION_EXAMPLES[operation_id].actor].request(
                operation["method"],
                operation["path"].format_map(scenario),
                content=generate_body(),
                headers={"Content-Type": f"{MEDIA_TYPES[part]}; boundary=x"},
            )
            status_codes.add(response.status_code)

    assert status_codes == {413}
