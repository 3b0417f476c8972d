from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, ConfigDict, Field

from crisper.modules.sync.models import MAX_IDEMPOTENCY_KEY_LENGTH
from crisper.schemas import ResponseSchema, Timestamp, constrain_text

REVISION_HEADER = "Household-Revision"

IdempotencyKey = Annotated[str, constrain_text(MAX_IDEMPOTENCY_KEY_LENGTH)]


class WriteHeaders(BaseModel):
    model_config = ConfigDict(validate_by_name=True)

    idempotency_key: IdempotencyKey | None = Field(default=None, alias="Idempotency-Key")
    household_id: UUID | None = Field(default=None, alias="Household-Id")


class RevisionHeaders(BaseModel):
    household_revision: int = Field(alias=REVISION_HEADER)


class SyncedRowResponse(ResponseSchema):
    id: UUID
    household_id: UUID
    added_by: UUID | None
    created_at: Timestamp
    updated_at: Timestamp
    revision: int
