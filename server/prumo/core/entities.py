from django.db import models


class Entity(models.TextChoices):
    """The record types that audit rows, events, notifications and assistant references name."""

    ANNOUNCEMENT = "announcement"
    CONTRACT = "contract"
    CUSTOMER_REQUEST = "customer_request"
    DELETION_REQUEST = "deletion_request"
    FINANCE_SETTINGS = "finance_settings"
    INVOICE = "invoice"
    LOCATION = "location"
    MEMBER = "member"
    MEMBER_RATE = "member_rate"
    NOTIFICATION = "notification"
    ORDER_COMMENT = "order_comment"
    PAYOUT = "payout"
    PIX_KEY = "pix_key"
    SERVICE_ORDER = "service_order"
    SHIFT = "shift"
    STOCK_ITEM = "stock_item"
    STOCK_MOVEMENT = "stock_movement"
    STOCK_REQUEST = "stock_request"
    TENANT = "tenant"
    TIME_ENTRY = "time_entry"
    TIME_ENTRY_IMPORT = "time_entry_import"
    TRANSACTION = "transaction"
