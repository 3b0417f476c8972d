import flask_migrate
from sqlalchemy import inspect

from crisper.app import create_app
from crisper.database import db
from dev.databases import create_temporary_database


def test_migrations_match_the_models(app):
    result = app.test_cli_runner().invoke(args=["db", "check"])

    assert result.exit_code == 0, result.output


def test_downgrading_every_migration_removes_every_table(settings):
    with create_temporary_database("crisper_test") as database_url:
        app = create_app(settings.model_copy(update={"database_url": database_url}))
        with app.app_context():
            flask_migrate.upgrade()

            flask_migrate.downgrade(revision="base")

            assert inspect(db.engine).get_table_names() == ["alembic_version"]
            db.engine.dispose()
