import { formatNumber } from './money';

export function pluraliseNoun(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return count === 1 ? singular : plural;
}

export function formatCount(
  count: number,
  singular: string,
  plural?: string,
): string {
  return `${formatNumber(count)} ${pluraliseNoun(count, singular, plural)}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(
  ...parts: (string | false | null | undefined)[]
): string {
  return parts.filter(Boolean).join(' · ');
}

export function getFirstName(displayName: string): string {
  return displayName.split(' ')[0] ?? displayName;
}
