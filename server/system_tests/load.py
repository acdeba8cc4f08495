"""A client for the started API, and a bounded write load that retries as the app's queue does."""

import datetime
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from threading import Event
from uuid import uuid4

import requests

from system_tests.servers import TIMEOUT_SECONDS, wait_until

FIRST_DATE = datetime.date(2024, 1, 1)
MAX_ENTRIES_PER_WRITER = 300
ENTRIES_AROUND_FAULT = 3


class HttpClient(requests.Session):
    def __init__(self, base_url, token=None):
        super().__init__()
        self.base_url = base_url
        self.trust_env = False  # Ignore HTTP_PROXY.
        self.headers.update({"X-Forwarded-Proto": "https", "Connection": "close"})
        if token:
            self.headers["Authorization"] = f"Bearer {token}"

    def request(self, method, url, **kwargs):
        return super().request(method, self.base_url + url, timeout=TIMEOUT_SECONDS, **kwargs)


def build_entry_body(index=0):
    date = FIRST_DATE + datetime.timedelta(days=index)
    return {"client_id": str(uuid4()), "date": str(date), "start": "08:00", "end": "12:00"}


class Writer:
    """Logs one entry per date, and records the id of each one that the API acknowledges."""

    def __init__(self, client):
        self.client = client
        self.acknowledged_ids = []

    def send_entry(self, body):
        """Return False when the request must be repeated."""
        try:
            response = self.client.post("/time-entries", json=body)
        except requests.RequestException:
            return False
        if response.status_code >= 500:
            return False
        response.raise_for_status()
        self.acknowledged_ids.append(response.json()["id"])
        return True

    def write_entries(self, stop_event):
        for body in map(build_entry_body, range(MAX_ENTRIES_PER_WRITER)):
            wait_until(lambda body=body: self.send_entry(body))
            if stop_event.wait(0.1):
                return


def wait_for_more_entries(writers):
    targets = {writer: len(writer.acknowledged_ids) + ENTRIES_AROUND_FAULT for writer in writers}
    wait_until(lambda: all(len(writer.acknowledged_ids) >= targets[writer] for writer in writers))


@contextmanager
def run_write_load(writers):
    """Every writer has entries acknowledged both before and after the block."""
    stop_event = Event()
    with ThreadPoolExecutor(len(writers)) as executor:
        futures = [executor.submit(writer.write_entries, stop_event) for writer in writers]
        try:
            wait_for_more_entries(writers)
            yield
            wait_for_more_entries(writers)
        finally:
            stop_event.set()
            for future in futures:
                future.result()
