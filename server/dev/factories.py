"""Creates records through the production services, for tests and the development seed.

Keyword arguments are request fields or columns in snake_case; irrelevant ones have defaults.
"""

from io import BytesIO
from uuid import uuid4

from PIL import Image

from purlbook.database import Base, db
from purlbook.models import Block, Photo, Project, Step, User
from purlbook.photos.service import store_photo
from purlbook.projects import service as projects
from purlbook.projects.schemas import ProjectCreateRequest
from purlbook.steps import service as steps
from purlbook.steps.schemas import StepCreateRequest
from purlbook.users.service import build_nickname_key


def save_record(record: Base, **columns: object) -> None:
    """Commit `record` with `columns` set directly, for states that no single request produces."""
    for name, value in columns.items():
        setattr(record, name, value)
    db.session.add(record)
    db.session.commit()


def create_user(nickname: str | None = None, **columns: object) -> User:
    suffix = uuid4().hex[:8]
    nickname = nickname or f"knitter{suffix}"
    user = User(
        email=f"knitter-{suffix}@example.com",
        nickname=nickname,
        nickname_key=build_nickname_key(nickname),
    )
    save_record(user, **columns)
    return user


def create_block(blocker: User, blocked: User) -> None:
    save_record(Block(blocker_id=blocker.id, blocked_id=blocked.id))


def build_yarn(**fields: object) -> dict[str, object]:
    """Return a yarn for a request body. `fields` use the API's camelCase names."""
    return {"brand": "Harbour Mill", "colorFamily": "blue", "weight": "worsted", **fields}


def create_project(owner: User, **fields: object) -> Project:
    defaults = {"client_id": uuid4(), "title": "Untitled"}
    return projects.create_project(owner, ProjectCreateRequest.model_validate(defaults | fields))


def create_public_project(owner: User, **fields: object) -> Project:
    return create_project(owner, visibility="public", **fields)


def create_step(project: Project, **fields: object) -> Step:
    owner = db.session.get_one(User, project.owner_id)
    body = StepCreateRequest.model_validate({"client_id": uuid4(), **fields})
    return steps.create_step(owner, project.id, body)


def build_jpeg(size: tuple[int, int] = (40, 30), mode: str = "RGB", **options: object) -> bytes:
    buffer = BytesIO()
    Image.new("RGB", size, "steelblue").convert(mode).save(buffer, "JPEG", **options)
    return buffer.getvalue()


def create_photo(owner: User, data: bytes | None = None) -> Photo:
    """Create an unattached upload."""
    return store_photo(owner, uuid4(), data or build_jpeg())
