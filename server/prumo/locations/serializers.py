from prumo.core.fields import CoordinateField, NameField, TextField
from prumo.core.serializers import CreateSerializer, InputSerializer, ModelOutputSerializer
from prumo.locations.models import Location


class LocationUpdateSerializer(InputSerializer):
    name = NameField()
    address = TextField()
    lat = CoordinateField(limit=90, required=False, allow_null=True)
    lng = CoordinateField(limit=180, required=False, allow_null=True)


class LocationCreateSerializer(CreateSerializer, LocationUpdateSerializer):
    pass


class LocationSerializer(ModelOutputSerializer[Location]):
    class Meta:
        model = Location
        fields = ["id", "name", "address", "lat", "lng", "archived"]
