"""Schemathesis generates queries and bodies, which are sent as each operation's actor to real rows."""

import os
import random
from dataclasses import replace

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings

from tests.access.expectations import OPERATION_EXAMPLES

SEED = int(os.environ.get("FUZZ_SEED", 2027))
CASE_COUNT = int(os.environ.get("FUZZ_CASE_COUNT", 10))


@pytest.fixture(scope="module")
def api_schema(app):
    schema = schemathesis.openapi.from_dict(app.openapi())
    schema.config.generation.update(with_security_parameters=False)
    return schema


def generate_cases(strategy):
    cases = []

    @seed(SEED)
    @settings(
        max_examples=CASE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(strategy)
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def generate_requests(example, case, random_source):
    """Yield the whole case, then the valid example with two of its fields, which passes more validation."""
    generated_body = case.body if isinstance(case.body, dict) else {}
    generated_parts = {
        "query": case.query or {},
        "body": generated_body,
        "form": {name: str(value) for name, value in generated_body.items() if value and name != "file"},
    }
    for part, generated_fields in generated_parts.items():
        valid_fields = getattr(example, part)
        if valid_fields is None or not generated_fields:
            continue
        yield replace(example, **{part: valid_fields | generated_fields})
        if len(generated_fields) > 2:
            sampled_fields = dict(random_source.sample(sorted(generated_fields.items()), 2))
            yield replace(example, **{part: valid_fields | sampled_fields})


async def test_generated_requests_cause_no_server_error(api_schema, operations, scenario, send_request):
    random_source = random.Random(SEED)
    status_codes = set()

    for operation_id, example in OPERATION_EXAMPLES.items():
        operation = operations[operation_id]
        parameters = operation.get("parameters", [])
        path_names = {parameter["name"] for parameter in parameters if parameter["in"] == "path"}
        # One dependency parses `cursor` and `limit` for every list, and test_invalid_input.py covers them.
        filter_names = {parameter["name"] for parameter in parameters} - path_names - {"cursor", "limit"}
        if not filter_names and "requestBody" not in operation:
            continue
        strategy = api_schema[f"/api{operation['path']}"][operation["method"]].as_strategy(
            path_parameters={name: str(scenario[name]) for name in path_names}
        )
        for case in generate_cases(strategy):
            for request in generate_requests(example, case, random_source):
                response = await send_request(request)
                assert response.status_code < 500, request
                status_codes.add(response.status_code)

    assert status_codes >= {200, 201, 204, 422}
