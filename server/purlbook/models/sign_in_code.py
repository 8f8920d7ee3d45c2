from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from purlbook.database import Base


class SignInCode(Base):
    """The one valid code of an email address. Both are stored as keyed hashes."""

    __tablename__ = "sign_in_codes"

    email_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
