from marshmallow import fields

from fanlight.models.accounts import PartyRole
from fanlight.models.offers import OfferStatus
from fanlight.policies.offers import OfferAction
from fanlight.schemas.base import PageSchema, RequestSchema, ResponseSchema, ViewSchema
from fanlight.schemas.fields import Choice, Instant, Price, Text
from fanlight.schemas.home_cards import HomeSummary
from fanlight.schemas.people import BuyerSchema, BuyingPositionSchema
from fanlight.schemas.sales import SaleProgressSchema


class OfferRequestSchema(RequestSchema):
    amount = Price(required=True)
    note = Text(0, 500)


class OfferQuerySchema(RequestSchema):
    role = Choice(PartyRole, load_default=PartyRole.BUYER)
    home_id = fields.UUID()


class ChainEntrySchema(BuyingPositionSchema):
    id = fields.UUID()
    parent_offer_id = fields.UUID(allow_none=True)
    amount = fields.Integer()
    note = fields.String()
    from_role = Choice(PartyRole)
    status = Choice(OfferStatus)
    is_auto_rejected = fields.Boolean()
    created_at = Instant()


class OfferSchema(ViewSchema, ChainEntrySchema):
    home_id = fields.UUID()
    buyer_id = fields.UUID()
    home = HomeSummary()
    buyer = fields.Nested(BuyerSchema)
    my_role = Choice(PartyRole)
    sale = fields.Nested(SaleProgressSchema, allow_none=True)
    allowed_actions = fields.List(Choice(OfferAction))


class OfferPageSchema(PageSchema):
    items = fields.Nested(OfferSchema, many=True)


class OfferChainSchema(ResponseSchema):
    latest_offer = fields.Nested(OfferSchema)
    offers = fields.Nested(ChainEntrySchema, many=True)
    last_viewed_at = Instant(allow_none=True)
    interested_since = Instant(allow_none=True)
