"""Builds article blocks in their API form, and creates articles, for tests and the seed."""

from uuid import uuid4

from dev.factories import create_photo
from purlbook.articles import service
from purlbook.articles.schemas import ArticleCreateRequest
from purlbook.models import Article, Photo, User

JsonObject = dict[str, object]


def build_span(
    text: str, *, is_bold: bool = False, is_italic: bool = False, url: str | None = None
) -> JsonObject:
    return {"text": text, "isBold": is_bold, "isItalic": is_italic, "url": url}


def build_rich_text(*parts: str | JsonObject) -> list[JsonObject]:
    return [build_span(part) if isinstance(part, str) else part for part in parts]


def build_paragraph(*parts: str | JsonObject) -> JsonObject:
    return {"type": "paragraph", "spans": build_rich_text(*parts)}


def build_heading(text: str) -> JsonObject:
    return {"type": "heading", "text": text}


def build_image(photo: Photo, caption: str = "", alt_text: str = "") -> JsonObject:
    return {
        "type": "image",
        "photoId": str(photo.id),
        "caption": caption,
        "altText": alt_text,
    }


def build_quote(text: str, attribution: str = "") -> JsonObject:
    return {"type": "quote", "text": text, "attribution": attribution}


def build_list(*items: str, is_ordered: bool = False) -> JsonObject:
    return {"type": "list", "isOrdered": is_ordered, "items": list(items)}


def build_question_answer(question: str, *answer_parts: str | JsonObject) -> JsonObject:
    answer = build_rich_text(*answer_parts)
    return {"type": "question_answer", "question": question, "answer": answer}


def build_pattern_facts(
    yarn_weight: str | None = None, needles: str = "", gauge: str = "", sizes: str = ""
) -> JsonObject:
    return {
        "type": "pattern_facts",
        "yarnWeight": yarn_weight,
        "needles": needles,
        "gauge": gauge,
        "sizes": sizes,
    }


def create_draft(editor: User, **fields: object) -> Article:
    """Create an unpublished article that has everything that publishing requires."""
    defaults = {
        "client_id": uuid4(),
        "title": "Untitled",
        "kind": "interview",
        "body_json": [build_paragraph("Cast on.")],
    }
    if "cover_photo_id" not in fields:
        defaults["cover_photo_id"] = create_photo(editor).id
    return service.create_article(editor, ArticleCreateRequest.model_validate(defaults | fields))


def create_published_article(editor: User, **fields: object) -> Article:
    return create_draft(editor, published=True, **fields)
