"""Where personal data is stored. The download and the anonymization both read these lists."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from typing import Any

from django.db.models import Model, QuerySet

from prumo.accounts.models import Invitation, MemberRate
from prumo.announcements.models import Announcement, AnnouncementRead
from prumo.assistant.models import AssistantMessage
from prumo.audit.models import AuditLog
from prumo.core.models import Membership, Record, SessionToken
from prumo.finance.models import Invoice, Transaction
from prumo.imports.models import TimeEntryImport
from prumo.notifications.models import DeviceToken, MutedKind, Notification
from prumo.orders.models import (
    CustomerRequest,
    OrderAssignment,
    OrderComment,
    OrderStatusChange,
    ServiceOrder,
)
from prumo.payouts.models import Payout, PayoutAdjustment, PixKey
from prumo.privacy.models import DeletionRequest
from prumo.scheduling.models import Shift
from prumo.timesheets.models import TimeEntry
from prumo.warehouse.models import StockMovement, StockRequest

# Replaces a required text. It reads the same in every language.
ERASED_TEXT = "[…]"


@dataclass(frozen=True)
class PersonalTable:
    """The rows of `model` that reach a member through `member_lookup`.

    `name` is their key in the download, which holds `exported_fields`, or all fields by default.
    Anonymization deletes the rows when `is_deleted`. Otherwise it sets `erased_values`, on the
    rows and in their audit payloads. `is_labeled_by_name` marks a `__str__` that is the name.
    """

    name: str
    model: type[Record]
    member_lookup: str = "member"
    exported_fields: tuple[str, ...] = ()
    erased_values: Mapping[str, Any] = field(default_factory=dict)
    is_deleted: bool = False
    is_labeled_by_name: bool = False

    def select_rows(self, member: Membership) -> QuerySet[Any]:
        rows: QuerySet[Any] = self.model._default_manager.filter(**{self.member_lookup: member.id})
        # Indexes start with the tenant.
        return rows.filter(tenant=member.tenant_id) if hasattr(self.model, "tenant") else rows


PERSONAL_TABLES = [
    PersonalTable("membership", Membership, "id", is_labeled_by_name=True),
    PersonalTable("rates", MemberRate, is_labeled_by_name=True),
    PersonalTable("invitations", Invitation, exported_fields=("expires_at",), is_deleted=True),
    PersonalTable("push_devices", DeviceToken, "session__member", ("platform",), is_deleted=True),
    PersonalTable(
        "devices", SessionToken, exported_fields=("device_name", "last_used_at"), is_deleted=True
    ),
    PersonalTable("pix_keys", PixKey, is_deleted=True, is_labeled_by_name=True),
    PersonalTable(
        "time_entries",
        TimeEntry,
        erased_values={"notes": "", "reject_reason": "", "checkin_lat": None, "checkin_lng": None},
    ),
    PersonalTable("payouts", Payout, is_labeled_by_name=True),
    PersonalTable(
        "payout_adjustments",
        PayoutAdjustment,
        "payout__member",
        erased_values={"description": ERASED_TEXT},
    ),
    PersonalTable("shifts", Shift),
    PersonalTable("created_orders", ServiceOrder, "created_by", ("number",)),
    PersonalTable("order_assignments", OrderAssignment),
    PersonalTable("order_status_changes", OrderStatusChange),
    PersonalTable("order_comments", OrderComment, erased_values={"text": ERASED_TEXT}),
    PersonalTable(
        "stock_requests", StockRequest, erased_values={"notes": "", "decline_reason": ""}
    ),
    PersonalTable("stock_movements", StockMovement, erased_values={"notes": ""}),
    PersonalTable("imports", TimeEntryImport, "created_by", ("file_name",)),
    PersonalTable("announcements", Announcement, "author"),
    PersonalTable("announcement_reads", AnnouncementRead, is_deleted=True),
    PersonalTable("assistant_messages", AssistantMessage, is_deleted=True),
    PersonalTable("notifications", Notification, is_deleted=True),
    PersonalTable("muted_notifications", MutedKind, is_deleted=True),
    # An audit row's label and payloads describe other people, so only the act is exported.
    PersonalTable("actions", AuditLog, exported_fields=("action", "entity_type", "entity_id")),
    PersonalTable("deletion_requests", DeletionRequest, is_labeled_by_name=True),
]

# The columns in which anyone may have typed the person's name, email or Pix key.
FREE_TEXT_COLUMNS: dict[type[Model], tuple[str, ...]] = {
    Announcement: ("title", "body"),
    AssistantMessage: ("question", "text", "refs", "suggestions"),
    AuditLog: ("label", "before", "after"),
    CustomerRequest: ("contact", "description", "close_reason"),
    Invoice: ("description",),
    Notification: ("params",),
    OrderComment: ("text",),
    PayoutAdjustment: ("description",),
    ServiceOrder: ("contact", "description"),
    StockMovement: ("notes",),
    StockRequest: ("notes", "decline_reason"),
    TimeEntry: ("notes", "reject_reason"),
    TimeEntryImport: ("file_name", "source_rows", "rejected_rows"),
    Transaction: ("description",),
}
