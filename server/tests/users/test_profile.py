import unicodedata

import pytest
from sqlalchemy import delete

from dev.factories import create_photo, create_public_project, create_user
from purlbook.database import db
from purlbook.errors import UnauthorizedError
from purlbook.models import User
from purlbook.users.schemas import UserUpdateRequest
from purlbook.users.service import update_user
from tests.support.responses import get_error, get_invalid_fields


def patch_profile(client, **fields):
    return client.patch("/me", json=fields)


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("nickname", "wrenwool"),
        ("notifyReports", False),
        ("locale", "ko"),
        ("timeZone", "Pacific/Auckland"),
        ("timeZone", "Asia/Calcutta"),
    ],
)
def test_update_changes_only_given_field(owner_client, field, value):
    expected_profile = owner_client.get("/me").json | {field: value}

    patch_profile(owner_client, **{field: value})

    assert owner_client.get("/me").json == expected_profile


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("nickname", "w"),
        ("nickname", "w" * 21),
        ("nickname", "  w  "),
        ("nickname", None),
        ("nickname", "wren\u202ewool"),
        ("nickname", "wren\x07"),
        ("nickname", "\u200d\u200d"),
        ("nickname", "\u3164\u3164"),
        ("nickname", "\ufe0f \ufe0f"),
        ("notifyReports", "yes"),
        ("locale", "fr"),
        ("timeZone", "Mars/Olympus"),
        ("timeZone", "localtime"),
        ("role", "editor"),
        ("email", "moss@example.com"),
    ],
)
def test_invalid_field_is_named(owner_client, field, value):
    assert get_invalid_fields(patch_profile(owner_client, **{field: value})) == [field]


@pytest.mark.parametrize("nickname", ["실뜨", "W" * 20, "🧶" * 20, "wren 👩\u200d🎨"])
def test_nickname_may_have_2_to_20_code_points(owner_client, nickname):
    assert patch_profile(owner_client, nickname=nickname).json["nickname"] == nickname


def test_nickname_whitespace_is_collapsed(owner_client):
    assert (
        patch_profile(owner_client, nickname=" wren \u00a0wool\n").json["nickname"] == "wren wool"
    )


@pytest.mark.parametrize(
    ("existing_nickname", "nickname"),
    [
        ("wrenwool", "WrenWool"),
        ("wrenwool", "ｗｒｅｎｗｏｏｌ"),
        ("wrenwool", "wren\u200dwool"),
        ("wrenwool", "wrenwool\ufe0f"),
        ("weiß", "WEISS"),
        ("뜨개", unicodedata.normalize("NFD", "뜨개")),
    ],
)
def test_nickname_is_unique_in_any_case_and_form(owner_client, existing_nickname, nickname):
    create_user(existing_nickname)

    assert get_error(patch_profile(owner_client, nickname=nickname)) == (409, "nickname_taken")


def test_user_may_change_case_of_own_nickname(create_client):
    client = create_client(create_user("wrenwool"))

    assert patch_profile(client, nickname="WrenWool").json["nickname"] == "WrenWool"


def test_concurrent_requests_give_nickname_to_one_user(
    owner_client, other_client, run_concurrently
):
    responses = run_concurrently(
        lambda: patch_profile(owner_client, nickname="wrenwool"),
        lambda: patch_profile(other_client, nickname="wrenwool"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_own_upload_becomes_avatar(owner, owner_client):
    photo_id = str(create_photo(owner).id)

    assert patch_profile(owner_client, avatarPhotoId=photo_id).json["avatarPhotoId"] == photo_id


def test_replaced_avatar_is_deleted(owner, owner_client):
    previous_photo = create_photo(owner)
    patch_profile(owner_client, avatarPhotoId=previous_photo.id)

    patch_profile(owner_client, avatarPhotoId=create_photo(owner).id)

    assert owner_client.get(f"/photos/{previous_photo.id}").status_code == 404


def test_null_removes_avatar(owner, owner_client):
    patch_profile(owner_client, avatarPhotoId=create_photo(owner).id)

    assert patch_profile(owner_client, avatarPhotoId=None).json["avatarPhotoId"] is None


def test_rejected_avatar_leaves_nickname_unchanged(owner, owner_client, other_user):
    patch_profile(owner_client, nickname="renamed", avatarPhotoId=create_photo(other_user).id)

    assert owner_client.get("/me").json["nickname"] == owner.nickname


def test_update_of_concurrently_deleted_user_is_unauthorized(owner):
    with db.engine.begin() as connection:
        connection.execute(delete(User))

    with pytest.raises(UnauthorizedError):
        update_user(owner, UserUpdateRequest(nickname="renamed"))


def test_project_shows_only_public_fields_of_owner(owner, other_client):
    response = other_client.get(f"/projects/{create_public_project(owner).id}")

    assert set(response.json["owner"]) == {"id", "nickname", "avatarPhotoId"}
