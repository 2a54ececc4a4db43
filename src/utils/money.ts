export const PENCE_PER_POUND = 100;
const PLAIN_AMOUNT_PATTERN = /^(\d+|\d{1,3}(?:[,\s]\d{3})+)(\.\d{1,2})?$/;
const ABBREVIATED_AMOUNT_PATTERN =
  /^((?:\d+|\d{1,3},\d{3}(?=\s?k))(?:\.\d{1,5})?)\s?([km])$/i;

export function formatNumber(value: number | string): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats pence as pounds without a currency sign. Whole pounds have no decimals. */
export function formatAmount(pence: number): string {
  const pounds = formatNumber(Math.floor(pence / PENCE_PER_POUND));
  const remainder = pence % PENCE_PER_POUND;
  return remainder ? `${pounds}.${String(remainder).padStart(2, '0')}` : pounds;
}

export function formatPrice(pence: number | null): string {
  return pence === null ? 'Price on request' : `£${formatAmount(pence)}`;
}

export function formatShortPrice(pence: number): string {
  const thousands = pence / PENCE_PER_POUND / 1000;
  return thousands >= 1000 ? `£${thousands / 1000}m` : `£${thousands}k`;
}

export function formatPriceRange(
  min?: number | null,
  max?: number | null,
): string | null {
  if (min && max) {
    return `${formatShortPrice(min)} to ${formatShortPrice(max)}`;
  }
  if (max) {
    return `Up to ${formatShortPrice(max)}`;
  }
  return min ? `From ${formatShortPrice(min)}` : null;
}

/** Returns pence, or null when `text` is not one unambiguous amount. */
export function parsePrice(text: string): number | null {
  const amount = text.replace(/^\s*£/, '').trim();
  if (PLAIN_AMOUNT_PATTERN.test(amount)) {
    return Math.round(Number(amount.replace(/[,\s]/g, '')) * PENCE_PER_POUND);
  }
  const [, digits = '', suffix] = ABBREVIATED_AMOUNT_PATTERN.exec(amount) ?? [];
  if (!suffix) {
    return null;
  }
  const multiplier = suffix.toLowerCase() === 'k' ? 1000 : 1_000_000;
  return Math.round(
    Number(digits.replace(',', '')) * multiplier * PENCE_PER_POUND,
  );
}

function groupDigits(text: string): string {
  return formatNumber(text.replace(/,/g, ''));
}

function isSingleDigitEdit(previous: string, next: string): boolean {
  const [shorter, longer] =
    previous.length < next.length ? [previous, next] : [next, previous];
  return longer
    .split('')
    .some(
      (character, index) =>
        character !== ',' &&
        longer.slice(0, index) + longer.slice(index + 1) === shorter,
    );
}

/** Groups digits while they are typed, but never moves a comma that the user typed or pasted. */
export function formatTypedPrice(previous: string, next: string): string {
  const isEditOfGroupedText =
    /^[\d,]+$/.test(next) &&
    previous === groupDigits(previous) &&
    isSingleDigitEdit(previous, next);
  return /^\d+$/.test(next) || isEditOfGroupedText ? groupDigits(next) : next;
}

export function describePriceDifference(
  amount: number,
  askingPrice: number,
): string {
  if (amount === askingPrice) {
    return 'The asking price';
  }
  const difference = Math.abs(amount - askingPrice);
  const percent = ((difference / askingPrice) * 100).toFixed(1);
  return `${formatPrice(difference)} (${percent}%) ${amount < askingPrice ? 'below' : 'above'} asking`;
}
