from bisect import bisect_right
from dataclasses import dataclass

from sqlalchemy import ARRAY, BigInteger, ColumnElement, func, literal
from sqlalchemy.sql.expression import Grouping

from fanlight.core.money import PENCE_PER_POUND

BAND_EDGES = tuple(
    pounds * PENCE_PER_POUND
    for pounds in (0, 100_000, 200_000, 300_000, 400_000, 500_000, 750_000, 1_000_000, 2_000_000)
)


@dataclass(frozen=True)
class PriceBand:
    """Includes `min` and excludes `max`, which is None for the top band."""

    min: int
    max: int | None


def get_price_band(price: int) -> PriceBand:
    index = bisect_right(BAND_EDGES, price)
    return PriceBand(BAND_EDGES[index - 1], BAND_EDGES[index] if index < len(BAND_EDGES) else None)


def build_band_edges(price: ColumnElement[int]) -> tuple[ColumnElement[int], ColumnElement[int]]:
    """Return the `min` and `max` of the band that holds `price`, as SQL."""
    edges = Grouping(literal(list(BAND_EDGES), ARRAY(BigInteger)))
    index = func.width_bucket(price, edges)
    return edges[index], edges[index + 1]
