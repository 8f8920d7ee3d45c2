from uuid import UUID

from purlbook.dependencies import Mail, PushPayload


class FakeMailer:
    def __init__(self) -> None:
        self.sent_mails: list[Mail] = []

    def send(self, mail: Mail) -> None:
        self.sent_mails.append(mail)
        print(f"Mail to {mail.recipient}: {mail.subject}", flush=True)


class FakePushGateway:
    def __init__(self) -> None:
        self.sent_pushes: list[tuple[UUID, PushPayload]] = []

    def send(self, user_id: UUID, payload: PushPayload) -> None:
        self.sent_pushes.append((user_id, payload))
