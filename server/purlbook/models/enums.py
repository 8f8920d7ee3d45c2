"""Closed value sets shared by the tables and the API schemas."""

from enum import StrEnum, auto


class Role(StrEnum):
    KNITTER = auto()
    EDITOR = auto()


class Language(StrEnum):
    EN = auto()
    KO = auto()


class ProjectStatus(StrEnum):
    PLANNED = auto()
    IN_PROGRESS = auto()
    FINISHED = auto()
    FROGGED = auto()


class ProgressMode(StrEnum):
    PERCENT = auto()
    ROWS = auto()


class Visibility(StrEnum):
    PRIVATE = auto()
    PUBLIC = auto()


class NeedleType(StrEnum):
    STRAIGHT = auto()
    CIRCULAR = auto()
    DPN = auto()
    CROCHET = auto()


class YarnWeight(StrEnum):
    LACE = auto()
    FINGERING = auto()
    SPORT = auto()
    DK = auto()
    WORSTED = auto()
    ARAN = auto()
    BULKY = auto()
    SUPER_BULKY = auto()


class ColorFamily(StrEnum):
    RED = auto()
    ORANGE = auto()
    YELLOW = auto()
    GREEN = auto()
    BLUE = auto()
    PURPLE = auto()
    PINK = auto()
    BROWN = auto()
    GREY = auto()
    BLACK = auto()
    WHITE = auto()
    MULTI = auto()


class ArticleKind(StrEnum):
    INTERVIEW = auto()
    PATTERN_INTRO = auto()


class FlagReason(StrEnum):
    SPAM = auto()
    INAPPROPRIATE = auto()
    COPYRIGHT = auto()
    OTHER = auto()
