import pytest

from dev.factories import create_project, create_step


def create_projects_with_one_step(owner, project_count, rows_added=1):
    for _ in range(project_count):
        create_step(create_project(owner), rows_added=rows_added)


def test_week_without_activity_is_sleepy_sheep(generate_report):
    assert generate_report()["characterKey"] == "sleepy_sheep"


def test_new_project_without_steps_is_sleepy_sheep(owner, generate_report):
    create_project(owner, status="in_progress")

    assert generate_report()["characterKey"] == "sleepy_sheep"


def test_finished_project_without_steps_is_finisher_fox(owner, generate_report):
    create_project(owner, status="finished")

    assert generate_report()["characterKey"] == "finisher_fox"


def test_finisher_fox_outranks_rows_and_project_count(owner, generate_report):
    create_projects_with_one_step(owner, project_count=3, rows_added=500)
    create_project(owner, status="finished")

    assert generate_report()["characterKey"] == "finisher_fox"


@pytest.mark.parametrize(
    ("row_count", "expected_key"), [(499, "steady_bear"), (500, "speedy_squirrel")]
)
def test_speedy_squirrel_starts_at_500_rows(owner, generate_report, row_count, expected_key):
    project = create_project(owner)
    create_step(project, rows_added=200)
    create_step(project, rows_added=row_count - 200)

    assert generate_report()["characterKey"] == expected_key


def test_speedy_squirrel_outranks_project_count(owner, generate_report):
    create_projects_with_one_step(owner, project_count=3, rows_added=200)

    assert generate_report()["characterKey"] == "speedy_squirrel"


@pytest.mark.parametrize(
    ("project_count", "expected_key"), [(2, "steady_bear"), (3, "multitask_octopus")]
)
def test_multitask_octopus_starts_at_3_projects(
    owner, generate_report, project_count, expected_key
):
    create_projects_with_one_step(owner, project_count)

    assert generate_report()["characterKey"] == expected_key


def test_steps_on_three_days_of_one_project_are_steady_bear(owner, generate_report):
    project = create_project(owner)
    for step_date in ("2027-01-04", "2027-01-05", "2027-01-06"):
        create_step(project, date=step_date)

    assert generate_report()["characterKey"] == "steady_bear"


def test_one_step_without_rows_is_steady_bear(owner, generate_report):
    create_step(create_project(owner), note="Wound the yarn")

    assert generate_report()["characterKey"] == "steady_bear"
