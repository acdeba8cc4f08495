from prumo.orders.services.statuses import schedule_order

__all__ = ["schedule_order"]
