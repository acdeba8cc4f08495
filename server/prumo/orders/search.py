"""Text search that ignores case and accents, for tables too large to normalize on each query.

Row-level security keeps LIKE from using a trigram index, so the normalized text is stored instead.
"""

from django.db import models
from django.db.models.expressions import Combinable


class NormalizeText(models.Func):
    """Unlike `unaccent`, these functions are immutable, as a generated column requires."""

    template = r"lower(regexp_replace(normalize(%(expressions)s, NFD), '[\u0300-\u036f]', '', 'g'))"
    output_field = models.TextField()


def build_search_field(text: Combinable) -> models.GeneratedField:
    return models.GeneratedField(
        expression=NormalizeText(text), output_field=models.TextField(), db_persist=True
    )


def build_search_condition(text: str) -> models.Q:
    """Match the rows whose `search_text` contains every word of `text`."""
    return models.Q(
        *(("search_text__contains", NormalizeText(models.Value(word))) for word in text.split())
    )
