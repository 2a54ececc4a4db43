from dataclasses import dataclass

from sqlalchemy import select

from fanlight.core.pagination import Page, PageRequest, fetch_page
from fanlight.models.accounts import User
from fanlight.models.notifications import Notification
from fanlight.policies.notifications import (
    EMAILED_CATEGORIES,
    RULES,
    NotificationCategory,
    build_link,
    is_push_enabled,
)
from fanlight.queries.home_cards import HomeCardView, load_home_summaries


@dataclass(frozen=True)
class NotificationView:
    record: Notification
    title: str
    link: str
    is_push_enabled: bool
    home: HomeCardView | None


@dataclass(frozen=True)
class NotificationPreference:
    category: NotificationCategory
    is_push_enabled: bool
    # None when the category sends no e-mail.
    is_email_enabled: bool | None


def list_notifications(user: User, page: PageRequest) -> Page[NotificationView]:
    statement = select(Notification).filter_by(user_id=user.id)
    result = fetch_page(statement, (Notification.created_at, Notification.id), page)
    homes = load_home_summaries(user, {item.home_id for item in result.items if item.home_id})
    views = [
        build_notification_view(item, homes[item.home_id] if item.home_id else None)
        for item in result.items
    ]
    return Page(views, result.next_cursor)


def build_notification_view(
    notification: Notification, home: HomeCardView | None = None
) -> NotificationView:
    return NotificationView(
        record=notification,
        title=RULES[notification.type].title,
        link=build_link(notification),
        is_push_enabled=is_push_enabled(notification),
        home=home,
    )


def list_preferences(user: User) -> list[NotificationPreference]:
    return [
        NotificationPreference(
            category,
            category not in user.muted_push_categories,
            category not in user.muted_email_categories if category in EMAILED_CATEGORIES else None,
        )
        for category in NotificationCategory
    ]
