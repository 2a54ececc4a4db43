from flask_smorest import Blueprint

from fanlight.core.database import db
from fanlight.queries.accounts import SubscriptionView, build_subscription_view
from fanlight.routes.authentication import get_current_user
from fanlight.schemas.base import Payload
from fanlight.schemas.subscriptions import ReceiptRequestSchema, SubscriptionSchema
from fanlight.services import subscriptions

blueprint = Blueprint("subscriptions", __name__)


@blueprint.post("/subscription/verify")
@blueprint.arguments(ReceiptRequestSchema)
@blueprint.response(200, SubscriptionSchema)
def verify_subscription(body: Payload) -> SubscriptionView:
    subscription = subscriptions.verify_subscription(get_current_user(), **body)
    db.session.commit()
    return build_subscription_view(subscription)
