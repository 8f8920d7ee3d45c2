"""Assembles the Explore response from the live rankings and their history."""

from collections.abc import Sequence
from datetime import datetime

from purlbook.clock import get_utc_now
from purlbook.explore.history import TrendHistory, load_history
from purlbook.explore.project_ranking import rank_projects
from purlbook.explore.rising_color import compute_shares, load_rising_color
from purlbook.explore.schemas import BrandTrend, ColorTrend, ExploreResponse, PopularProject
from purlbook.explore.yarn_rankings import (
    TOP_BRAND_COUNT,
    RankingEntry,
    load_brand_names,
    rank_brands,
    rank_colors,
)
from purlbook.models import User
from purlbook.models.enums import ColorFamily
from purlbook.models.trend_snapshot import TrendKind
from purlbook.projects.queries import load_project_cards


def load_popular_projects(viewer: User | None, now: datetime) -> list[PopularProject]:
    like_count_by_id = rank_projects(viewer, now)
    return [
        PopularProject(**dict(card), recent_like_count=like_count_by_id[card.id])
        for card in load_project_cards(viewer, list(like_count_by_id))
    ]


def load_brand_trends(now: datetime) -> list[BrandTrend]:
    ranking = rank_brands(now, TOP_BRAND_COUNT)
    name_by_key = load_brand_names([entry.key for entry in ranking], now)
    history = load_history(TrendKind.BRAND, ranking, now.date())
    return [
        BrandTrend(
            **dict(history.build_trend(entry)),
            name=name_by_key[entry.key],
            history=history.build_points(entry),
        )
        for entry in ranking
        # A brand has no name when its last project left the counts between the two queries.
        if entry.key in name_by_key
    ]


def build_color_trends(ranking: Sequence[RankingEntry], history: TrendHistory) -> list[ColorTrend]:
    shares = compute_shares({entry.key: entry.project_count for entry in ranking})
    return [
        ColorTrend(
            **dict(history.build_trend(entry)),
            family=ColorFamily(entry.key),
            share=float(shares[entry.key]),
        )
        for entry in ranking
    ]


def get_trends(viewer: User | None) -> ExploreResponse:
    now = get_utc_now()
    color_ranking = rank_colors(now)
    color_history = load_history(TrendKind.COLOR, color_ranking, now.date())
    return ExploreResponse(
        projects=load_popular_projects(viewer, now),
        brands=load_brand_trends(now),
        colors=build_color_trends(color_ranking, color_history),
        rising_color=load_rising_color(viewer, color_ranking, color_history, now),
    )
