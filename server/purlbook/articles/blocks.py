"""The typed blocks of an article body.

A block holds plain text and never markup, so the asterisks of knitting instructions need no
escaping. Text may be empty, so that an unfinished draft can be saved.
"""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, AnyUrl, Field, UrlConstraints

from purlbook.api.schemas import MAX_SHORT_TEXT_LENGTH, MULTILINE, SINGLE_LINE, ApiModel
from purlbook.models.enums import YarnWeight

MAX_SENTENCE_LENGTH = 500
MAX_RICH_TEXT_LENGTH = 5000
MAX_SPAN_COUNT = 200
MAX_LIST_ITEM_COUNT = 50
MAX_URL_LENGTH = 2000

Line = Annotated[str, Field(max_length=MAX_SHORT_TEXT_LENGTH), SINGLE_LINE]
Sentence = Annotated[str, Field(max_length=MAX_SENTENCE_LENGTH), SINGLE_LINE]
# Not trimmed, because the spaces between adjacent spans belong to the text.
SpanText = Annotated[
    str,
    Field(max_length=MAX_RICH_TEXT_LENGTH),
    AfterValidator(lambda text: text.replace("\x00", "")),
]


def validate_encoded_length(url: AnyUrl) -> AnyUrl:
    # `UrlConstraints.max_length` measures the input, but the percent-encoded form is stored.
    if len(url) > MAX_URL_LENGTH:
        raise ValueError(f"url must have at most {MAX_URL_LENGTH} characters, got {len(url)}")
    return url


HttpsUrl = Annotated[
    AnyUrl,
    UrlConstraints(allowed_schemes=["https"], max_length=MAX_URL_LENGTH),
    AfterValidator(validate_encoded_length),
]


class TextSpan(ApiModel):
    """A run of text with one format."""

    text: SpanText
    is_bold: bool
    is_italic: bool
    url: HttpsUrl | None


def join_spans(spans: list[TextSpan]) -> str:
    return "".join(span.text for span in spans)


def validate_total_length(spans: list[TextSpan]) -> list[TextSpan]:
    length = len(join_spans(spans))
    if length > MAX_RICH_TEXT_LENGTH:
        raise ValueError(f"text must have at most {MAX_RICH_TEXT_LENGTH} characters, got {length}")
    return spans


RichText = Annotated[
    list[TextSpan], Field(max_length=MAX_SPAN_COUNT), AfterValidator(validate_total_length)
]


class ParagraphBlock(ApiModel):
    type: Literal["paragraph"]
    spans: RichText

    def get_text(self) -> str:
        return join_spans(self.spans)


class HeadingBlock(ApiModel):
    type: Literal["heading"]
    text: Line

    def get_text(self) -> str:
        return self.text


class ImageBlock(ApiModel):
    type: Literal["image"]
    photo_id: UUID
    caption: Sentence
    alt_text: Sentence

    def get_text(self) -> str:
        return self.caption


class QuoteBlock(ApiModel):
    type: Literal["quote"]
    text: Annotated[str, Field(max_length=MAX_SENTENCE_LENGTH), MULTILINE]
    attribution: Line

    def get_text(self) -> str:
        return f"{self.text} {self.attribution}"


class ListBlock(ApiModel):
    type: Literal["list"]
    is_ordered: bool
    items: Annotated[list[Sentence], Field(max_length=MAX_LIST_ITEM_COUNT)]

    def get_text(self) -> str:
        return " ".join(self.items)


class QuestionAnswerBlock(ApiModel):
    type: Literal["question_answer"]
    question: Sentence
    answer: RichText

    def get_text(self) -> str:
        return f"{self.question} {join_spans(self.answer)}"


class PatternFactsBlock(ApiModel):
    type: Literal["pattern_facts"]
    yarn_weight: YarnWeight | None
    needles: Line
    gauge: Line
    sizes: Line

    def get_text(self) -> str:
        return f"{self.yarn_weight or ''} {self.needles} {self.gauge} {self.sizes}"


ArticleBlock = Annotated[
    ParagraphBlock
    | HeadingBlock
    | ImageBlock
    | QuoteBlock
    | ListBlock
    | QuestionAnswerBlock
    | PatternFactsBlock,
    Field(discriminator="type"),
]


def has_content(block: ArticleBlock) -> bool:
    return isinstance(block, ImageBlock) or block.get_text().strip() != ""
