import pytest

from prumo.announcements.tests.factories import AnnouncementFactory
from prumo.core.tests.client import count_queries, create_client
from prumo.core.tests.factories import MemberFactory
from prumo.notifications.models import Notification

BODY = {"title": "Treinamento de NR-10", "body": "Sexta-feira, às 8h."}


@pytest.fixture
def detail_path(admin, staff, provider):
    """The path of an announcement that `admin` published to `staff` and `provider`."""
    return f"/announcements/{create_client(admin).post('/announcements', BODY).json()['id']}"


def test_create_notifies_everyone_but_the_author(detail_path, staff, provider):
    assert {row.member for row in Notification.objects.all()} == {staff, provider}


def test_create_rejects_a_blank_title(admin):
    response = create_client(admin).post("/announcements", {**BODY, "title": " "})

    assert list(response.json()["fields"]) == ["title"]


def test_read_removes_it_from_the_unread_list_of_the_reader_only(detail_path, staff, provider):
    create_client(provider).post(f"{detail_path}/read")

    unread_counts = [
        len(create_client(member).get("/announcements?read=false").json()["results"])
        for member in (provider, staff)
    ]
    assert unread_counts == [0, 1]


def test_read_marks_the_notification_of_the_reader(detail_path, provider):
    create_client(provider).post(f"{detail_path}/read")

    assert Notification.objects.get(read=True).member == provider


def test_repeated_read_counts_once(detail_path, admin, provider):
    for _ in range(2):
        create_client(provider).post(f"{detail_path}/read")

    body = create_client(admin).get(detail_path).json()
    assert (body["read_count"], body["recipient_count"]) == (2, 3)


def test_counts_leave_out_deactivated_and_invited_members(detail_path, admin, provider):
    create_client(provider).post(f"{detail_path}/read")
    provider.active = False
    provider.save()
    MemberFactory(tenant=admin.tenant, user=None)

    body = create_client(admin).get(detail_path).json()

    assert (body["read_count"], body["recipient_count"]) == (1, 2)


def test_counts_are_hidden_from_staff(detail_path, staff):
    body = create_client(staff).get(detail_path).json()

    assert (body["read_count"], body["recipient_count"]) == (None, None)


def test_receipts_show_who_has_not_read(detail_path, admin, staff, provider):
    create_client(provider).post(f"{detail_path}/read")

    receipts = create_client(admin).get(f"{detail_path}/receipts").json()["results"]

    assert [receipt["name"] for receipt in receipts if receipt["read_at"] is None] == [staff.name]


def test_update_rewords_the_existing_notification(detail_path, admin, provider):
    create_client(admin).patch(detail_path, {"title": "Treinamento adiado"})

    notifications = create_client(provider).get("/notifications").json()["results"]
    assert [notification["body"] for notification in notifications] == ["Treinamento adiado"]


def test_delete_removes_its_notifications(detail_path, admin):
    create_client(admin).delete(detail_path)

    assert not Notification.objects.exists()


def test_list_query_count(admin):
    AnnouncementFactory.create_batch(5, tenant=admin.tenant)
    client = create_client(admin)

    assert count_queries(lambda: client.get("/announcements")) == 2
