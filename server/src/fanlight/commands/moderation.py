import json
from uuid import UUID

import click
from flask.cli import AppGroup

from fanlight.commands.transactions import commit_and_report
from fanlight.core.database import get_row
from fanlight.models.accounts import User
from fanlight.queries.safety import list_open_reports, load_reported_content
from fanlight.services import moderation, pull_out_marks

group = AppGroup("moderation", help="Handle reports, listings, accounts and marks.")


@group.command("list-reports")
def list_reports() -> None:
    """Print each open report and what it reports as a line of JSON, oldest first."""
    for report in list_open_reports():
        names = ("id", "created_at", "reporter_id", "target_type", "target_id", "reason", "details")
        values = {name: getattr(report, name) for name in names}
        click.echo(json.dumps({**values, "content": load_reported_content(report)}, default=str))


@group.command("resolve-report")
@click.argument("report_id", type=click.UUID)
@click.argument("resolution")
def resolve_report(report_id: UUID, resolution: str) -> None:
    """Close a report, recording what was decided."""
    with commit_and_report(f"Resolved report {report_id}."):
        moderation.resolve_report(report_id, resolution)


@group.command("take-down-home")
@click.argument("home_id", type=click.UUID)
def take_down_home(home_id: UUID) -> None:
    """Withdraw a listing, and stop its seller from relisting it."""
    with commit_and_report(f"Took down home {home_id}."):
        moderation.take_down_home(home_id)


@group.command("restore-home")
@click.argument("home_id", type=click.UUID)
def restore_home(home_id: UUID) -> None:
    """Let the seller relist a home that was taken down."""
    with commit_and_report(f"Restored home {home_id}."):
        moderation.restore_home(home_id)


@group.command("suspend-user")
@click.argument("user_id", type=click.UUID)
def suspend_user(user_id: UUID) -> None:
    """Sign the account out, refuse its sign-ins, and close its listings, viewings and offers."""
    with commit_and_report(f"Suspended user {user_id}."):
        moderation.suspend_user(get_row(User, user_id))


@group.command("restore-user")
@click.argument("user_id", type=click.UUID)
def restore_user(user_id: UUID) -> None:
    """Let a suspended account sign in again."""
    with commit_and_report(f"Restored user {user_id}."):
        moderation.restore_user(get_row(User, user_id))


@group.command("remove-mark")
@click.argument("mark_id", type=click.UUID)
def remove_mark(mark_id: UUID) -> None:
    """Remove a pull-out mark from a buyer's profile."""
    with commit_and_report(f"Removed mark {mark_id}."):
        pull_out_marks.remove_mark(mark_id)
