"""Reads articles as response schemas."""

from uuid import UUID

from sqlalchemy import SQLColumnExpression, select
from sqlalchemy.orm import defer, joinedload, selectinload

from purlbook.api.pagination import Keyset
from purlbook.articles.schemas import ArticleListQuery, ArticlePage, ArticleResponse
from purlbook.database import db
from purlbook.errors import NotFoundError
from purlbook.models import Article, User
from purlbook.models.enums import Role
from purlbook.search_text import split_words

ARTICLE_PAGE_SIZE = 20
PUBLISHED_KEYSET = Keyset(Article.published_at, Article.id)
EDITOR_KEYSET = Keyset((~Article.published).label("is_draft"), Article.updated_at, Article.id)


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


def load_article_page(
    keyset: Keyset, cursor: str | None, *conditions: SQLColumnExpression[bool]
) -> ArticlePage:
    query = select(Article, *keyset.columns).options(defer(Article.body_json, raiseload=True))
    rows, next_cursor = keyset.load_page(query.where(*conditions), cursor, ARTICLE_PAGE_SIZE)
    return ArticlePage(items=[row.Article for row in rows], next_cursor=next_cursor)


def list_published_articles(filters: ArticleListQuery) -> ArticlePage:
    words = split_words(filters.q)
    conditions = [Article.search_text.contains(word, autoescape=True) for word in words]
    if filters.kind:
        conditions.append(Article.kind == filters.kind)
    return load_article_page(PUBLISHED_KEYSET, filters.cursor, Article.published, *conditions)


def list_all_articles(cursor: str | None) -> ArticlePage:
    """List drafts, then published articles, each by latest change."""
    return load_article_page(EDITOR_KEYSET, cursor)
