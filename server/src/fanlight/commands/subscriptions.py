import click
from flask.cli import AppGroup

from fanlight.commands.transactions import commit_and_report, get_user
from fanlight.core.integrations import SubscriptionPlan
from fanlight.services import subscriptions

group = AppGroup("subscriptions", help="Grant and revoke Fanlight Plus.")


@group.command("grant")
@click.argument("email")
@click.option("--days", "day_count", type=click.IntRange(1, 3650), default=30, show_default=True)
@click.option(
    "--plan", type=click.Choice(SubscriptionPlan, case_sensitive=False), default="monthly"
)
def grant_subscription(email: str, day_count: int, plan: SubscriptionPlan) -> None:
    """Give the account Fanlight Plus, starting now."""
    with commit_and_report(f"Granted {day_count} days to {email}."):
        subscriptions.grant_subscription(get_user(email), plan, day_count)


@group.command("revoke")
@click.argument("email")
def revoke_subscription(email: str) -> None:
    """End the account's Fanlight Plus now."""
    with commit_and_report(f"Revoked the subscription of {email}."):
        subscriptions.revoke_subscription(get_user(email))
