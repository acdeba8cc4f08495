from prumo.audit.services import create_record, delete_record
from prumo.core.locks import lock_member
from prumo.core.models import Membership
from prumo.payouts.models import PixKey
from prumo.payouts.selectors import find_pix_key


def set_pix_key(*, actor: Membership, key: str) -> None:
    """Replace the actor's own key with the normalized `key`. An empty `key` removes it."""
    lock_member(actor)
    stored_key = find_pix_key(actor)
    if stored_key and stored_key.key == key:
        return
    if stored_key:
        delete_record(actor=actor, record=stored_key)
    if key:
        create_record(actor=actor, record=PixKey(tenant_id=actor.tenant_id, member=actor, key=key))
