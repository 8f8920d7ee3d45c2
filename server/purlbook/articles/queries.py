"""Reads articles as response schemas."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select, tuple_
from sqlalchemy.orm import defer, joinedload, selectinload

from purlbook.api.pagination import TIMESTAMP_SORT_KEY, decode_cursor, split_page
from purlbook.api.schemas import UtcTimestamp
from purlbook.articles.schemas import ArticleListQuery, ArticlePage, ArticleResponse
from purlbook.database import db
from purlbook.errors import NotFoundError
from purlbook.models import Article, User
from purlbook.models.enums import Role
from purlbook.search_text import normalize_search_text

ARTICLE_PAGE_SIZE = 20
EDITOR_SORT_KEY = TypeAdapter(tuple[bool, UtcTimestamp, UUID])

SUMMARY_QUERY = (
    select(Article).options(defer(Article.body_json, raiseload=True)).limit(ARTICLE_PAGE_SIZE + 1)
)


def get_article(viewer: User | None, article_id: UUID) -> ArticleResponse:
    query = (
        select(Article)
        .where(Article.id == article_id)
        .options(joinedload(Article.author), selectinload(Article.photos))
    )
    if viewer is None or viewer.role != Role.EDITOR:
        query = query.where(Article.published)

    article = db.session.scalar(query)
    if article is None:
        raise NotFoundError("article", article_id)
    return ArticleResponse.model_validate(article)


def list_published_articles(filters: ArticleListQuery) -> ArticlePage:
    query = SUMMARY_QUERY.where(Article.published).order_by(
        Article.published_at.desc(), Article.id.desc()
    )
    if filters.kind:
        query = query.where(Article.kind == filters.kind)
    for word in normalize_search_text(filters.q).split():
        query = query.where(Article.search_text.contains(word, autoescape=True))
    if filters.cursor:
        sort_key = tuple_(Article.published_at, Article.id)
        query = query.where(sort_key < decode_cursor(filters.cursor, TIMESTAMP_SORT_KEY))

    articles, next_cursor = split_page(
        db.session.scalars(query).all(),
        ARTICLE_PAGE_SIZE,
        lambda article: (article.published_at, article.id),
    )
    return ArticlePage(items=articles, next_cursor=next_cursor)


def list_all_articles(cursor: str | None) -> ArticlePage:
    """List drafts, then published articles, each by latest change."""
    sort_columns = (~Article.published, Article.updated_at, Article.id)
    query = SUMMARY_QUERY.order_by(*(column.desc() for column in sort_columns))
    if cursor:
        query = query.where(tuple_(*sort_columns) < decode_cursor(cursor, EDITOR_SORT_KEY))

    articles, next_cursor = split_page(
        db.session.scalars(query).all(),
        ARTICLE_PAGE_SIZE,
        lambda article: (not article.published, article.updated_at, article.id),
    )
    return ArticlePage(items=articles, next_cursor=next_cursor)
