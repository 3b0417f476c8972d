"""The production entry point, for gunicorn and the flask command."""

import logging

from crisper.app import create_app
from crisper.settings import load_settings

logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
for logger_name in ("crisper", "alembic.runtime.migration"):
    logging.getLogger(logger_name).setLevel(logging.INFO)

app = create_app(load_settings())
