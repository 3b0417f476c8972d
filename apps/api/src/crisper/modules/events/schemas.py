from typing import Annotated, Literal
from uuid import UUID

from pydantic import BaseModel, Field, RootModel

from crisper.modules.items.schemas import ItemResponse
from crisper.modules.shopping.schemas import ShoppingEntryResponse
from crisper.schemas import ResponseSchema


class SocketAuthentication(BaseModel):
    """The first message that a client sends on the /events WebSocket."""

    token: str


class ConnectionReadyEvent(ResponseSchema):
    type: Literal["connection.ready"] = "connection.ready"


class ItemChangedEvent(ResponseSchema):
    type: Literal["item.changed"] = "item.changed"
    item: ItemResponse


class ItemClosedEvent(ResponseSchema):
    type: Literal["item.closed"] = "item.closed"
    item: ItemResponse


class ItemDeletedEvent(ResponseSchema):
    type: Literal["item.deleted"] = "item.deleted"
    id: UUID
    revision: int


class ShoppingChangedEvent(ResponseSchema):
    type: Literal["shopping.changed"] = "shopping.changed"
    id: UUID
    revision: int
    entry: ShoppingEntryResponse | None = Field(description="Null when the entry was deleted.")


class HouseholdChangedEvent(ResponseSchema):
    type: Literal["household.changed"] = "household.changed"


Event = (
    ConnectionReadyEvent
    | ItemChangedEvent
    | ItemClosedEvent
    | ItemDeletedEvent
    | ShoppingChangedEvent
    | HouseholdChangedEvent
)


class ServerEvent(RootModel[Annotated[Event, Field(discriminator="type")]]):
    """A message that the server sends on the /events WebSocket."""
