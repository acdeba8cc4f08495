from decimal import Decimal

import django.db.models.deletion
import django.db.models.functions.text
import django.utils.timezone
from django.db import migrations, models

import prumo.core.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("core", "0002_initial"),
        ("orders", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="StockItem",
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
                ("sku", models.CharField(max_length=200)),
                ("name", models.CharField(db_collation="und-x-icu", max_length=200)),
                ("unit", models.CharField(max_length=20)),
                (
                    "on_hand",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=14),
                ),
                (
                    "min_level",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=11),
                ),
                ("archived", models.BooleanField(default=False)),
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
        ),
        migrations.CreateModel(
            name="StockMovement",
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
                    "type",
                    models.CharField(
                        choices=[("in", "In"), ("out", "Out"), ("adjust", "Adjust")], max_length=10
                    ),
                ),
                ("qty", models.DecimalField(decimal_places=2, max_digits=11)),
                ("difference", models.DecimalField(decimal_places=2, max_digits=14)),
                (
                    "on_hand_after",
                    models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=14),
                ),
                ("notes", models.TextField(blank=True)),
                (
                    "item",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="movements",
                        to="warehouse.stockitem",
                    ),
                ),
                (
                    "member",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="+",
                        to="core.membership",
                    ),
                ),
                (
                    "order",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="movements",
                        to="orders.serviceorder",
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
            },
        ),
        migrations.CreateModel(
            name="StockRequest",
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
                ("qty", models.DecimalField(decimal_places=2, max_digits=11)),
                ("notes", models.TextField(blank=True)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("pending", "Pending"),
                            ("approved", "Approved"),
                            ("declined", "Declined"),
                            ("cancelled", "Cancelled"),
                        ],
                        default="pending",
                        max_length=10,
                    ),
                ),
                ("decline_reason", models.TextField(blank=True)),
                (
                    "item",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="requests",
                        to="warehouse.stockitem",
                    ),
                ),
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
                    "movement",
                    models.OneToOneField(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="request",
                        to="warehouse.stockmovement",
                    ),
                ),
                (
                    "order",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.PROTECT,
                        related_name="stock_requests",
                        to="orders.serviceorder",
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
            },
        ),
        migrations.AddIndex(
            model_name="stockitem",
            index=models.Index(fields=["tenant", "name", "id"], name="stock_item_name"),
        ),
        migrations.AddConstraint(
            model_name="stockitem",
            constraint=models.UniqueConstraint(
                fields=("tenant", "client_id"), name="stockitem_client_id"
            ),
        ),
        migrations.AddConstraint(
            model_name="stockitem",
            constraint=models.UniqueConstraint(
                models.F("tenant"),
                django.db.models.functions.text.Upper("sku"),
                name="stock_item_sku",
            ),
        ),
        migrations.AddConstraint(
            model_name="stockitem",
            constraint=models.CheckConstraint(
                condition=models.Q(("on_hand__gte", 0)), name="stock_item_on_hand"
            ),
        ),
        migrations.AddIndex(
            model_name="stockmovement",
            index=models.Index(fields=["tenant", "created_at", "id"], name="movement_newest"),
        ),
        migrations.AddIndex(
            model_name="stockmovement",
            index=models.Index(fields=["tenant", "item", "created_at", "id"], name="movement_item"),
        ),
        migrations.AddConstraint(
            model_name="stockmovement",
            constraint=models.UniqueConstraint(
                fields=("tenant", "client_id"), name="stockmovement_client_id"
            ),
        ),
        migrations.AddIndex(
            model_name="stockrequest",
            index=models.Index(fields=["tenant", "created_at", "id"], name="stock_request_newest"),
        ),
        migrations.AddIndex(
            model_name="stockrequest",
            index=models.Index(
                fields=["tenant", "status", "created_at"], name="stock_request_status"
            ),
        ),
        migrations.AddIndex(
            model_name="stockrequest",
            index=models.Index(
                fields=["tenant", "member", "created_at"], name="stock_request_member"
            ),
        ),
        migrations.AddConstraint(
            model_name="stockrequest",
            constraint=models.UniqueConstraint(
                fields=("tenant", "client_id"), name="stockrequest_client_id"
            ),
        ),
    ]
