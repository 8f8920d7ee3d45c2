import pytest

EDITOR_ROUTES = [
    ("GET", "/flags"),
    ("DELETE", "/projects/{id}/flags"),
    ("GET", "/projects/hidden"),
    ("PUT", "/projects/{id}/hidden"),
    ("DELETE", "/projects/{id}/hidden"),
]


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=arguments)


@pytest.mark.parametrize(("method", "path"), EDITOR_ROUTES)
def test_editor_route_refuses_visitor(project, visitor_client, method, path):
    assert visitor_client.open(path.format(id=project.id), method=method).status_code == 401


@pytest.mark.parametrize(("method", "path"), EDITOR_ROUTES)
def test_editor_route_refuses_knitter(project, owner_client, method, path):
    assert owner_client.open(path.format(id=project.id), method=method).status_code == 403


def test_grant_editor_applies_to_existing_session(owner, owner_client, run_command):
    run_command("grant-editor", owner.email)

    assert owner_client.get("/flags").status_code == 200


def test_grant_editor_ignores_case_of_email(owner, owner_client, run_command):
    run_command("grant-editor", owner.email.upper())

    assert owner_client.get("/me").json["role"] == "editor"


def test_grant_editor_explains_missing_account(run_command):
    result = run_command("grant-editor", "nobody@example.com")

    expected_output = "Error: EMAIL has no account; sign in to the app with it first\n"
    assert (result.exit_code, result.output) == (1, expected_output)


def test_grant_editor_rejects_malformed_email(run_command):
    assert "Invalid value for 'EMAIL'" in run_command("grant-editor", "wren").output


def test_revoke_editor_applies_to_existing_session(editor, editor_client, run_command):
    run_command("revoke-editor", editor.email)

    assert editor_client.get("/flags").status_code == 403
