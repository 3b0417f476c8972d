"""Sends generated valid and invalid requests to every operation in openapi.json."""

import pytest
import schemathesis
from hypothesis import HealthCheck, seed
from hypothesis import settings as configure_hypothesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi import checks

from dev.write_openapi import OPENAPI_PATH
from tests.access.rows import create_rows
from tests.helpers import build_authorization, reset_rate_limits

RANDOM_SEED = 1
EXAMPLE_COUNT = 25
CHECKS = [
    not_a_server_error,
    checks.content_type_conformance,
    checks.response_headers_conformance,
    checks.response_schema_conformance,
]
CONFIG = schemathesis.Config.from_dict({"seed": RANDOM_SEED})
SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH, config=CONFIG)


@pytest.fixture
def row_ids(household):
    ids = create_rows(household, "Milk")
    return {name: str(row_id) for name, row_id in ids.items() if name.endswith("_id")}


def substitute_ids(value, row_ids):
    """Replace random references, which would end nearly every request at a 404."""
    if isinstance(value, dict):
        return {key: row_ids.get(key) or substitute_ids(value[key], row_ids) for key in value}
    if isinstance(value, list):
        return [substitute_ids(element, row_ids) for element in value]
    return value


@SCHEMA.parametrize()
@seed(RANDOM_SEED)
@configure_hypothesis(
    max_examples=EXAMPLE_COUNT,
    deadline=None,
    database=None,
    suppress_health_check=list(HealthCheck),
)
def test_response_conforms_to_the_schema(case, app, owner_client, row_ids):
    reset_rate_limits()
    case.path_parameters = substitute_ids(case.path_parameters, row_ids)
    case.body = substitute_ids(case.body, row_ids)
    # The in-process transport does not decompress a response.
    headers = {**build_authorization(owner_client.token), "Accept-Encoding": "identity"}

    response = case.call(app=app, headers=headers)

    case.validate_response(response, checks=CHECKS)
