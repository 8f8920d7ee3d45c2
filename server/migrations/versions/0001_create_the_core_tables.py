"""Create the core tables"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("key_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_events")),
    )
    op.create_index(
        op.f("ix_rate_limit_events_key_hash_expires_at"),
        "rate_limit_events",
        ["key_hash", "expires_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email_hash", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email_hash", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("nickname", sa.Text(), nullable=True),
        sa.Column("nickname_key", sa.Text(), nullable=True),
        sa.Column("role", sa.String(24), nullable=False),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("notify_reports", sa.Boolean(), nullable=False),
        sa.Column("locale", sa.String(24), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("diary_updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("locale IN ('en', 'ko')", name=op.f("ck_users_language")),
        sa.CheckConstraint("role IN ('knitter', 'editor')", name=op.f("ck_users_role")),
        sa.CheckConstraint(
            "char_length(nickname) BETWEEN 2 AND 20", name=op.f("ck_users_nickname")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("nickname_key", name=op.f("uq_users_nickname_key")),
    )
    op.create_table(
        "articles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("kind", sa.String(24), nullable=False),
        sa.Column("published", sa.Boolean(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "kind IN ('interview', 'pattern_intro')", name=op.f("ck_articles_articlekind")
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_articles_author_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_articles")),
    )
    op.create_index(op.f("ix_articles_author_id"), "articles", ["author_id"], unique=False)
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_distinct_users")),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("week_start", sa.Date(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "user_id", "week_start", name=op.f("uq_notifications_user_id_week_start")
        ),
    )
    op.create_table(
        "projects",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("status", sa.String(24), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("cover_photo_id", sa.Uuid(), nullable=True),
        sa.Column("pattern_name", sa.Text(), nullable=True),
        sa.Column("pattern_designer", sa.Text(), nullable=True),
        sa.Column("pattern_source", sa.Text(), nullable=True),
        sa.Column("garment_size", sa.Text(), nullable=True),
        sa.Column("gauge", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("progress_mode", sa.String(24), nullable=False),
        sa.Column("progress_percent", sa.Integer(), nullable=False),
        sa.Column("rows_done", sa.Integer(), nullable=False),
        sa.Column("rows_total", sa.Integer(), nullable=True),
        sa.Column("restart_count", sa.Integer(), nullable=False),
        sa.Column("visibility", sa.String(24), nullable=False),
        sa.Column("hidden", sa.Boolean(), nullable=False),
        sa.Column("hidden_reasons", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("hidden_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("like_count", sa.Integer(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("last_step_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("brand_keys", postgresql.ARRAY(sa.Text(collation="C")), nullable=False),
        sa.Column("color_families", postgresql.ARRAY(sa.Text(collation="C")), nullable=False),
        sa.Column("yarn_weights", postgresql.ARRAY(sa.Text(collation="C")), nullable=False),
        sa.CheckConstraint(
            "progress_mode = 'percent' OR rows_total IS NOT NULL",
            name=op.f("ck_projects_rows_mode"),
        ),
        sa.CheckConstraint(
            "progress_mode IN ('percent', 'rows')", name=op.f("ck_projects_progressmode")
        ),
        sa.CheckConstraint(
            "status IN ('planned', 'in_progress', 'finished', 'frogged')",
            name=op.f("ck_projects_projectstatus"),
        ),
        sa.CheckConstraint(
            "visibility IN ('private', 'public')", name=op.f("ck_projects_visibility")
        ),
        sa.CheckConstraint("char_length(title) BETWEEN 1 AND 60", name=op.f("ck_projects_title")),
        sa.CheckConstraint("end_date >= start_date", name=op.f("ck_projects_date_order")),
        sa.CheckConstraint("like_count >= 0", name=op.f("ck_projects_like_count")),
        sa.CheckConstraint(
            "progress_percent BETWEEN 0 AND 100", name=op.f("ck_projects_progress_percent")
        ),
        sa.CheckConstraint("rows_done BETWEEN 0 AND 1000000", name=op.f("ck_projects_rows_done")),
        sa.CheckConstraint("rows_total BETWEEN 1 AND 1000000", name=op.f("ck_projects_rows_total")),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_projects_owner_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_projects")),
    )
    op.create_index(
        op.f("ix_projects_cover_photo_id"), "projects", ["cover_photo_id"], unique=False
    )
    op.create_index(
        op.f("ix_projects_owner_id_created_at_id"),
        "projects",
        ["owner_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_projects_hidden_at_id"),
        "projects",
        ["hidden_at", "id"],
        unique=False,
        postgresql_where=sa.text("hidden"),
    )
    op.create_index(
        "ix_projects_public_last_step_at",
        "projects",
        ["last_step_at", "id"],
        unique=False,
        postgresql_where=sa.text("visibility = 'public' AND NOT hidden"),
    )
    op.create_table(
        "user_sessions",
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "flags",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.String(24), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "reason IN ('spam', 'inappropriate', 'copyright', 'other')",
            name=op.f("ck_flags_flagreason"),
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_flags_project_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_flags_reporter_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_flags")),
    )
    op.create_index(op.f("ix_flags_project_id"), "flags", ["project_id"], unique=False)
    op.create_index(op.f("ix_flags_reporter_id"), "flags", ["reporter_id"], unique=False)
    op.create_index(
        "uq_flags_open",
        "flags",
        ["project_id", "reporter_id"],
        unique=True,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_table(
        "likes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_likes_project_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_likes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "project_id", name=op.f("pk_likes")),
    )
    op.create_index(
        op.f("ix_likes_user_id_created_at"), "likes", ["user_id", "created_at"], unique=False
    )
    op.create_table(
        "needles",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("size_mm", sa.Numeric(precision=4, scale=2, asdecimal=False), nullable=False),
        sa.Column("type", sa.String(24), nullable=False),
        sa.CheckConstraint(
            "type IN ('straight', 'circular', 'dpn', 'crochet')", name=op.f("ck_needles_needletype")
        ),
        sa.CheckConstraint("size_mm BETWEEN 1.5 AND 25", name=op.f("ck_needles_size_mm")),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_needles_project_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_needles")),
    )
    op.create_index(op.f("ix_needles_project_id"), "needles", ["project_id"], unique=False)
    op.create_table(
        "steps",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("rows_added", sa.Integer(), nullable=True),
        sa.Column("progress_after", sa.Integer(), nullable=True),
        sa.Column("restart_count", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("char_length(note) <= 1000", name=op.f("ck_steps_note")),
        sa.CheckConstraint(
            "progress_after BETWEEN 0 AND 100", name=op.f("ck_steps_progress_after")
        ),
        sa.CheckConstraint("rows_added BETWEEN 0 AND 10000", name=op.f("ck_steps_rows_added")),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_steps_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_steps_project_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_steps")),
    )
    op.create_index(op.f("ix_steps_owner_id_date"), "steps", ["owner_id", "date"], unique=False)
    op.create_index(
        "ix_steps_timeline", "steps", ["project_id", "date", "created_at", "id"], unique=False
    )
    op.create_table(
        "yarns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column("brand", sa.Text(), nullable=False),
        sa.Column("brand_key", sa.Text(), nullable=False),
        sa.Column("line", sa.Text(), nullable=True),
        sa.Column("color_name", sa.Text(), nullable=True),
        sa.Column("color_hex", sa.Text(), nullable=True),
        sa.Column("color_family", sa.String(24), nullable=False),
        sa.Column("weight", sa.String(24), nullable=False),
        sa.Column("skeins", sa.Double(), nullable=True),
        sa.Column("dye_lot", sa.Text(), nullable=True),
        sa.CheckConstraint(
            "color_family IN ('red', 'orange', 'yellow', 'green', 'blue', 'purple', "
            "'pink', 'brown', 'grey', 'black', 'white', 'multi')",
            name=op.f("ck_yarns_colorfamily"),
        ),
        sa.CheckConstraint("color_hex ~ '^#[0-9A-F]{6}$'", name=op.f("ck_yarns_color_hex")),
        sa.CheckConstraint(
            "weight IN ('lace', 'fingering', 'sport', 'dk', 'worsted', 'aran', "
            "'bulky', 'super_bulky')",
            name=op.f("ck_yarns_yarnweight"),
        ),
        sa.CheckConstraint("skeins >= 0", name=op.f("ck_yarns_skeins")),
        sa.ForeignKeyConstraint(
            ["project_id"], ["projects.id"], name=op.f("fk_yarns_project_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_yarns")),
    )
    op.create_index(op.f("ix_yarns_project_id"), "yarns", ["project_id"], unique=False)
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("step_id", sa.Uuid(), nullable=True),
        sa.Column("pattern_project_id", sa.Uuid(), nullable=True),
        sa.Column("avatar_user_id", sa.Uuid(), nullable=True),
        sa.Column("article_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(step_id, pattern_project_id, avatar_user_id, article_id) <= 1",
            name=op.f("ck_photos_single_parent"),
        ),
        sa.ForeignKeyConstraint(
            ["article_id"], ["articles.id"], name=op.f("fk_photos_article_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["avatar_user_id"],
            ["users.id"],
            name=op.f("fk_photos_avatar_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_photos_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["pattern_project_id"],
            ["projects.id"],
            name=op.f("fk_photos_pattern_project_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["step_id"], ["steps.id"], name=op.f("fk_photos_step_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
        sa.UniqueConstraint("avatar_user_id", name=op.f("uq_photos_avatar_user_id")),
        sa.UniqueConstraint("pattern_project_id", name=op.f("uq_photos_pattern_project_id")),
        sa.UniqueConstraint("storage_key", name=op.f("uq_photos_storage_key")),
    )
    op.create_index(op.f("ix_photos_article_id"), "photos", ["article_id"], unique=False)
    op.create_index(op.f("ix_photos_owner_id"), "photos", ["owner_id"], unique=False)
    op.create_index(op.f("ix_photos_step_id"), "photos", ["step_id"], unique=False)
    # projects and photos refer to each other, so this key is added after both exist.
    op.create_foreign_key(
        op.f("fk_projects_cover_photo_id"),
        "projects",
        "photos",
        ["cover_photo_id"],
        ["id"],
        ondelete="SET NULL",
    )
    # Free space in each page lets like_count updates skip index maintenance (HOT updates).
    op.execute("ALTER TABLE projects SET (fillfactor = 85)")
    # A like clears its page's all-visible bit, which index-only scans need and only VACUUM sets.
    op.execute("ALTER TABLE projects SET (autovacuum_vacuum_scale_factor = 0.01)")


def downgrade() -> None:
    op.drop_constraint(op.f("fk_projects_cover_photo_id"), "projects")
    op.drop_table("photos")
    op.drop_table("yarns")
    op.drop_table("steps")
    op.drop_table("needles")
    op.drop_table("likes")
    op.drop_table("flags")
    op.drop_table("user_sessions")
    op.drop_table("projects")
    op.drop_table("notifications")
    op.drop_table("blocks")
    op.drop_table("articles")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_table("rate_limit_events")
