from fanlight.core.clock import get_now
from fanlight.core.database import db
from fanlight.core.errors import ApiError, ErrorCode
from fanlight.models.homes import FOR_SALE_STATUSES, Home, HomeStatus, PriceChange
from fanlight.queries.homes import find_public_price
from fanlight.services.home_alerts import announce_price_reduction


def require_price(status: HomeStatus, asking_price: int | None) -> None:
    if asking_price is None and status in FOR_SALE_STATUSES:
        message = f"askingPrice is required for status={status}"
        raise ApiError(ErrorCode.ASKING_PRICE_REQUIRED, message, "askingPrice")


def set_asking_price(home: Home, asking_price: int | None) -> None:
    require_price(home.status, asking_price)
    is_reduction = bool(asking_price and home.asking_price and asking_price < home.asking_price)
    home.asking_price = asking_price
    record_public_price(home)
    if is_reduction:
        announce_price_reduction(home)


def record_public_price(home: Home) -> None:
    """Add the asking price to the history, if the home is for sale and the price has changed."""
    if home.status not in FOR_SALE_STATUSES or home.asking_price is None:
        return
    previous_price = find_public_price(home.id)
    if previous_price == home.asking_price:
        return
    db.session.add(PriceChange(home_id=home.id, asking_price=home.asking_price))
    is_reduction = previous_price is not None and home.asking_price < previous_price
    home.price_reduced_at = get_now() if is_reduction else None
