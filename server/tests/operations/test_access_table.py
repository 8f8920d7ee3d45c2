import pytest
from pydantic.alias_generators import to_camel

from purlbook.api.openapi import build_openapi_document
from tests.operations.access_table import CALLERS, STATUSES_BY_OPERATION, get_expected_status
from tests.operations.catalog import DOCUMENT, OPERATIONS, send_request
from tests.operations.records import build_valid_inputs


def test_openapi_file_is_current(app):
    assert build_openapi_document(app) == DOCUMENT, "run `npm run generate:api`"


def test_table_has_every_route(app):
    operation_ids = [to_camel(view.__name__) for view in app.view_functions.values()]

    assert sorted(STATUSES_BY_OPERATION) == sorted(operation_ids)


@pytest.mark.parametrize("caller", CALLERS)
@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.id)
def test_caller_gets_status_in_table(request, records, operation, caller):
    client = request.getfixturevalue(f"{caller}_client")

    response = send_request(client, operation, build_valid_inputs(operation, records))

    assert response.status_code == get_expected_status(operation, caller)
