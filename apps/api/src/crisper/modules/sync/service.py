"""Puts the writes of a household in one order."""

from dataclasses import dataclass
from datetime import UTC, date, datetime
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, func, select, update

from crisper.changes import CHANGE_CHANNEL, Change, ChangeType, publish_change
from crisper.database import db
from crisper.errors import ForbiddenError
from crisper.modules.accounts.models import User
from crisper.modules.households.models import Household
from crisper.modules.sessions.caller import HouseholdRequiredError, Member

# A Change as JSON. Publishing it in the statement that takes its revision saves a round trip.
CHANGE_PAYLOAD = func.json_build_object(
    *("type", bindparam("change_type", type_=Text)),
    *("household_id", Household.id),
    *("revision", Household.revision),
)
NOTIFY_CALL = func.pg_notify(CHANGE_CHANNEL, cast(CHANGE_PAYLOAD, Text))
INCREMENT_REVISION = (
    update(Household)
    .where(Household.id == bindparam("household_id"))
    .values(revision=Household.revision + 1)
    .returning(Household.revision, Household.owner_id, NOTIFY_CALL)
)


@dataclass(frozen=True)
class HouseholdWrite:
    """A member's transaction, which holds the lock on the household's row until it ends."""

    household_id: UUID
    user_id: UUID
    is_owner: bool
    revision: int
    now: datetime
    local_date: date

    def clamp_timestamp(self, client_timestamp: datetime | None) -> datetime:
        """Limit client_timestamp to now, so a fast clock cannot win every later conflict."""
        return min(client_timestamp or self.now, self.now).astimezone(UTC)

    def publish_change(self, change_type: ChangeType, deleted_id: UUID | None = None) -> None:
        change = Change(
            type=change_type,
            household_id=self.household_id,
            revision=self.revision,
            deleted_id=deleted_id,
        )
        publish_change(change)


def begin_write(member: Member, change_type: ChangeType) -> HouseholdWrite:
    """Lock the household of member, take its next revision and publish it as change_type."""
    parameters = {"household_id": member.household_id, "change_type": change_type.value}
    # Executing on the session's connection skips the ORM's overhead on this hot path.
    row = db.session.connection().execute(INCREMENT_REVISION, parameters).one_or_none()
    if row is None:
        raise HouseholdRequiredError
    revision, owner_id, _ = row
    if revision != member.household_revision + 1:
        # Another write committed after authentication, and it may have removed this member.
        verify_membership(member)
    # Read under the lock, so that the order of timestamps agrees with the order of revisions.
    now = datetime.now(UTC)
    return HouseholdWrite(
        household_id=member.household_id,
        user_id=member.user_id,
        is_owner=owner_id == member.user_id,
        revision=revision,
        now=now,
        local_date=now.astimezone(member.timezone).date(),
    )


def begin_owner_write(member: Member) -> HouseholdWrite:
    write = begin_write(member, ChangeType.HOUSEHOLD)
    if not write.is_owner:
        raise ForbiddenError("owner_required", "Only the household's owner can do this")
    return write


def verify_membership(member: Member) -> None:
    household_id = db.session.scalar(select(User.household_id).where(User.id == member.user_id))
    if household_id != member.household_id:
        raise HouseholdRequiredError
