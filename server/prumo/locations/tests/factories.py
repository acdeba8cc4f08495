from prumo.core.tests.factories import TenantRecordFactory
from prumo.locations.models import Location


class LocationFactory(TenantRecordFactory):
    class Meta:
        model = Location

    name = "Torre Sul"
    address = "Rua das Acácias, 420"
