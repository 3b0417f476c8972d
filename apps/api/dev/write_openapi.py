"""Writes openapi.json from the server's schemas. It needs no database and no settings."""

import json
import secrets

from apiflask import APIFlask
from pydantic import SecretStr

from crisper.app import create_app
from crisper.settings import Settings
from dev.live_server import API_DIRECTORY

OPENAPI_PATH = API_DIRECTORY / "openapi.json"


def create_offline_app() -> APIFlask:
    """Create an app whose routes and schemas can be inspected. It never connects."""
    secret_key = SecretStr(secrets.token_hex())
    return create_app(Settings(database_url="postgresql://", secret_key=secret_key))


def render_openapi_document() -> str:
    app = create_offline_app()
    with app.app_context():
        return json.dumps(app.spec, indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8")
