import { formatRate } from "@core/rules/money"

/** The question to ask before saving rates at which an hour's work loses money, or null. */
export function marginQuestion(
  payRate: number,
  chargeRate: number | null | undefined,
  currency: string,
): string | null {
  if (chargeRate == null || payRate <= chargeRate) return null
  const [pay, charge] = [formatRate(payRate, currency), formatRate(chargeRate, currency)]
  return `The pay of ${pay} is more than the charge of ${charge}. Is that right?`
}
