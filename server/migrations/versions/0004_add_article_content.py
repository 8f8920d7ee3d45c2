"""Add article content"""

import sqlalchemy as sa
from alembic import op

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("articles", sa.Column("related_pattern", sa.Text(), nullable=True))


def downgrade() -> None:
    op.drop_column("articles", "related_pattern")
