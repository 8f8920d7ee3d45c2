from datetime import date, datetime
from uuid import UUID

from purlbook.api.schemas import ApiModel, Page


class NotificationResponse(ApiModel):
    id: UUID
    week_start: date
    created_at: datetime


class NotificationPage(Page[NotificationResponse]):
    pass
