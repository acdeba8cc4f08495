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
            name="AuditLog",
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
                ("action", models.CharField(max_length=40)),
                (
                    "entity_type",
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
                ("entity_id", models.UUIDField()),
                ("label", models.TextField()),
                (
                    "before",
                    models.JSONField(
                        encoder=django.core.serializers.json.DjangoJSONEncoder, null=True
                    ),
                ),
                (
                    "after",
                    models.JSONField(
                        encoder=django.core.serializers.json.DjangoJSONEncoder, null=True
                    ),
                ),
                (
                    "member",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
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
                    models.Index(fields=["tenant", "created_at", "id"], name="audit_newest"),
                    models.Index(fields=["tenant", "member", "created_at"], name="audit_member"),
                    models.Index(
                        fields=["tenant", "entity_type", "created_at"], name="audit_entity_type"
                    ),
                    models.Index(fields=["tenant", "entity_id"], name="audit_entity_id"),
                ],
            },
        ),
    ]
