from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum, auto

from fanlight.models.homes import Home
from fanlight.models.photos import Photo

RECOMMENDED_PHOTO_COUNT = 5
RECOMMENDED_DESCRIPTION_LENGTH = 150
RECOMMENDED_FEATURE_COUNT = 3


class ChecklistTopic(StrEnum):
    PHOTOS = auto()
    FLOOR_PLAN = auto()
    DESCRIPTION = auto()
    KEY_FACTS = auto()
    EPC = auto()
    KEY_FEATURES = auto()


@dataclass(frozen=True)
class ChecklistItem:
    topic: ChecklistTopic
    is_complete: bool


def build_checklist(home: Home, photos: Sequence[Photo]) -> list[ChecklistItem]:
    floor_plan_count = sum(photo.is_floor_plan for photo in photos)
    results = {
        ChecklistTopic.PHOTOS: len(photos) - floor_plan_count >= RECOMMENDED_PHOTO_COUNT,
        ChecklistTopic.FLOOR_PLAN: floor_plan_count > 0,
        ChecklistTopic.DESCRIPTION: len(home.description) >= RECOMMENDED_DESCRIPTION_LENGTH,
        ChecklistTopic.KEY_FACTS: all((home.tenure, home.council_tax_band, home.floor_area_sq_ft)),
        ChecklistTopic.EPC: home.epc_rating is not None,
        ChecklistTopic.KEY_FEATURES: len(home.key_features) >= RECOMMENDED_FEATURE_COUNT,
    }
    return [ChecklistItem(topic, is_complete) for topic, is_complete in results.items()]
