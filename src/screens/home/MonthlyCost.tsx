import { useState } from 'react';
import { z } from 'zod';

import { PriceField, TextField } from '../../components/forms/TextField';
import { Row, Stack } from '../../components/Layout';
import { Panel, Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { formatAmount, formatPrice, parsePrice } from '../../utils/money';
import { calculateMonthlyPayment } from '../../utils/mortgage';

const MAX_RATE_PERCENT = 25;
const MAX_TERM_YEARS = 40;

const rateSchema = z
  .string()
  .transform(text => parseFloat(text.replace(',', '.')))
  .pipe(z.number().min(0).max(MAX_RATE_PERCENT));
const termSchema = z
  .string()
  .transform(parseFloat)
  .pipe(z.int().min(1).max(MAX_TERM_YEARS));

/** Ten per cent, rounded to the pound. */
function getDefaultDeposit(price: number): number {
  return Math.round(price / 1000) * 100;
}

export function MonthlyCost({ price }: { price: number }) {
  const [depositText, setDepositText] = useState(
    formatAmount(getDefaultDeposit(price)),
  );
  const [rateText, setRateText] = useState('4.5');
  const [termText, setTermText] = useState('25');
  const deposit = parsePrice(depositText);
  const loan =
    deposit !== null && deposit <= price ? price - deposit : undefined;
  const rate = rateSchema.safeParse(rateText).data;
  const term = termSchema.safeParse(termText).data;

  return (
    <Section title="Monthly cost">
      <Panel tone="success" aria-live="polite">
        {loan !== undefined && rate !== undefined && term !== undefined ? (
          <Stack>
            <Text variant="title" color="onPrimaryContainer">
              {formatPrice(calculateMonthlyPayment(loan, rate, term))} a month
            </Text>
            <Text variant="caption" color="onPrimaryContainer">
              On a repayment mortgage of {formatPrice(loan)}. An estimate, not a
              quote.
            </Text>
          </Stack>
        ) : (
          <Text color="onPrimaryContainer">
            Check the figures below to see an estimate.
          </Text>
        )}
      </Panel>
      <PriceField
        label="Deposit"
        value={depositText}
        onChangeText={setDepositText}
        error={
          loan === undefined
            ? `Enter an amount up to ${formatPrice(price)}.`
            : undefined
        }
      />
      <Row align="flex-start">
        <Stack grow>
          <TextField
            label="Rate (%)"
            inputMode="decimal"
            value={rateText}
            onChangeText={setRateText}
            error={
              rate === undefined ? `Enter 0 to ${MAX_RATE_PERCENT}.` : undefined
            }
          />
        </Stack>
        <Stack grow>
          <TextField
            label="Term (years)"
            inputMode="numeric"
            value={termText}
            onChangeText={setTermText}
            error={
              term === undefined ? `Enter 1 to ${MAX_TERM_YEARS}.` : undefined
            }
          />
        </Stack>
      </Row>
    </Section>
  );
}
