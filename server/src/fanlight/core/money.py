PENCE_PER_POUND = 100
MIN_PRICE = 1_000 * PENCE_PER_POUND
MAX_PRICE = 100_000_000 * PENCE_PER_POUND


def format_price(amount: int) -> str:
    pounds, pence = divmod(amount, PENCE_PER_POUND)
    return f"£{pounds:,}.{pence:02}" if pence else f"£{pounds:,}"
