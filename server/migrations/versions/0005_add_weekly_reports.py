"""Add weekly reports"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def build_enum_type(name: str, values: str) -> sa.Enum:
    return sa.Enum(*values.split(), name=name, native_enum=False, create_constraint=True, length=24)


def upgrade() -> None:
    character_key = build_enum_type(
        "characterkey", "sleepy_sheep finisher_fox speedy_squirrel multitask_octopus steady_bear"
    )
    color_family = build_enum_type(
        "colorfamily", "red orange yellow green blue purple pink brown grey black white multi"
    )
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("character_key", character_key, nullable=False),
        sa.Column("steps_logged", sa.Integer(), nullable=False),
        sa.Column("rows_knitted", sa.Integer(), nullable=False),
        sa.Column("rows_by_day", sa.ARRAY(sa.Integer()), nullable=False),
        sa.Column("projects_finished", sa.Integer(), nullable=False),
        sa.Column("projects_worked_on", sa.Integer(), nullable=False),
        sa.Column("top_color_family", color_family, nullable=True),
        sa.Column("featured_project_id", sa.Uuid(), nullable=True),
        sa.Column("diary_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "extract(isodow FROM week_start) = 1", name=op.f("ck_reports_week_start")
        ),
        sa.ForeignKeyConstraint(
            ["featured_project_id"],
            ["projects.id"],
            name=op.f("fk_reports_featured_project_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reports_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
        sa.UniqueConstraint("user_id", "week_start", name=op.f("uq_reports_user_id_week_start")),
    )
    op.create_index(op.f("ix_reports_featured_project_id"), "reports", ["featured_project_id"])
    op.create_index("ix_users_time_zone_id", "users", ["time_zone", "id"])
    op.drop_constraint(op.f("uq_notifications_user_id_week_start"), "notifications")
    op.create_unique_constraint(op.f("uq_notifications_user_id"), "notifications", ["user_id"])


def downgrade() -> None:
    op.drop_constraint(op.f("uq_notifications_user_id"), "notifications")
    op.create_unique_constraint(
        op.f("uq_notifications_user_id_week_start"), "notifications", ["user_id", "week_start"]
    )
    op.drop_index("ix_users_time_zone_id", table_name="users")
    op.drop_table("reports")
