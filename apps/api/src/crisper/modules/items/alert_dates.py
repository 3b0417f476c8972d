from datetime import date, timedelta


def calculate_first_alert_date(
    expiry_date: date | None, reminder_days: int, today: date
) -> date | None:
    """Return the first day of the reminder window, or tomorrow if the window has begun.

    Return None if there is no expiry_date or it is before tomorrow.
    """
    if expiry_date is None or expiry_date <= today:
        return None
    return max(expiry_date - timedelta(days=reminder_days), today + timedelta(days=1))
