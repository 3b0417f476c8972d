from collections.abc import Callable
from http import HTTPStatus
from types import GenericAlias
from typing import cast

from apiflask import APIBlueprint, EmptySchema
from flask.typing import ResponseReturnValue
from pydantic import BaseModel

Schema = type[BaseModel]
OutputDecorator = Callable[[Callable[..., object]], Callable[..., ResponseReturnValue]]


class Blueprint(APIBlueprint):
    """Adds variants of output() whose types say that they turn a view's result into a response."""

    def output_object(self, schema: Schema, status_code: int = 200) -> OutputDecorator:
        return cast(OutputDecorator, self.output(schema, status_code))

    def output_list(
        self, schema: Schema, status_code: int = 200, headers: Schema | None = None
    ) -> OutputDecorator:
        list_schema = cast(Schema, GenericAlias(list, schema))
        return cast(OutputDecorator, self.output(list_schema, status_code, headers=headers))

    def output_no_content(self, headers: Schema | None = None) -> OutputDecorator:
        status_code = HTTPStatus.NO_CONTENT.value
        return cast(OutputDecorator, self.output(EmptySchema, status_code, headers=headers))
