from purlbook.account import routes as account
from purlbook.api import health
from purlbook.articles import routes as articles
from purlbook.auth import routes as auth
from purlbook.explore import routes as explore
from purlbook.feed import routes as feed
from purlbook.likes import routes as likes
from purlbook.moderation import routes as moderation
from purlbook.notifications import routes as notifications
from purlbook.photos import routes as photos
from purlbook.projects import routes as projects
from purlbook.reports import routes as reports
from purlbook.steps import routes as steps
from purlbook.users import routes as users

BLUEPRINTS = [
    account.blueprint,
    articles.blueprint,
    auth.blueprint,
    explore.blueprint,
    feed.blueprint,
    health.blueprint,
    likes.blueprint,
    moderation.blueprint,
    notifications.blueprint,
    photos.blueprint,
    projects.blueprint,
    reports.blueprint,
    steps.blueprint,
    users.blueprint,
]
