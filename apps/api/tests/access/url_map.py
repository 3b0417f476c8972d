"""Lists every route of the application, so that the access tests also cover new ones."""

import json
import re
from dataclasses import dataclass

from werkzeug.routing import Rule

from crisper.modules.sessions.guard import is_public
from dev.write_openapi import create_offline_app, render_openapi_document

OFFLINE_APP = create_offline_app()
DOCUMENT = json.loads(render_openapi_document())


@dataclass(frozen=True)
class Route:
    method: str
    rule: Rule

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def path(self):
        """The OpenAPI form of the rule: "/items/{item_id}" for "/items/<uuid:item_id>"."""
        return re.sub(r"<(?:[^:>]+:)?(\w+)>", r"{\1}", self.rule.rule)

    @property
    def is_public(self):
        return is_public(OFFLINE_APP.view_functions[self.rule.endpoint])

    def build_path(self, values):
        return self.path.format_map(values)

    @property
    def operation(self):
        return DOCUMENT["paths"].get(self.path, {}).get(self.method.lower(), {})

    def list_body_fields(self):
        content = self.operation.get("requestBody", {}).get("content", {})
        if "application/json" not in content:
            return []
        return list(resolve_reference(content["application/json"]["schema"])["properties"])

    def find_id_names(self):
        """Return the name of every UUID in the path or, at any depth, in the request body."""
        path_names = re.findall(r"<uuid:(\w+)>", self.rule.rule)
        return path_names + list(find_uuid_properties(self.operation.get("requestBody")))


def resolve_reference(node):
    return DOCUMENT["components"]["schemas"][node["$ref"].rpartition("/")[2]]


def find_uuid_properties(node, name=None):
    if isinstance(node, list):
        for child in node:
            yield from find_uuid_properties(child, name)
    if not isinstance(node, dict):
        return
    if "$ref" in node:
        node = resolve_reference(node)
    if node.get("format") == "uuid":
        yield name
    for property_name, child in node.get("properties", {}).items():
        yield from find_uuid_properties(child, property_name)
    yield from find_uuid_properties([node[key] for key in node if key != "properties"], name)


ROUTES = [
    Route(method, rule)
    for rule in OFFLINE_APP.url_map.iter_rules()
    for method in sorted(rule.methods - {"HEAD", "OPTIONS"})
]
