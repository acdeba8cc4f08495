import django.core.serializers.json
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import prumo.core.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("core", "0002_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="DeviceToken",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=prumo.core.models.generate_id,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("token", models.CharField(db_index=True, max_length=512)),
                (
                    "platform",
                    models.CharField(
                        choices=[("android", "Android"), ("ios", "Ios")], max_length=10
                    ),
                ),
                (
                    "session",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="core.sessiontoken",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
        migrations.CreateModel(
            name="MutedKind",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=prumo.core.models.generate_id,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("event", "Event"),
                            ("approval_pending", "Approval Pending"),
                            ("order_update", "Order Update"),
                            ("announcement", "Announcement"),
                        ],
                        max_length=20,
                    ),
                ),
                (
                    "member",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="core.membership",
                    ),
                ),
                (
                    "tenant",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="core.tenant",
                    ),
                ),
            ],
            options={
                "constraints": [
                    models.UniqueConstraint(
                        fields=("tenant", "member", "kind"), name="muted_kind_member"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="Notification",
            fields=[
                (
                    "id",
                    models.UUIDField(
                        default=prumo.core.models.generate_id,
                        editable=False,
                        primary_key=True,
                        serialize=False,
                    ),
                ),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now)),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("event", "Event"),
                            ("approval_pending", "Approval Pending"),
                            ("order_update", "Order Update"),
                            ("announcement", "Announcement"),
                        ],
                        max_length=20,
                    ),
                ),
                ("template", models.CharField(max_length=60)),
                (
                    "params",
                    models.JSONField(
                        default=dict, encoder=django.core.serializers.json.DjangoJSONEncoder
                    ),
                ),
                (
                    "ref_type",
                    models.CharField(
                        choices=[
                            ("announcement", "Announcement"),
                            ("contract", "Contract"),
                            ("customer_request", "Customer Request"),
                            ("deletion_request", "Deletion Request"),
                            ("finance_settings", "Finance Settings"),
                            ("invoice", "Invoice"),
                            ("location", "Location"),
                            ("member", "Member"),
                            ("member_rate", "Member Rate"),
                            ("notification", "Notification"),
                            ("order_comment", "Order Comment"),
                            ("payout", "Payout"),
                            ("pix_key", "Pix Key"),
                            ("service_order", "Service Order"),
                            ("shift", "Shift"),
                            ("stock_item", "Stock Item"),
                            ("stock_movement", "Stock Movement"),
                            ("stock_request", "Stock Request"),
                            ("tenant", "Tenant"),
                            ("time_entry", "Time Entry"),
                            ("time_entry_import", "Time Entry Import"),
                            ("transaction", "Transaction"),
                        ],
                        max_length=40,
                    ),
                ),
                ("ref_id", models.UUIDField(null=True)),
                ("read", models.BooleanField(default=False)),
                (
                    "actor",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="core.membership",
                    ),
                ),
                (
                    "member",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="core.membership",
                    ),
                ),
                (
                    "tenant",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="core.tenant",
                    ),
                ),
            ],
            options={
                "indexes": [
                    models.Index(
                        fields=["tenant", "member", "created_at", "id"], name="notification_newest"
                    ),
                    models.Index(
                        condition=models.Q(("read", False)),
                        fields=["tenant", "member", "kind"],
                        name="notification_unread",
                    ),
                    models.Index(fields=["tenant", "ref_id"], name="notification_reference"),
                ],
            },
        ),
    ]
