"""Hypothesis changes the inputs of a valid request, so that examples reach real records."""

from uuid import UUID

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.factories import create_photo
from purlbook.api.error_responses import ErrorResponse
from tests.operations.access_table import get_permitted_caller
from tests.operations.catalog import OPERATIONS, send_request
from tests.operations.records import build_valid_inputs
from tests.operations.snapshots import read_all_rows, restore_all_rows
from tests.operations.strategies import build_changes_strategy, draw_malformed_copy

EXAMPLE_COUNT_PER_INPUT = 20
MAX_EXAMPLE_COUNT = 200


def assert_no_server_error(response):
    assert response.status_code < 500, response.text
    if response.status_code >= 400:
        # Without a concurrent request, "conflict" means that validation missed a constraint.
        assert ErrorResponse.model_validate(response.json).error.code != "conflict"


@pytest.mark.filterwarnings("ignore::UserWarning:PIL")
@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.id)
def test_no_input_causes_server_error(operation, records, user_by_caller, create_client):
    user = user_by_caller[get_permitted_caller(operation)]
    client = create_client(user)
    record_ids = [create_photo(user).id]
    record_ids += [value for value in records.path_values.values() if isinstance(value, UUID)]
    initial_rows = read_all_rows()
    example_count = min(1 + EXAMPLE_COUNT_PER_INPUT * len(operation.inputs), MAX_EXAMPLE_COUNT)

    @settings(max_examples=example_count)
    @given(build_changes_strategy(operation, record_ids), st.booleans(), st.data())
    def send_example(changes, is_malformed, data):
        inputs = build_valid_inputs(operation, records)
        for source, name, value in changes:
            inputs[source][name] = value
        if is_malformed and changes:
            source, name, value = changes[-1]
            inputs[source][name] = data.draw(draw_malformed_copy(value))

        response = send_request(client, operation, inputs)

        if operation.method != "GET" and response.status_code < 400:
            restore_all_rows(initial_rows)
        assert_no_server_error(response)

    send_example()
