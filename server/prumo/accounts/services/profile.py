from prumo.accounts.selectors import get_account
from prumo.audit.services import update_record
from prumo.core.models import Membership


def update_profile(
    *, actor: Membership, name: str | None = None, language: str | None = None
) -> Membership:
    """`name` changes in this tenant only; the person's other memberships keep theirs."""
    user = get_account(actor)
    if name is not None:
        update_record(actor=actor, record=actor, values={"name": name})
        user.name = name
    if language is not None:
        user.language = language.lower()
    user.save(update_fields=["name", "language"])
    return actor
