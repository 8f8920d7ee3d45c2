from dev.article_factories import (
    build_heading,
    build_image,
    create_draft,
    create_published_article,
)
from dev.factories import build_jpeg, create_photo


def test_article_lists_sizes_of_its_photos(editor, post_article):
    blocks = [build_image(create_photo(editor, build_jpeg(size=(60, 80))))]

    photos = post_article(bodyJson=blocks).json["photos"]

    assert [(photo["width"], photo["height"]) for photo in photos] == [(60, 80)]


def test_replacing_cover_deletes_previous_cover(editor, editor_client, patch_article):
    article = create_published_article(editor)

    patch_article(article, coverPhotoId=str(create_photo(editor).id))

    assert editor_client.get(f"/photos/{article.cover_photo_id}").status_code == 404


def test_removing_image_block_deletes_its_files(editor, patch_article, list_media_files):
    blocks = [build_image(create_photo(editor))]
    article = create_draft(editor, cover_photo_id=None, body_json=blocks)

    patch_article(article, bodyJson=[])

    assert list_media_files() == []


def test_removing_image_block_keeps_photo_that_is_also_cover(editor, editor_client, patch_article):
    photo = create_photo(editor)
    article = create_draft(editor, cover_photo_id=photo.id, body_json=[build_image(photo)])

    patch_article(article, bodyJson=[])

    assert editor_client.get(f"/photos/{photo.id}").status_code == 200


def test_refused_update_keeps_cover(editor, owner, editor_client, patch_article):
    article = create_draft(editor)

    patch_article(article, coverPhotoId=str(create_photo(owner).id))

    assert editor_client.get(f"/photos/{article.cover_photo_id}").status_code == 200


def test_upload_of_another_user_is_refused(owner, post_article):
    response = post_article(bodyJson=[build_image(create_photo(owner))])

    assert (response.status_code, response.json["error"]["code"]) == (422, "invalid_photo_id")


def test_photo_of_another_article_is_refused(editor, post_article):
    response = post_article(coverPhotoId=str(create_draft(editor).cover_photo_id))

    assert (response.status_code, response.json["error"]["code"]) == (422, "invalid_photo_id")


def test_restoring_deleted_photo_names_its_block(editor, patch_article):
    blocks = [build_heading("Swatch"), build_image(create_photo(editor))]
    article = create_draft(editor, body_json=blocks)
    patch_article(article, bodyJson=[])

    error = patch_article(article, bodyJson=blocks, expectedRevision=2).json["error"]

    assert error["code"] == "article_photo_missing"
    assert list(error["fields"]) == ["bodyJson.1.photoId"]


def test_deleting_article_deletes_its_files(editor, editor_client, list_media_files):
    article = create_published_article(editor, body_json=[build_image(create_photo(editor))])

    response = editor_client.delete(f"/articles/{article.id}")

    assert (response.status_code, list_media_files()) == (204, [])
