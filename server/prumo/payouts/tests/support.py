import datetime

from prumo.core.tests.client import create_client
from prumo.timesheets.models import EntryStatus
from prumo.timesheets.tests.factories import TimeEntryFactory

MARCH = {"date_from": "2026-03-01", "date_to": "2026-03-31"}


def create_entry(member, day=4, **values):
    """Create an approved entry of 4 hours and 200.00 on `day` of March 2026."""
    values = {"status": EntryStatus.APPROVED, "date": datetime.date(2026, 3, day), **values}
    return TimeEntryFactory(tenant=member.tenant, member=member, **values)


def post_payout(admin, member, **body):
    return create_client(admin).post("/payouts", {"member_id": member.id, **MARCH, **body})


def create_payout_path(admin, member, day=4):
    """Pay out one new entry of `member`, and return the payout's path."""
    create_entry(member, day)
    return f"/payouts/{post_payout(admin, member).json()['id']}"


def get_owed(member, query=None):
    return create_client(member).get("/payouts/owed", query).json()


def put_settlement(admin, paid_through=None, billed_through=None):
    body = {"paid_through": paid_through, "billed_through": billed_through}
    return create_client(admin).put("/settlement", body)
