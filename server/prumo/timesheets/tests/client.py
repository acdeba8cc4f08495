from prumo.core.tests.client import create_client

BODY = {"date": "2026-03-04", "start": "08:00", "end": "12:00"}


def post_entry(actor, **values):
    """Log 08:00 to 12:00 on 4 March 2026, unless `values` say otherwise."""
    return create_client(actor).post("/time-entries", {**BODY, **values})


def create_entry(actor, **values):
    response = post_entry(actor, **values)
    assert response.status_code == 201, response.json()
    return response.json()


def get_entry(actor, entry):
    return create_client(actor).get(f"/time-entries/{entry['id']}").json()


def patch_entry(actor, entry, **values):
    return create_client(actor).patch(f"/time-entries/{entry['id']}", values)


def post_action(actor, entry, action):
    return create_client(actor).post(f"/time-entries/{entry['id']}/{action}")


def build_versions(entries):
    return [{"id": entry["id"], "version": entry["version"]} for entry in entries]


def approve_entries(actor, *entries):
    body = {"entries": build_versions(entries)}
    return create_client(actor).post("/time-entries/approve", body).json()


def reject_entries(actor, *entries, reason="Horário errado"):
    body = {"entries": build_versions(entries), "reason": reason}
    return create_client(actor).post("/time-entries/reject", body).json()
