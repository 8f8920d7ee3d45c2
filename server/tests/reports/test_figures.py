import pytest

from dev.factories import build_yarn, create_project, create_step


def create_colored_project(owner, *color_families, **fields):
    yarns = [build_yarn(colorFamily=color_family) for color_family in color_families]
    return create_project(owner, yarns=yarns, **fields)


def create_steps(project, *row_counts):
    for row_count in row_counts:
        create_step(project, rows_added=row_count)


WEEK_BOUNDARY_CASES = [("2027-01-03", 0), ("2027-01-04", 1), ("2027-01-10", 1), ("2027-01-11", 0)]


@pytest.mark.parametrize(("step_date", "expected_count"), WEEK_BOUNDARY_CASES)
def test_steps_count_by_their_date(owner, generate_report, step_date, expected_count):
    create_step(create_project(owner), date=step_date)

    assert generate_report()["stepsLogged"] == expected_count


@pytest.mark.parametrize(("end_date", "expected_count"), WEEK_BOUNDARY_CASES)
def test_finished_projects_count_by_end_date(owner, generate_report, end_date, expected_count):
    create_project(owner, status="finished", end_date=end_date)

    assert generate_report()["projectsFinished"] == expected_count


@pytest.mark.parametrize("status", ["planned", "in_progress", "frogged"])
def test_end_date_without_finished_status_does_not_count(owner, generate_report, status):
    create_project(owner, status=status, end_date="2027-01-08")

    assert generate_report()["projectsFinished"] == 0


def test_rows_are_summed_by_day_across_projects(owner, generate_report):
    hat, scarf = create_project(owner), create_project(owner)
    create_step(hat, date="2027-01-04", rows_added=10)
    create_step(hat, date="2027-01-04", rows_added=5)
    create_step(scarf, date="2027-01-04", rows_added=25)
    create_step(scarf, date="2027-01-06")
    create_step(scarf, date="2027-01-10", rows_added=72)

    report = generate_report()

    assert (report["rowsByDay"], report["rowsKnitted"]) == ([40, 0, 0, 0, 0, 0, 72], 112)


def test_activity_of_another_user_does_not_count(other_user, generate_report):
    create_step(create_project(other_user, status="finished"))

    report = generate_report()

    assert (report["stepsLogged"], report["projectsFinished"]) == (0, 0)


def test_top_color_has_the_most_steps(owner, generate_report):
    create_steps(create_colored_project(owner, "blue"), 300)
    create_steps(create_colored_project(owner, "red"), 1, 1)

    assert generate_report()["topColorFamily"] == "red"


def test_top_color_tie_on_steps_breaks_by_rows(owner, generate_report):
    create_steps(create_colored_project(owner, "blue"), 10)
    create_steps(create_colored_project(owner, "red"), 11)

    assert generate_report()["topColorFamily"] == "red"


def test_top_color_tie_on_steps_and_rows_breaks_by_name(owner, generate_report):
    create_steps(create_colored_project(owner, "red"), 10)
    create_steps(create_colored_project(owner, "green"), 10)

    assert generate_report()["topColorFamily"] == "green"


def test_step_counts_for_each_color_of_its_project(owner, generate_report):
    create_steps(create_colored_project(owner, "blue", "white"), 10)
    create_steps(create_colored_project(owner, "red", "white"), 10)

    assert generate_report()["topColorFamily"] == "white"


def test_two_yarns_of_one_color_count_a_step_once(owner, generate_report):
    create_steps(create_colored_project(owner, "blue", "blue"), 10)
    create_steps(create_colored_project(owner, "red"), 11)

    assert generate_report()["topColorFamily"] == "red"


def test_project_finished_without_steps_counts_once_for_its_color(owner, generate_report):
    create_steps(create_colored_project(owner, "blue"), 50)
    create_steps(create_colored_project(owner, "red"), 1)
    create_colored_project(owner, "red", status="finished")

    assert generate_report()["topColorFamily"] == "red"


def test_projects_without_yarn_give_no_top_color(owner, generate_report):
    create_steps(create_project(owner), 10)

    assert generate_report()["topColorFamily"] is None
