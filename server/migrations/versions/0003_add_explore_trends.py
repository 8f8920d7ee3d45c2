"""Add Explore trends"""

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

CREATE_LIKE_BOUND_TRIGGER = """
CREATE FUNCTION increment_like_bounds() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO recent_like_bounds (project_id, max_like_count)
    SELECT project_id, count(*) FROM new_likes GROUP BY project_id
    ON CONFLICT (project_id) DO UPDATE
    SET max_like_count = recent_like_bounds.max_like_count + excluded.max_like_count;
    RETURN NULL;
END
$$;

CREATE TRIGGER increment_like_bounds AFTER INSERT ON likes REFERENCING NEW TABLE AS new_likes
FOR EACH STATEMENT EXECUTE FUNCTION increment_like_bounds();

INSERT INTO recent_like_bounds (project_id, max_like_count)
SELECT project_id, count(*) FROM likes GROUP BY project_id;
"""


def upgrade() -> None:
    op.create_table(
        "trend_snapshots",
        sa.Column("day", sa.Date(), nullable=False),
        sa.Column("kind", sa.String(24), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("rank", sa.Integer(), nullable=False),
        sa.Column("project_count", sa.Integer(), nullable=False),
        sa.CheckConstraint("kind IN ('brand', 'color')", name=op.f("ck_trend_snapshots_trendkind")),
        sa.PrimaryKeyConstraint("day", "kind", "key", name=op.f("pk_trend_snapshots")),
    )
    op.create_index(
        "ix_projects_public_trends",
        "projects",
        ["last_step_at"],
        postgresql_include=["id", "brand_keys", "color_families"],
        postgresql_where=sa.text("visibility = 'public' AND NOT hidden"),
    )
    op.create_index(
        "ix_yarns_spellings", "yarns", ["project_id"], postgresql_include=["brand_key", "brand"]
    )

    op.create_table(
        "recent_like_bounds",
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("max_like_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["projects.id"],
            name=op.f("fk_recent_like_bounds_project_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("project_id", name=op.f("pk_recent_like_bounds")),
    )
    op.create_index(
        op.f("ix_recent_like_bounds_max_like_count"), "recent_like_bounds", ["max_like_count"]
    )
    op.create_index("ix_likes_project_id_created_at", "likes", ["project_id", "created_at"])
    op.execute(CREATE_LIKE_BOUND_TRIGGER)


def downgrade() -> None:
    op.execute("DROP FUNCTION increment_like_bounds CASCADE")
    op.drop_index("ix_likes_project_id_created_at")
    op.drop_table("recent_like_bounds")
    op.drop_index("ix_yarns_spellings")
    op.drop_index("ix_projects_public_trends")
    op.drop_table("trend_snapshots")
