from fanlight.core.errors import ErrorCode, Refusal, list_allowed_actions
from fanlight.models.homes import Home, HomeStatus

TRANSITIONS: dict[HomeStatus, tuple[HomeStatus, ...]] = {
    HomeStatus.DRAFT: (HomeStatus.OFF_MARKET, HomeStatus.ON_MARKET),
    HomeStatus.OFF_MARKET: (HomeStatus.ON_MARKET, HomeStatus.WITHDRAWN),
    HomeStatus.ON_MARKET: (
        HomeStatus.OFF_MARKET,
        HomeStatus.UNDER_OFFER,
        HomeStatus.SOLD,
        HomeStatus.WITHDRAWN,
    ),
    HomeStatus.UNDER_OFFER: (HomeStatus.ON_MARKET, HomeStatus.SOLD, HomeStatus.WITHDRAWN),
    HomeStatus.WITHDRAWN: (HomeStatus.OFF_MARKET, HomeStatus.ON_MARKET),
    HomeStatus.SOLD: (),
}


def check_transition(home: Home, status: HomeStatus) -> Refusal:
    if home.taken_down_at is not None:
        return ErrorCode.LISTING_TAKEN_DOWN
    if status not in TRANSITIONS[home.status]:
        return ErrorCode.INVALID_TRANSITION
    return None


def list_allowed_statuses(home: Home) -> list[HomeStatus]:
    return list_allowed_actions({status: check_transition(home, status) for status in HomeStatus})
