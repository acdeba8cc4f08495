from django.db.models import Exists, F, Func, IntegerField, OuterRef, QuerySet, Subquery

from prumo.announcements.models import Announcement, AnnouncementRead
from prumo.core.models import Membership


def select_recipients(actor: Membership) -> QuerySet[Membership]:
    """The members who can sign in, and therefore read."""
    return Membership.objects.filter(tenant_id=actor.tenant_id, active=True, user__isnull=False)


def build_count_subquery(rows: QuerySet[Membership] | QuerySet[AnnouncementRead]) -> Subquery:
    # A plain Func is not an aggregate to Django, so it adds no GROUP BY.
    return Subquery(rows.values(count=Func(F("id"), function="COUNT", output_field=IntegerField())))


def select_announcements(actor: Membership) -> QuerySet[Announcement]:
    """Annotates `read` for the actor, and for admins `read_count` and `recipient_count`."""
    reads = AnnouncementRead.objects.filter(tenant_id=actor.tenant_id, announcement=OuterRef("id"))
    announcements = (
        Announcement.objects.filter(tenant_id=actor.tenant_id)
        .annotate(read=Exists(reads.filter(member=actor)))
        .select_related("author")
        .order_by("-created_at", "-id")
    )
    if not actor.is_admin:
        return announcements
    recipients = select_recipients(actor)
    return announcements.annotate(
        read_count=build_count_subquery(reads.filter(member__in=recipients)),
        recipient_count=build_count_subquery(recipients),
    )


def select_receipts(actor: Membership, announcement: Announcement) -> QuerySet[Membership]:
    """Every recipient, with `read_at` null until they open `announcement`."""
    reads = announcement.reads.filter(tenant_id=actor.tenant_id, member=OuterRef("id"))
    return (
        select_recipients(actor)
        .annotate(read_at=Subquery(reads.values("created_at")))
        .order_by("name", "id")
    )
