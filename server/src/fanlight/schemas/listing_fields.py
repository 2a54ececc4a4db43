from marshmallow import ValidationError, fields, validate, validates

from fanlight.core.locations import build_town_key
from fanlight.core.money import PENCE_PER_POUND
from fanlight.models.homes import MAX_ROOM_COUNT
from fanlight.models.key_facts import (
    COUNCIL_TAX_BANDS,
    EPC_RATINGS,
    Heating,
    HomeType,
    OutdoorSpace,
    Parking,
    Season,
    Tenure,
)
from fanlight.schemas.base import RequestSchema
from fanlight.schemas.fields import BoundedInteger, Choice, Line, Postcode, Price, Text

MAX_ANNUAL_CHARGE = 1_000_000 * PENCE_PER_POUND


class ListingFieldsSchema(RequestSchema):
    """The fields of a home that a seller edits."""

    address_line = Line(1, 120)
    area_name = Line(0, 80, allow_none=True)
    town = Line(1, 80)
    postcode = Postcode()
    type = Choice(HomeType)
    bedrooms = BoundedInteger(0, MAX_ROOM_COUNT)
    bathrooms = BoundedInteger(0, MAX_ROOM_COUNT)
    description = Text(0, 4000)
    asking_price = Price(allow_none=True)
    move_season = Choice(Season, allow_none=True)
    move_year = BoundedInteger(2000, 2100, allow_none=True)
    tenure = Choice(Tenure, allow_none=True)
    lease_years_left = BoundedInteger(1, 9999, allow_none=True)
    ground_rent = BoundedInteger(0, MAX_ANNUAL_CHARGE, allow_none=True)
    service_charge = BoundedInteger(0, MAX_ANNUAL_CHARGE, allow_none=True)
    council_tax_band = fields.String(validate=validate.OneOf(COUNCIL_TAX_BANDS), allow_none=True)
    epc_rating = fields.String(validate=validate.OneOf(EPC_RATINGS), allow_none=True)
    floor_area_sq_ft = BoundedInteger(1, 100_000, allow_none=True)
    parking = Choice(Parking, allow_none=True)
    outdoor_space = Choice(OutdoorSpace, allow_none=True)
    heating = Choice(Heating, allow_none=True)
    is_chain_free = fields.Boolean(allow_none=True)
    key_features = fields.List(Line(1, 80), validate=validate.Length(max=10))
    min_notice_hours = BoundedInteger(0, 168)

    @validates("town")
    def validate_town(self, town: str, **_kwargs: object) -> None:
        if not build_town_key(town):
            raise ValidationError("Must contain a letter or digit.")
