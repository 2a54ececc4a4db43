import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { Home } from '../../api/generated/types.gen';
import { zHome, zHomeType } from '../../api/generated/zod.gen';
import { formatAmount } from '../../utils/money';
import { createPriceSchema, trimText } from '../../utils/validation';

const limits = zHome.shape;

/** What the user has typed, before validation. A stored draft has the same shape. */
export const listingValuesSchema = zHome
  .pick({
    bedrooms: true,
    bathrooms: true,
    moveSeason: true,
    moveYear: true,
    tenure: true,
    councilTaxBand: true,
    epcRating: true,
    parking: true,
    outdoorSpace: true,
    heating: true,
    isChainFree: true,
  })
  .extend({
    addressLine: z.string(),
    areaName: z.string(),
    town: z.string(),
    postcode: z.string(),
    type: zHomeType.nullable(),
    description: z.string(),
    askingPrice: z.string(),
    leaseYearsLeft: z.string(),
    groundRent: z.string(),
    serviceCharge: z.string(),
    floorAreaSqFt: z.string(),
    keyFeatures: z.string(),
  });

export type ListingValues = z.infer<typeof listingValuesSchema>;

function allowBlank(schema: z.ZodType<number, string>) {
  return z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

function createWholeNumberSchema(range: z.ZodInt) {
  return z
    .string()
    .trim()
    .regex(/^(\d+|\d{1,3}(,\d{3})+)$/, 'Enter a whole number.')
    .transform(text => Number(text.replace(/,/g, '')))
    .pipe(range);
}

function splitFeatures(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.replace(/^\s*[-•*]\s/, '').trim())
    .filter(Boolean);
}

export const listingSchema = listingValuesSchema.extend({
  addressLine: trimText(limits.addressLine.unwrap()),
  areaName: trimText(limits.areaName.unwrap()),
  town: trimText(limits.town),
  postcode: z
    .string()
    .refine(
      text => limits.postcode.safeParse(text).success,
      'Enter a full UK postcode, like BA2 3QP.',
    ),
  type: zHomeType
    .nullable()
    .pipe(z.enum(zHomeType.options, 'Choose the type of home.')),
  description: trimText(limits.description),
  askingPrice: allowBlank(createPriceSchema(limits.askingPrice.unwrap())),
  leaseYearsLeft: allowBlank(
    createWholeNumberSchema(limits.leaseYearsLeft.unwrap()),
  ),
  groundRent: allowBlank(createPriceSchema(limits.groundRent.unwrap())),
  serviceCharge: allowBlank(createPriceSchema(limits.serviceCharge.unwrap())),
  floorAreaSqFt: allowBlank(
    createWholeNumberSchema(limits.floorAreaSqFt.unwrap()),
  ),
  keyFeatures: z
    .string()
    .transform(splitFeatures)
    .refine(
      features => limits.keyFeatures.safeParse(features).success,
      'List up to 10 features, of up to 80 characters each.',
    ),
});

export type ParsedListing = z.output<typeof listingSchema>;
export type ListingControl = Control<ListingValues, unknown, ParsedListing>;

export const EMPTY_LISTING: ListingValues = {
  addressLine: '',
  areaName: '',
  town: '',
  postcode: '',
  type: null,
  bedrooms: 2,
  bathrooms: 1,
  description: '',
  askingPrice: '',
  moveSeason: null,
  moveYear: null,
  tenure: null,
  leaseYearsLeft: '',
  groundRent: '',
  serviceCharge: '',
  councilTaxBand: null,
  epcRating: null,
  floorAreaSqFt: '',
  parking: null,
  outdoorSpace: null,
  heating: null,
  isChainFree: null,
  keyFeatures: '',
};

function formatOptionalAmount(pence: number | null): string {
  return pence === null ? '' : formatAmount(pence);
}

export function convertToValues(home: Home): ListingValues {
  return listingValuesSchema.parse({
    ...home,
    addressLine: home.addressLine ?? '',
    areaName: home.areaName ?? '',
    postcode: home.postcode ?? '',
    askingPrice: formatOptionalAmount(home.askingPrice),
    groundRent: formatOptionalAmount(home.groundRent),
    serviceCharge: formatOptionalAmount(home.serviceCharge),
    leaseYearsLeft: String(home.leaseYearsLeft ?? ''),
    floorAreaSqFt: String(home.floorAreaSqFt ?? ''),
    keyFeatures: home.keyFeatures.join('\n'),
  });
}

/** Returns the entries of `source` for the fields whose typed value differs from the saved one. */
export function pickChangedFields(
  source: Record<keyof ListingValues, unknown>,
  values: ListingValues,
  savedValues: Partial<ListingValues>,
) {
  const changedNames = listingValuesSchema
    .keyof()
    .options.filter(name => values[name] !== savedValues[name]);
  return Object.fromEntries(changedNames.map(name => [name, source[name]]));
}
