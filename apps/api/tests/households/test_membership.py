import pytest

from crisper.modules.households.models import Household
from tests.factories import HouseholdFactory, UserFactory, load_rows
from tests.helpers import get_error, get_names, join_household


def test_joining_shares_the_inventory(invitee_client, household, item):
    join_household(invitee_client, household.invite_code)

    assert get_names(invitee_client.get("/items")) == ["Eggs"]


@pytest.mark.parametrize("typed_code", ["k7qm2xpd", " K7QM 2XPD\n", "K7QM-2XPD", "K7QM\u20132XPD"])
def test_code_is_accepted_as_people_type_it(invitee_client, typed_code):
    household = HouseholdFactory(invite_code="K7QM2XPD")

    assert join_household(invitee_client, typed_code).json["id"] == str(household.id)


@pytest.mark.parametrize("typed_code", ["AAAAAAAA", "short", "-"])
def test_wrong_code_is_not_found(invitee_client, household, typed_code):
    assert get_error(join_household(invitee_client, typed_code)) == (404, "invite_code_not_found")


def test_member_cannot_join_a_second_household(member_client):
    response = join_household(member_client, HouseholdFactory().invite_code)

    assert get_error(response) == (409, "already_in_household")


def test_twentieth_member_can_join(invitee_client, household):
    UserFactory.create_batch(18, household_id=household.id)

    assert len(join_household(invitee_client, household.invite_code).json["members"]) == 20


def test_full_household_refuses_a_new_member(invitee_client, household):
    UserFactory.create_batch(19, household_id=household.id)

    response = join_household(invitee_client, household.invite_code)

    assert get_error(response) == (409, "member_limit_reached")


def test_regenerated_code_admits_a_new_member(owner_client, invitee_client):
    invite_code = owner_client.post("/household/regenerate-code").json["invite_code"]

    assert join_household(invitee_client, invite_code).status_code == 200


def test_regenerating_revokes_the_previous_code(owner_client, invitee_client, household):
    owner_client.post("/household/regenerate-code")

    assert join_household(invitee_client, household.invite_code).status_code == 404


def test_removal_returns_the_remaining_members(owner, owner_client, member):
    response = owner_client.delete(f"/household/members/{member.id}")

    assert response.json["members"] == [{"id": str(owner.id), "display_name": "Alex"}]


def test_removed_member_loses_access(owner_client, member, member_client):
    owner_client.delete(f"/household/members/{member.id}")

    assert get_error(member_client.get("/items")) == (403, "household_required")


def test_removed_member_cannot_rejoin_with_the_old_code(
    owner_client, household, member, member_client
):
    owner_client.delete(f"/household/members/{member.id}")

    assert join_household(member_client, household.invite_code).status_code == 404


def test_owner_cannot_remove_themselves(owner, owner_client):
    response = owner_client.delete(f"/household/members/{owner.id}")

    assert get_error(response) == (409, "ownership_transfer_required")


def test_member_leaves(member_client):
    member_client.post("/household/leave")

    assert member_client.get("/profile").json["household_id"] is None


def test_owner_cannot_leave_while_members_remain(owner_client, member):
    assert get_error(owner_client.post("/household/leave")) == (409, "ownership_transfer_required")


def test_owner_can_leave_after_transferring_ownership(owner_client, member):
    owner_client.post("/household/transfer-ownership", json={"member_id": member.id})

    assert owner_client.post("/household/leave").status_code == 204


def test_last_member_leaving_deletes_the_household(owner_client, item):
    owner_client.post("/household/leave")

    assert load_rows(Household) == []
