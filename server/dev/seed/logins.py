from dataclasses import dataclass


@dataclass(frozen=True)
class Login:
    email: str
    nickname: str
    description: str


KNITTER_LOGIN = Login("wren@example.com", "wrenwool", "a knitter with a full diary")
EDITOR_LOGIN = Login("editor@example.com", "marlowe", "an editor")
EMPTY_LOGIN = Login("new@example.com", "firststitch", "an empty account")
TEST_LOGINS = [KNITTER_LOGIN, EDITOR_LOGIN, EMPTY_LOGIN]
