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
            name="AssistantMessage",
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
                ("client_id", models.UUIDField(null=True)),
                (
                    "member_role",
                    models.CharField(
                        choices=[("admin", "Admin"), ("staff", "Staff"), ("provider", "Provider")],
                        max_length=10,
                    ),
                ),
                ("question", models.TextField()),
                ("text", models.TextField()),
                ("refs", models.JSONField(encoder=django.core.serializers.json.DjangoJSONEncoder)),
                ("suggestions", models.JSONField()),
                (
                    "intent",
                    models.CharField(
                        choices=[
                            ("pending_hours", "Pending Hours"),
                            ("worked_hours", "Worked Hours"),
                            ("earnings", "Earnings"),
                            ("rejected_entries", "Rejected Entries"),
                            ("shifts", "Shifts"),
                            ("available_technicians", "Available Technicians"),
                            ("service_orders", "Service Orders"),
                            ("customer_requests", "Customer Requests"),
                            ("contract_progress", "Contract Progress"),
                            ("cash_flow", "Cash Flow"),
                            ("invoices", "Invoices"),
                            ("stock_level", "Stock Level"),
                            ("announcements", "Announcements"),
                            ("write", "Write"),
                            ("unsupported", "Unsupported"),
                        ],
                        max_length=30,
                    ),
                ),
                (
                    "outcome",
                    models.CharField(
                        choices=[
                            ("answered", "Answered"),
                            ("forbidden", "Forbidden"),
                            ("write_refused", "Write Refused"),
                            ("unsupported", "Unsupported"),
                        ],
                        max_length=20,
                    ),
                ),
                ("context", models.JSONField(null=True)),
                (
                    "member",
                    models.ForeignKey(
                        db_index=False,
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
                "abstract": False,
                "indexes": [
                    models.Index(
                        fields=["tenant", "member", "created_at", "id"], name="assistant_newest"
                    )
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("tenant", "client_id"), name="assistantmessage_client_id"
                    )
                ],
            },
        ),
    ]
