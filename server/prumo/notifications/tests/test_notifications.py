import pytest

from prumo.core.models import SessionToken
from prumo.core.tests.client import count_queries, create_client
from prumo.notifications.models import DeviceToken, Notification
from prumo.notifications.selectors import MAX_UNREAD_COUNT
from prumo.notifications.tests.factories import NotificationFactory, create_notification

DEVICE = {"token": "device-token", "platform": "android"}


def get_unread_count(member):
    return create_client(member).get("/notifications/summary").json()["unread_count"]


def list_notifications(member, language="en"):
    return create_client(member, language).get("/notifications").json()["results"]


def test_list_holds_only_own_notifications_newest_first(admin, staff):
    older, newer = create_notification(admin), create_notification(admin)
    create_notification(staff)

    assert [row["id"] for row in list_notifications(admin)] == [str(newer.id), str(older.id)]


@pytest.mark.parametrize(
    ("language", "expected_title"),
    [("en", "Contract at 80% of its budget"), ("pt-BR", "Contrato em 80% do orçamento")],
)
def test_text_is_in_the_language_of_the_reader(admin, language, expected_title):
    create_notification(admin)

    assert list_notifications(admin, language)[0]["title"] == expected_title


def test_read_lowers_the_unread_count(admin):
    notification = create_notification(admin)
    create_notification(admin)

    create_client(admin).post(f"/notifications/{notification.id}/read")

    assert get_unread_count(admin) == 1


def test_read_refuses_a_notification_of_a_colleague(admin, staff):
    notification = create_notification(staff)

    assert create_client(admin).post(f"/notifications/{notification.id}/read").status_code == 404


def test_read_all_marks_only_own_notifications(admin, staff):
    create_notification(admin)
    create_notification(staff)

    create_client(admin).post("/notifications/read-all")

    assert Notification.objects.get(read=False).member == staff


def test_unread_count_is_capped(admin):
    NotificationFactory.create_batch(MAX_UNREAD_COUNT + 1, tenant=admin.tenant, member=admin)

    assert get_unread_count(admin) == MAX_UNREAD_COUNT


def test_muted_kind_is_listed_but_not_counted(admin):
    create_notification(admin)

    create_client(admin).patch("/me/notification-settings", {"event": False})

    assert (get_unread_count(admin), list_notifications(admin)[0]["muted"]) == (0, True)


def test_settings_update_changes_only_the_given_kinds(admin):
    client = create_client(admin)
    client.patch("/me/notification-settings", {"event": False, "announcement": False})

    settings = client.patch("/me/notification-settings", {"event": True}).json()

    assert [kind for kind, is_enabled in settings.items() if not is_enabled] == ["announcement"]


def test_device_token_moves_to_the_latest_session(admin, staff):
    create_client(admin).put("/me/device-token", DEVICE)

    create_client(staff).put("/me/device-token", DEVICE)

    assert DeviceToken.objects.get().session.member == staff


def test_device_token_is_deleted_with_its_session(admin):
    create_client(admin).put("/me/device-token", DEVICE)

    SessionToken.objects.all().delete()

    assert not DeviceToken.objects.exists()


def test_list_query_count(admin, staff):
    NotificationFactory.create_batch(5, tenant=admin.tenant, member=admin, actor=staff)
    client = create_client(admin)

    assert count_queries(lambda: client.get("/notifications")) == 2
