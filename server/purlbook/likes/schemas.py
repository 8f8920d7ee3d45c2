from purlbook.api.schemas import ApiModel


class LikeState(ApiModel):
    is_liked: bool
    like_count: int
