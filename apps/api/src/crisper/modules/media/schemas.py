from apiflask.fields import UploadFile
from pydantic import BaseModel, Field

from crisper.schemas import ResponseSchema


class MediaUpload(BaseModel):
    file: UploadFile


class MediaResponse(ResponseSchema):
    url: str = Field(description="A path on this server, which needs the bearer token")
