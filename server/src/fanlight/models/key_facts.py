from enum import StrEnum, auto


class HomeType(StrEnum):
    DETACHED = auto()
    SEMI = auto()
    TERRACED = auto()
    FLAT = auto()
    BUNGALOW = auto()
    OTHER = auto()


class Tenure(StrEnum):
    FREEHOLD = auto()
    LEASEHOLD = auto()
    SHARE_OF_FREEHOLD = auto()
    COMMONHOLD = auto()


class Parking(StrEnum):
    GARAGE = auto()
    DRIVEWAY = auto()
    ALLOCATED = auto()
    ON_STREET = auto()
    NONE = auto()


class OutdoorSpace(StrEnum):
    GARDEN = auto()
    COURTYARD = auto()
    BALCONY = auto()
    SHARED_GARDEN = auto()
    NONE = auto()


class Heating(StrEnum):
    GAS = auto()
    ELECTRIC = auto()
    HEAT_PUMP = auto()
    OIL = auto()
    OTHER = auto()


class Season(StrEnum):
    SPRING = auto()
    SUMMER = auto()
    AUTUMN = auto()
    WINTER = auto()


# Band I exists only in Wales.
COUNCIL_TAX_BANDS = tuple("ABCDEFGHI")
EPC_RATINGS = tuple("ABCDEFG")
