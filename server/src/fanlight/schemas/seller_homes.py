from marshmallow import fields

from fanlight.core.storage import FileVariant
from fanlight.models.homes import HomeStatus
from fanlight.queries.seller_homes import SellerTask
from fanlight.schemas.base import PageSchema, RequestSchema, ResponseSchema, ViewSchema
from fanlight.schemas.fields import Choice, Instant, Line, MediaUrl
from fanlight.schemas.sales import SaleProgressSchema


class SellerHomeQuerySchema(RequestSchema):
    query = Line(0, 120)
    status = Choice(HomeStatus)


class SellerHomeSchema(ResponseSchema):
    id = fields.UUID()
    status = Choice(HomeStatus)
    address_line = fields.String()
    town = fields.String()
    asking_price = fields.Integer(allow_none=True)
    cover_url = MediaUrl(FileVariant.CARD_PHOTO, "cover_handle", allow_none=True)
    is_owner = fields.Boolean()
    owner_name = fields.String()
    next_task = Choice(SellerTask, allow_none=True)
    interest_count = fields.Integer()
    view_count = fields.Integer()
    favourite_count = fields.Integer()
    viewing_count = fields.Integer()
    open_offer_count = fields.Integer()
    average_rating = fields.Float(allow_none=True)


class SellerHomePageSchema(PageSchema):
    items = fields.Nested(SellerHomeSchema, many=True)


class DailyCountSchema(ResponseSchema):
    date = fields.Date()
    count = fields.Integer()


class DashboardSchema(ViewSchema, SellerHomeSchema):
    daily_views = fields.Nested(DailyCountSchema, many=True)
    upcoming_viewing_count = fields.Integer()
    next_viewing_at = Instant(allow_none=True)
    feedback_count = fields.Integer()
    highest_offer = fields.Integer(allow_none=True)
    latest_sale = fields.Nested(SaleProgressSchema, allow_none=True)
