import re
import unicodedata

OUTWARD_PATTERN = "[A-Za-z]{1,2}[0-9][A-Za-z0-9]?"
INWARD_PATTERN = "[0-9][A-Za-z]{2}"
POSTCODE_PATTERN = rf"^\s*({OUTWARD_PATTERN})\s*({INWARD_PATTERN})\s*$"
PARTIAL_POSTCODE_PATTERN = rf"^\s*({OUTWARD_PATTERN})\s*(?:{INWARD_PATTERN})?\s*$"


def parse_postcode(text: str) -> str | None:
    match = re.match(POSTCODE_PATTERN, text)
    return f"{match[1]} {match[2]}".upper() if match else None


def parse_outward_postcode(text: str) -> str | None:
    """Return the outward code of a full or outward postcode."""
    match = re.match(PARTIAL_POSTCODE_PATTERN, text)
    return match[1].upper() if match else None


def build_town_key(town: str) -> str:
    """Return a key that ignores case, accents, punctuation and spacing."""
    decomposed = unicodedata.normalize("NFKD", town.replace("&", "and")).casefold()
    return "".join(character for character in decomposed if character.isalnum())
