"""Each operation loses its database connection at each of its SQL statements in turn."""

import socket
from contextlib import contextmanager
from itertools import count

import pytest
from sqlalchemy import event

from purlbook.database import db
from tests.operations.access_table import get_expected_status, get_permitted_caller
from tests.operations.catalog import OPERATIONS, send_request
from tests.operations.records import build_valid_inputs
from tests.operations.snapshots import read_all_rows, restore_all_rows

MAX_STATEMENT_COUNT = 50


@contextmanager
def disconnect_at_statement(statement_index):
    indexes = count()

    def close_socket(cursor, **_arguments):
        if next(indexes) == statement_index:
            with socket.socket(fileno=socket.dup(cursor.connection.fileno())) as database_socket:
                database_socket.shutdown(socket.SHUT_RDWR)

    event.listen(db.engine, "before_cursor_execute", close_socket, named=True)
    try:
        yield
    finally:
        event.remove(db.engine, "before_cursor_execute", close_socket)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.id)
def test_request_is_unavailable_until_no_statement_fails(
    operation, records, user_by_caller, create_client
):
    caller = get_permitted_caller(operation)
    client = create_client(user_by_caller[caller])
    initial_rows = read_all_rows()

    for statement_index in range(MAX_STATEMENT_COUNT):
        with disconnect_at_statement(statement_index):
            response = send_request(client, operation, build_valid_inputs(operation, records))
        if response.status_code != 503:
            break
        restore_all_rows(initial_rows)

    assert statement_index > 0
    assert response.status_code == get_expected_status(operation, caller)
