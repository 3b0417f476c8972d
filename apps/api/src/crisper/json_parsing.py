"""Makes every unparsable JSON body a validation error."""

from typing import NoReturn

from flask import Request
from flask.json.provider import DefaultJSONProvider

from crisper.errors import ValidationFailedError


class DepthSafeJsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: object) -> object:
        try:
            return super().loads(s, **kwargs)
        except RecursionError as error:
            raise ValueError("nesting is too deep") from error


class JsonRequest(Request):
    def on_json_loading_failed(self, e: ValueError | None) -> NoReturn:
        raise ValidationFailedError({"body": [f"Invalid JSON: {e}"]})
