from typing import Literal
from uuid import UUID

from pydantic import BaseModel

from crisper.modules.items.schemas import Barcode
from crisper.schemas import ResponseSchema


class BarcodePath(BaseModel):
    code: Barcode


class BarcodeLookupResponse(ResponseSchema):
    name: str
    brand: str | None
    image_url: str | None
    category_id: UUID | None
    source: Literal["household", "catalogue"]
