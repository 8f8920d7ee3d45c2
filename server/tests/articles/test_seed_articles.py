from collections import Counter

from dev.seed.articles import seed_articles


def test_seed_publishes_three_articles_of_each_kind(editor, visitor_client):
    seed_articles(editor)

    articles = visitor_client.get("/articles").json["items"]

    assert Counter(article["kind"] for article in articles) == {"interview": 3, "pattern_intro": 3}
