"""Sample articles about invented studios and patterns, one TOML file each."""

import tomllib
from datetime import timedelta
from pathlib import Path
from typing import Any

from dev.article_factories import (
    JsonObject,
    build_image,
    build_paragraph,
    build_question_answer,
    build_span,
    create_published_article,
)
from dev.factories import create_photo, save_record
from purlbook.clock import get_utc_now
from purlbook.models import Photo, User

ARTICLE_DIRECTORY = Path(__file__).parent
PHOTO_DIRECTORY = ARTICLE_DIRECTORY.parent / "photos"


def upload_sample_photo(editor: User, file_name: str) -> Photo:
    return create_photo(editor, (PHOTO_DIRECTORY / file_name).read_bytes())


def parse_spans(parts: list[str | dict[str, Any]]) -> list[JsonObject]:
    return [build_span(part) if isinstance(part, str) else build_span(**part) for part in parts]


def create_article_block(editor: User, table: dict[str, Any]) -> JsonObject:
    """Expand the short forms of rich text and images; other tables are already API blocks."""
    match table["type"]:
        case "paragraph":
            return build_paragraph(*parse_spans(table["spans"]))
        case "question_answer":
            return build_question_answer(table["question"], *parse_spans(table["answer"]))
        case "image":
            photo = upload_sample_photo(editor, table["file"])
            return build_image(photo, table["caption"], table["altText"])
        case _:
            return table


def seed_articles(editor: User) -> None:
    for path in sorted(ARTICLE_DIRECTORY.glob("*.toml")):
        source = tomllib.loads(path.read_text(encoding="utf-8"))
        article = create_published_article(
            editor,
            title=source["title"],
            kind=source["kind"],
            related_pattern=source["relatedPattern"],
            cover_photo_id=upload_sample_photo(editor, source["coverFile"]).id,
            body_json=[create_article_block(editor, table) for table in source["blocks"]],
        )
        timestamp = get_utc_now() - timedelta(days=source["ageInDays"])
        save_record(article, created_at=timestamp, updated_at=timestamp, published_at=timestamp)
