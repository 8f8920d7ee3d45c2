from purlbook.api.pagination import split_page
from purlbook.feed.corrections import find_correction
from purlbook.feed.highlights import find_field_matches
from purlbook.feed.schemas import MAX_RESULT_COUNT, FeedPage, FeedQuery, ResultCount
from purlbook.feed.search import build_search, find_sort_keys
from purlbook.models import User
from purlbook.projects.queries import load_project_cards

FEED_PAGE_SIZE = 20


def build_result_count(match_count: int) -> ResultCount:
    return ResultCount(
        value=min(match_count, MAX_RESULT_COUNT), is_capped=match_count > MAX_RESULT_COUNT
    )


def get_feed_page(viewer: User | None, query: FeedQuery) -> FeedPage:
    search = build_search(viewer, query)
    is_new_search = bool(search.conditions) and not query.cursor
    # One more sort key than needed shows whether the count is capped, or a next page exists.
    limit = (MAX_RESULT_COUNT if is_new_search else FEED_PAGE_SIZE) + 1
    sort_keys = find_sort_keys(search, limit)

    page_keys, next_cursor = split_page(sort_keys, FEED_PAGE_SIZE, tuple)
    cards = load_project_cards(viewer, [sort_key.id for sort_key in page_keys])
    return FeedPage(
        items=cards,
        next_cursor=next_cursor,
        matches={card.id: find_field_matches(card, search.words) for card in cards if search.words},
        count=build_result_count(len(sort_keys)) if is_new_search else None,
        correction=find_correction(viewer, query) if is_new_search and not sort_keys else None,
    )
