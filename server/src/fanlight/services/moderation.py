"""An operator's actions."""

from uuid import UUID

from fanlight.core.clock import get_now
from fanlight.core.database import lock_row
from fanlight.models.accounts import User
from fanlight.models.homes import Home
from fanlight.models.notifications import NotificationType
from fanlight.models.safety import Report
from fanlight.services.account_closure import close_account_activity, unlist_home
from fanlight.services.notifications import notify_users


def resolve_report(report_id: UUID, resolution: str) -> None:
    report = lock_row(Report, report_id)
    report.resolution = resolution
    report.resolved_at = get_now()


def take_down_home(home_id: UUID) -> None:
    home = lock_row(Home, home_id)
    unlist_home(home)
    home.taken_down_at = get_now()
    body = "Your listing was taken down because it broke our terms. Contact support to appeal."
    notify_users(home.seller_ids, NotificationType.LISTING_TAKEN_DOWN, body, home_id=home.id)


def restore_home(home_id: UUID) -> None:
    """Let the seller list the home again."""
    lock_row(Home, home_id).taken_down_at = None


def suspend_user(user: User) -> None:
    close_account_activity(user)
    user.suspended_at = get_now()


def restore_user(user: User) -> None:
    user.suspended_at = None
