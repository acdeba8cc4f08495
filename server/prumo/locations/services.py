from typing import Any

from django.utils.translation import gettext as _

from prumo.audit.services import create_record, update_record
from prumo.core.errors import RuleError
from prumo.core.models import Membership
from prumo.locations.models import Location


def validate_pin(lat: float | None, lng: float | None) -> None:
    if (lat is None) != (lng is None):
        message = _("Give both the latitude and the longitude.")
        raise RuleError("invalid", message, field="lat" if lat is None else "lng")


def create_location(*, actor: Membership, **values: Any) -> Location:
    location = Location(tenant_id=actor.tenant_id, **values)
    validate_pin(location.lat, location.lng)
    return create_record(actor=actor, record=location)


def update_location(*, actor: Membership, location: Location, **values: Any) -> Location:
    location.refresh_from_db(from_queryset=Location.objects.select_for_update(no_key=True))
    validate_pin(values.get("lat", location.lat), values.get("lng", location.lng))
    return update_record(actor=actor, record=location, values=values)


def archive_location(*, actor: Membership, location: Location) -> Location:
    return update_record(actor=actor, record=location, values={"archived": True}, action="archived")


def restore_location(*, actor: Membership, location: Location) -> Location:
    return update_record(
        actor=actor, record=location, values={"archived": False}, action="restored"
    )
