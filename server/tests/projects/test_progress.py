"""Runs the cases that the app's progress tests run too."""

import json
from datetime import date
from pathlib import Path

import pytest
from pydantic.alias_generators import to_snake

from purlbook.models import Project, Step
from purlbook.projects import progress

CASE_FILE = json.loads((Path(__file__).parent.parent / "progress_cases.json").read_text())
DATE_FIELDS = {"date", "startDate", "endDate"}


def convert_to_columns(fields):
    return {
        to_snake(name): date.fromisoformat(value) if value and name in DATE_FIELDS else value
        for name, value in fields.items()
    }


def apply_operation(project, operation, today):
    match operation:
        case {"kind": "updateProject", "changes": changes}:
            progress.apply_field_changes(project, convert_to_columns(changes), today)
        case {"kind": "createStep", "step": step}:
            progress.apply_new_step(project, Step(**convert_to_columns(step)))
        case {"kind": "changeStepRows", "step": step, "newRowsAdded": rows_added}:
            progress.apply_step_rows_change(project, Step(**convert_to_columns(step)), rows_added)
        case {"kind": "restartProject"}:
            progress.apply_restart(project)
        case _:
            pytest.fail(f"unknown operation {operation}")


@pytest.mark.parametrize("case", CASE_FILE["cases"], ids=lambda case: case["name"])
def test_operation_gives_expected_progress(case):
    project = Project(**convert_to_columns(CASE_FILE["defaults"] | case["project"]))
    expected_columns = convert_to_columns(case["expected"])

    apply_operation(project, case["operation"], date.fromisoformat(case["today"]))

    assert {name: getattr(project, name) for name in expected_columns} == expected_columns
