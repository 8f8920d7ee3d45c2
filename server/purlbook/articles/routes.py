from http import HTTPStatus
from uuid import UUID

from flask import Blueprint

from purlbook.api.authentication import Auth, get_current_user, get_viewer
from purlbook.api.operations import define_operation
from purlbook.api.pagination import PageQuery
from purlbook.articles import queries, service
from purlbook.articles.schemas import (
    ArticleCreateRequest,
    ArticleListQuery,
    ArticlePage,
    ArticleResponse,
    ArticleUpdateRequest,
)

blueprint = Blueprint("articles", __name__)


@blueprint.get("/articles")
@define_operation(auth=Auth.OPTIONAL)
def list_articles(query: ArticleListQuery) -> ArticlePage:
    """List published articles, newest first. Every word of `q` must occur in the title."""
    return queries.list_published_articles(query)


@blueprint.get("/editor/articles")
@define_operation(auth=Auth.EDITOR)
def list_editor_articles(query: PageQuery) -> ArticlePage:
    """List drafts, then published articles."""
    return queries.list_all_articles(query.cursor)


@blueprint.post("/articles")
@define_operation(auth=Auth.EDITOR, status_code=HTTPStatus.CREATED)
def create_article(body: ArticleCreateRequest) -> ArticleResponse:
    article = service.create_article(get_current_user(), body)
    return queries.get_article(get_current_user(), article.id)


@blueprint.get("/articles/<uuid:article_id>")
@define_operation(auth=Auth.OPTIONAL)
def get_article(article_id: UUID) -> ArticleResponse:
    """Return a published article, or a draft if the caller is an editor."""
    return queries.get_article(get_viewer(), article_id)


@blueprint.patch("/articles/<uuid:article_id>")
@define_operation(auth=Auth.EDITOR)
def update_article(article_id: UUID, body: ArticleUpdateRequest) -> ArticleResponse:
    service.update_article(get_current_user(), article_id, body)
    return queries.get_article(get_current_user(), article_id)


@blueprint.delete("/articles/<uuid:article_id>")
@define_operation(auth=Auth.EDITOR, status_code=HTTPStatus.NO_CONTENT)
def delete_article(article_id: UUID) -> None:
    service.delete_article(article_id)
