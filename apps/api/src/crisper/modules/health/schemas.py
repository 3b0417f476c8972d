from typing import Literal

from crisper.schemas import ResponseSchema


class HealthResponse(ResponseSchema):
    status: Literal["ok"]
