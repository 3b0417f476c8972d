import pytest

from tests.helpers import get_invalid_fields


@pytest.mark.parametrize(
    "changes",
    [
        {"display_name": "Samira"},
        {"digest_enabled": False},
        {"digest_time": "18:30"},
        {"timezone": "Asia/Calcutta"},
        {"alerts_enabled": False},
    ],
)
def test_update_changes_only_the_given_field(member_client, changes):
    profile = member_client.get("/profile").json

    member_client.patch("/profile", json=changes)

    assert member_client.get("/profile").json == profile | changes


def test_update_cannot_set_the_household(invitee_client, household):
    response = invitee_client.patch("/profile", json={"household_id": household.id})

    assert response.json["household_id"] is None


@pytest.mark.parametrize(
    "changes",
    [
        {"display_name": None},
        {"digest_time": "24:00"},
        {"digest_time": "08:00:30"},
        {"digest_time": "08:00+01:00"},
        {"digest_time": 0},
        {"timezone": "../UTC"},
    ],
)
def test_invalid_change_is_refused(member_client, changes):
    assert get_invalid_fields(member_client.patch("/profile", json=changes)) == list(changes)
