"""Add feed search"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"

IS_PUBLIC = sa.text("visibility = 'public' AND NOT hidden")
YARN_LABEL_COLUMNS = ("brand", "line", "color_name")

# The high COST makes the planner read the index instead of calling the function for each row.
CREATE_EXTRACT_NGRAMS = """
    CREATE FUNCTION extract_ngrams(document text) RETURNS text[]
    LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 10000
    RETURN ARRAY(
        SELECT substr(word, generate_series(1, length(word) - ngram_length + 1), ngram_length)
        FROM string_to_table(document, ' ') AS word, generate_series(1, 3) AS ngram_length
    )
"""


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS fuzzystrmatch")
    op.execute(CREATE_EXTRACT_NGRAMS)

    kind_type = sa.Enum(
        "brand",
        "line",
        "color",
        "pattern",
        "word",
        name="searchtermkind",
        native_enum=False,
        create_constraint=True,
        length=24,
    )
    op.create_table(
        "search_terms",
        sa.Column("kind", kind_type, nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("key", sa.Text(collation="C"), nullable=False),
        sa.Column("use_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("kind", "label", name=op.f("pk_search_terms")),
    )
    op.create_index(
        "ix_search_terms_kind_key_length", "search_terms", ["kind", sa.text("char_length(key)")]
    )
    op.create_index(
        "ix_projects_public_search",
        "projects",
        [
            sa.text('extract_ngrams(search_text COLLATE "C")'),
            "brand_keys",
            "color_families",
            "yarn_weights",
            sa.text("(ARRAY[status])"),
        ],
        postgresql_using="gin",
        postgresql_where=IS_PUBLIC,
        postgresql_with={"fastupdate": "off"},
    )
    op.create_index(
        "ix_projects_public_pattern_name", "projects", ["pattern_name"], postgresql_where=IS_PUBLIC
    )
    for column_name in YARN_LABEL_COLUMNS:
        op.create_index(f"ix_yarns_{column_name}", "yarns", [column_name, "project_id"])


def downgrade() -> None:
    for column_name in YARN_LABEL_COLUMNS:
        op.drop_index(f"ix_yarns_{column_name}")
    op.drop_index("ix_projects_public_pattern_name")
    op.drop_index("ix_projects_public_search")
    op.drop_table("search_terms")
    op.execute("DROP FUNCTION extract_ngrams")
