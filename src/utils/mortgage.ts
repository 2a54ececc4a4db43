const MONTHS_PER_YEAR = 12;

/** Returns the monthly payment on a repayment mortgage, in pence. */
export function calculateMonthlyPayment(
  loanPence: number,
  annualRatePercent: number,
  termYears: number,
): number {
  const paymentCount = termYears * MONTHS_PER_YEAR;
  const monthlyRate = annualRatePercent / 100 / MONTHS_PER_YEAR;
  if (monthlyRate === 0) {
    return Math.round(loanPence / paymentCount);
  }
  return Math.round(
    (loanPence * monthlyRate) / (1 - (1 + monthlyRate) ** -paymentCount),
  );
}
