"""Sample articles about invented studios and patterns, from `data/articles/`."""

from datetime import timedelta
from typing import Any

from dev.article_factories import (
    JsonObject,
    build_image,
    build_paragraph,
    build_question_answer,
    build_span,
    create_published_article,
)
from dev.factories import save_record
from dev.seed.data_files import DATA_DIRECTORY, read_toml
from dev.seed.sample_photos import add_sample_photo
from purlbook.clock import get_utc_now
from purlbook.models import User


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
            photo = add_sample_photo(editor.id, table["photo"])
            return build_image(photo, table["caption"], table["altText"])
        case _:
            return table


def seed_articles(editor: User) -> None:
    for path in sorted(DATA_DIRECTORY.glob("articles/*.toml")):
        source = read_toml(f"articles/{path.name}")
        article = create_published_article(
            editor,
            title=source["title"],
            kind=source["kind"],
            related_pattern=source["relatedPattern"],
            cover_photo_id=add_sample_photo(editor.id, source["coverPhoto"]).id,
            body_json=[create_article_block(editor, table) for table in source["blocks"]],
        )
        timestamp = get_utc_now() - timedelta(days=source["ageInDays"])
        save_record(article, created_at=timestamp, updated_at=timestamp, published_at=timestamp)
