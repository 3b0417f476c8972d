from datetime import UTC, datetime

# When the tests' requests are made. The scheduler's clock is passed to each run.
REQUEST_TIME = datetime(2027, 1, 10, 6, tzinfo=UTC)
DIGEST_TIME = "2027-01-10T08:00Z"


def register_device(client, token, platform="ios"):
    return client.put("/push-token", json={"token": token, "platform": platform})


def get_titles(messages):
    return [message.title for message in messages]


def get_user_ids(messages):
    return [message.user_id for message in messages]
