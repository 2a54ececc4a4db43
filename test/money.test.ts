import { formatPrice, formatTypedPrice, parsePrice } from '../src/utils/money';
import { calculateMonthlyPayment } from '../src/utils/mortgage';

test.each([
  ['400,000', 400_000_00],
  ['£400000', 400_000_00],
  ['400 000', 400_000_00],
  ['400\u00a0000', 400_000_00],
  [' £ 400,000 ', 400_000_00],
  ['400k', 400_000_00],
  ['1.2m', 1_200_000_00],
  ['1.15M', 1_150_000_00],
  ['250000.00', 250_000_00],
  ['1000.01', 1_000_01],
  ['100,000,000', 100_000_000_00],
])('parsePrice reads "%s" as %i pence', (text, expectedPence) => {
  expect(parsePrice(text)).toBe(expectedPence);
});

test.each([
  '',
  '400,00',
  '400.000',
  '4,00,000',
  '1,2m',
  '-5000',
  '1e6',
  '400kk',
  '$400',
  '400-450k',
])('parsePrice refuses "%s"', text => {
  expect(parsePrice(text)).toBeNull();
});

test.each([
  ['400', '4000', '4,000'],
  ['4,000', '4,0000', '40,000'],
  ['400,000', '400,00', '40,000'],
  ['400', '400,', '400,'],
  ['400,', '400,0', '400,0'],
  ['425,000', '400,00', '400,00'],
  ['400', '400k', '400k'],
])(
  'formatTypedPrice turns an edit from "%s" to "%s" into "%s"',
  (previous, next, expectedText) => {
    expect(formatTypedPrice(previous, next)).toBe(expectedText);
  },
);

test.each([
  ['1200k', 1_200_000_00],
  ['1,200,000', 1_200_000_00],
  ['1 200 000', 1_200_000_00],
  ['250000.00', 250_000_00],
])('typing "%s" one key at a time gives %i pence', (keys, expectedPence) => {
  const text = keys
    .split('')
    .reduce((previous, key) => formatTypedPrice(previous, previous + key), '');

  expect(parsePrice(text)).toBe(expectedPence);
});

test.each([
  [100_000_000_00, '£100,000,000'],
  [1_169_08, '£1,169.08'],
  [null, 'Price on request'],
])('formatPrice writes %s pence as "%s"', (pence, expectedText) => {
  expect(formatPrice(pence)).toBe(expectedText);
});

test.each([
  [5, 1_169_18],
  [0, 666_67],
])(
  '£200,000 at %i%% over 25 years costs %i pence a month',
  (rate, expectedPence) => {
    expect(calculateMonthlyPayment(200_000_00, rate, 25)).toBe(expectedPence);
  },
);
