import gc

from config.celery import app as celery_app

__all__ = ["celery_app"]

# At the default of 700 allocations, collections take a tenth of a list and a fifth of an import.
gc.set_threshold(20_000)
