"""Creates, migrates and seeds the development database. Run with `python -m dev.prepare`."""

import click

from dev.app import create_dev_app
from dev.database import prepare_database
from dev.seed.accounts import TEST_LOGINS
from dev.seed.demo import seed_demo_data
from dev.settings import DevSettings
from fanlight.core.database import db, has_rows
from fanlight.core.settings import load_settings
from fanlight.models.accounts import User


@click.command()
@click.option("--reset", is_flag=True, help="Delete the database and its files first.")
def prepare_environment(reset: bool) -> None:
    settings = load_settings(DevSettings)
    prepare_database(settings, reset=reset)
    with create_dev_app(settings).app_context():
        if not has_rows(User.id.is_not(None)):
            seed_demo_data()
            db.session.commit()
    click.echo(f"API      http://{settings.dev_host}:{settings.dev_api_port}")
    click.echo("Preview  http://127.0.0.1:5173\nMetro    http://127.0.0.1:8081\n\nTest logins")
    for login in TEST_LOGINS:
        click.echo(f"  {login['label']:<14} {login['email']:<30} {login['password']}")


if __name__ == "__main__":
    prepare_environment()
