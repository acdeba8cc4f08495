import django.contrib.postgres.constraints
import django.contrib.postgres.fields.ranges
import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import prumo.core.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("contracts", "0001_initial"),
        ("core", "0002_initial"),
        ("finance", "0001_initial"),
        ("imports", "0001_initial"),
        ("orders", "0001_initial"),
        ("payouts", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="TimeEntry",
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
                ("client_id", models.UUIDField()),
                ("date", models.DateField()),
                ("start", models.TimeField()),
                ("end", models.TimeField()),
                ("ends_next_day", models.BooleanField(default=False)),
                ("break_min", models.PositiveSmallIntegerField(default=0)),
                ("minutes", models.PositiveSmallIntegerField()),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("hourly", "Hourly"),
                            ("daily", "Daily"),
                            ("piecework", "Piecework"),
                        ],
                        max_length=10,
                    ),
                ),
                ("kind_is_automatic", models.BooleanField(default=True)),
                ("quantity", models.DecimalField(decimal_places=2, max_digits=11, null=True)),
                ("rate", models.DecimalField(decimal_places=2, max_digits=11)),
                ("value", models.DecimalField(decimal_places=2, max_digits=14)),
                ("notes", models.TextField(blank=True)),
                ("checkin_lat", models.FloatField(null=True)),
                ("checkin_lng", models.FloatField(null=True)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("pending", "Pending"),
                            ("approved", "Approved"),
                            ("rejected", "Rejected"),
                        ],
                        default="pending",
                        max_length=10,
                    ),
                ),
                ("reject_reason", models.TextField(blank=True)),
                (
                    "source",
                    models.CharField(
                        choices=[("app", "App"), ("import", "Import")], default="app", max_length=10
                    ),
                ),
                ("version", models.PositiveIntegerField(default=1)),
                ("paid_externally", models.BooleanField(default=False)),
                ("billed_externally", models.BooleanField(default=False)),
                (
                    "contract",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="time_entries",
                        to="contracts.contract",
                    ),
                ),
                (
                    "import_batch",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="time_entries",
                        to="imports.timeentryimport",
                    ),
                ),
                (
                    "invoice",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="time_entries",
                        to="finance.invoice",
                    ),
                ),
                (
                    "member",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="time_entries",
                        to="core.membership",
                    ),
                ),
                (
                    "order",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="time_entries",
                        to="orders.serviceorder",
                    ),
                ),
                (
                    "payout",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="time_entries",
                        to="payouts.payout",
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
                        fields=["tenant", "date", "start", "id"],
                        include=("member", "contract", "status", "minutes", "value"),
                        name="time_entry_date",
                    ),
                    models.Index(
                        fields=["tenant", "member", "date", "start"], name="time_entry_member"
                    ),
                    models.Index(
                        fields=["tenant", "contract", "date", "start"], name="time_entry_contract"
                    ),
                    models.Index(
                        condition=models.Q(("status", "approved"), _negated=True),
                        fields=["tenant", "status", "date", "start", "id"],
                        name="time_entry_unapproved",
                    ),
                    models.Index(
                        condition=models.Q(
                            ("paid_externally", False),
                            ("payout__isnull", True),
                            ("status", "approved"),
                        ),
                        fields=["tenant", "member", "date"],
                        include=("minutes", "value"),
                        name="time_entry_unpaid",
                    ),
                    models.Index(
                        condition=models.Q(
                            ("billed_externally", False),
                            ("invoice__isnull", True),
                            ("status", "approved"),
                        ),
                        fields=["tenant", "contract", "date"],
                        include=("minutes", "value"),
                        name="time_entry_unbilled",
                    ),
                ],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("tenant", "member", "client_id"), name="time_entry_client_id"
                    ),
                    django.contrib.postgres.constraints.ExclusionConstraint(
                        condition=models.Q(("status", "rejected"), _negated=True),
                        expressions=[
                            ("member", "="),
                            (
                                models.Func(
                                    output_field=django.contrib.postgres.fields.ranges.DateTimeRangeField(),
                                    template='tsrange("date" + "start", "date" + "ends_next_day"::int + "end")',
                                ),
                                "&&",
                            ),
                        ],
                        name="time_entry_overlap",
                    ),
                ],
            },
        ),
    ]
