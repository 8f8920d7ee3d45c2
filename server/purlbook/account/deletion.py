"""Deletes an account in one transaction. Foreign keys cascade to the records not named here."""

from sqlalchemy import delete, func, select, update

from purlbook.account.derived_texts import delete_unused_brand_history, delete_unused_terms
from purlbook.auth.service import EMAIL_LIMIT
from purlbook.database import db
from purlbook.feed.vocabulary import count_terms
from purlbook.hashing import compute_keyed_hash
from purlbook.models import Article, Like, Photo, Project, SignInCode, User
from purlbook.moderation.flags import FLAG_RATE_LIMIT
from purlbook.photos.attachments import delete_photos
from purlbook.photos.service import UPLOAD_LIMIT
from purlbook.rate_limits import reset_rate_limit
from purlbook.user_locks import lock_user


def wait_for_other_deletions() -> None:
    """Serialise deletions: users who liked, flagged or blocked each other would deadlock."""
    lock_key = func.hashtextextended("account deletion", 0)
    db.session.execute(select(func.pg_advisory_xact_lock(lock_key)))


def release_article_photos(user: User) -> None:
    """Clear the owner of the article photos of `user`, so that they stay with their articles."""
    is_article_photo = (Photo.owner_id == user.id) & Photo.article_id.is_not(None)
    has_photo = Article.id.in_(select(Photo.article_id).where(is_article_photo))

    # An article write locks the article before its photos, so this uses the same order.
    db.session.execute(
        select(Article.id).where(has_photo | (Article.author_id == user.id)).with_for_update()
    )
    db.session.execute(update(Photo).where(is_article_photo).values(owner_id=None))


def decrement_like_counts(user: User) -> None:
    is_liked = Project.id.in_(select(Like.project_id).where(Like.user_id == user.id))
    db.session.execute(update(Project).where(is_liked).values(like_count=Project.like_count - 1))


def delete_hashed_records(user: User) -> None:
    """Delete the records that identify `user` by a keyed hash instead of a foreign key."""
    email_hash = compute_keyed_hash(user.email)
    db.session.execute(delete(SignInCode).where(SignInCode.email_hash == email_hash))
    reset_rate_limit(EMAIL_LIMIT, user.email)
    reset_rate_limit(FLAG_RATE_LIMIT, user.id)
    reset_rate_limit(UPLOAD_LIMIT, user.id)


def delete_account(user: User) -> None:
    wait_for_other_deletions()
    # A sign-in locks its code before the user, so this uses the same order.
    delete_hashed_records(user)
    # From here no like, upload or diary write of `user` can commit, so the counts are exact.
    lock_user(user)
    # Private projects count too: their terms remain from when they were public.
    own_term_counts = count_terms(Project.owner_id == user.id)

    release_article_photos(user)
    delete_photos(Photo.owner_id == user.id)
    decrement_like_counts(user)
    db.session.execute(delete(User).where(User.id == user.id))

    delete_unused_terms(own_term_counts)
    delete_unused_brand_history(own_term_counts)
    db.session.commit()
