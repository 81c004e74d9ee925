import type { Plan } from '../services/billingService';

const MONTHS_PER_YEAR = 12;

/** Returns the yearly plan's discount on twelve monthly payments, rounded down, or 0 if there is none. */
export function getYearlySavingsPercent(plans: Plan[]): number {
  const monthlyPrice = plans.find(({ id }) => id === 'monthly')?.priceMicros;
  const yearlyPrice = plans.find(({ id }) => id === 'yearly')?.priceMicros;
  if (!monthlyPrice || !yearlyPrice) {
    return 0;
  }
  const fullPrice = monthlyPrice * MONTHS_PER_YEAR;
  return Math.max(0, Math.floor((100 * (fullPrice - yearlyPrice)) / fullPrice));
}
