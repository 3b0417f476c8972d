from typing import Annotated

from pydantic import BaseModel

from crisper.modules.notifications.models import MAX_TOKEN_LENGTH, PushPlatform
from crisper.schemas import constrain_text


class PushTokenUpdate(BaseModel):
    token: Annotated[str, constrain_text(MAX_TOKEN_LENGTH)]
    platform: PushPlatform
