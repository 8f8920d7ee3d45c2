"""Add article content"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    for column in (
        sa.Column("cover_photo_id", sa.Uuid(), nullable=True),
        sa.Column("body_json", JSONB(), server_default="[]", nullable=False),
        sa.Column("related_pattern", sa.Text(), nullable=True),
        sa.Column("revision", sa.Integer(), server_default="1", nullable=False),
        sa.Column("search_text", sa.Text(), server_default="", nullable=False),
        sa.Column("reading_minutes", sa.Integer(), server_default="1", nullable=False),
    ):
        op.add_column("articles", column)

    op.create_foreign_key(
        op.f("fk_articles_cover_photo_id"),
        "articles",
        "photos",
        ["cover_photo_id"],
        ["id"],
        deferrable=True,
        initially="DEFERRED",
    )
    op.create_check_constraint(op.f("ck_articles_title"), "articles", "char_length(title) <= 120")
    op.create_check_constraint(
        op.f("ck_articles_complete_when_published"),
        "articles",
        "NOT published OR (title <> '' AND cover_photo_id IS NOT NULL"
        " AND body_json <> '[]' AND published_at IS NOT NULL)",
    )
    op.create_index(op.f("ix_articles_cover_photo_id"), "articles", ["cover_photo_id"])
    op.create_index(
        op.f("ix_articles_published_at_id"),
        "articles",
        ["published_at", "id"],
        postgresql_where=sa.text("published"),
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_articles_published_at_id"), "articles")
    op.drop_constraint(op.f("ck_articles_complete_when_published"), "articles")
    op.drop_constraint(op.f("ck_articles_title"), "articles")
    for column_name in (
        "reading_minutes",
        "search_text",
        "revision",
        "related_pattern",
        "body_json",
        "cover_photo_id",
    ):
        op.drop_column("articles", column_name)
