import datetime

from prumo.core.tests.client import create_client
from prumo.core.tests.downloads import read_csv_records

MARCH = {"date_from": "2026-03-01", "date_to": "2026-03-31"}


def get_march_date(day):
    return datetime.date(2026, 3, day)


def get_report(member, name, **query):
    return create_client(member).get(f"/reports/{name}", MARCH | query).json()


def request_export(member, name, language="en"):
    return create_client(member, language).get(f"/reports/{name}", MARCH | {"format": "csv"})


def get_export_records(member, name):
    return read_csv_records(request_export(member, name))
