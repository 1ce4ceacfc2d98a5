from datetime import date, timedelta


def list_recent_months(today: date, month_count: int) -> list[date]:
    """Return the first days of the last `month_count` months, ending with the month of `today`."""
    months = [today.replace(day=1)]
    while len(months) < month_count:
        months.insert(0, (months[0] - timedelta(days=1)).replace(day=1))
    return months
