from http import HTTPStatus

from flask import Response, request
from sqlalchemy import Select

from crisper.database import connect_with_autocommit
from crisper.modules.sessions.caller import Member
from crisper.modules.sync.schemas import REVISION_HEADER


def build_list_response(member: Member, json_list_query: Select[str]) -> Response:
    """Answer with the result of json_list_query, or with 304 if the client has this revision."""
    etag = f"{member.household_id}-{member.household_revision}"
    response = Response(mimetype="application/json")
    response.headers[REVISION_HEADER] = member.household_revision
    # Weak, because the compressed and the plain body share it.
    response.set_etag(etag, weak=True)
    if request.if_none_match.contains_weak(etag):
        response.status_code = HTTPStatus.NOT_MODIFIED
        return response
    with connect_with_autocommit() as connection:
        parameters = {"household_id": member.household_id}
        response.set_data(connection.scalars(json_list_query, parameters).one())
    return response
