from purlbook.models.article import Article
from purlbook.models.block import Block
from purlbook.models.flag import Flag
from purlbook.models.like import Like
from purlbook.models.needle import Needle
from purlbook.models.notification import Notification
from purlbook.models.photo import Photo
from purlbook.models.project import Project
from purlbook.models.rate_limit_event import RateLimitEvent
from purlbook.models.recent_like_bound import RecentLikeBound
from purlbook.models.report import Report
from purlbook.models.search_term import SearchTerm
from purlbook.models.sign_in_code import SignInCode
from purlbook.models.step import Step
from purlbook.models.trend_snapshot import TrendSnapshot
from purlbook.models.user import User
from purlbook.models.user_session import UserSession
from purlbook.models.yarn import Yarn

__all__ = [
    "Article",
    "Block",
    "Flag",
    "Like",
    "Needle",
    "Notification",
    "Photo",
    "Project",
    "RateLimitEvent",
    "RecentLikeBound",
    "Report",
    "SearchTerm",
    "SignInCode",
    "Step",
    "TrendSnapshot",
    "User",
    "UserSession",
    "Yarn",
]
