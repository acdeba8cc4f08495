from decimal import Decimal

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
            name="Contract",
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
                ("customer", models.CharField(db_collation="und-x-icu", max_length=200)),
                ("code", models.CharField(blank=True, max_length=200)),
                ("budget_hours", models.DecimalField(decimal_places=2, max_digits=11, null=True)),
                ("budget_amount", models.DecimalField(decimal_places=2, max_digits=11, null=True)),
                ("piece_rate", models.DecimalField(decimal_places=2, max_digits=11, null=True)),
                ("markup_percent", models.DecimalField(decimal_places=2, max_digits=6, null=True)),
                ("start_date", models.DateField()),
                ("end_date", models.DateField(null=True)),
                (
                    "status",
                    models.CharField(
                        choices=[("open", "Open"), ("closed", "Closed")],
                        default="open",
                        max_length=10,
                    ),
                ),
                ("closed_on", models.DateField(null=True)),
                ("consumed_minutes", models.BigIntegerField(default=0)),
                (
                    "consumed_value",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=18),
                ),
                ("notified_percent", models.PositiveSmallIntegerField(default=0)),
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
                "constraints": [
                    models.UniqueConstraint(
                        fields=("tenant", "client_id"), name="contract_client_id"
                    )
                ],
            },
        ),
    ]
