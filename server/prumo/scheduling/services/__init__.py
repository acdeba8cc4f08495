from prumo.scheduling.services.booking import create_shift, list_occurrences
from prumo.scheduling.services.changes import cancel_future_shifts, delete_shift, update_shift

__all__ = [
    "cancel_future_shifts",
    "create_shift",
    "delete_shift",
    "list_occurrences",
    "update_shift",
]
