from django.db import models


class Intent(models.TextChoices):
    PENDING_HOURS = "pending_hours"
    WORKED_HOURS = "worked_hours"
    EARNINGS = "earnings"
    REJECTED_ENTRIES = "rejected_entries"
    SHIFTS = "shifts"
    AVAILABLE_TECHNICIANS = "available_technicians"
    SERVICE_ORDERS = "service_orders"
    CUSTOMER_REQUESTS = "customer_requests"
    CONTRACT_PROGRESS = "contract_progress"
    CASH_FLOW = "cash_flow"
    INVOICES = "invoices"
    STOCK_LEVEL = "stock_level"
    ANNOUNCEMENTS = "announcements"
    WRITE = "write"
    UNSUPPORTED = "unsupported"


class Outcome(models.TextChoices):
    ANSWERED = "answered"
    FORBIDDEN = "forbidden"
    WRITE_REFUSED = "write_refused"
    UNSUPPORTED = "unsupported"
