import { getYearlySavingsPercent } from '../planSavings';

const MONTHLY_PLAN = { id: 'monthly', priceMicros: 1_000_000 };

describe('getYearlySavingsPercent', () => {
  it('rounds down, so that the label never overstates the discount', () => {
    expect(
      getYearlySavingsPercent([
        MONTHLY_PLAN,
        { id: 'yearly', priceMicros: 10_000_000 },
      ]),
    ).toBe(16);
  });

  it('is 0 if the yearly plan costs more', () => {
    expect(
      getYearlySavingsPercent([
        MONTHLY_PLAN,
        { id: 'yearly', priceMicros: 13_000_000 },
      ]),
    ).toBe(0);
  });

  it('is 0 if the store offers one plan only', () => {
    expect(getYearlySavingsPercent([MONTHLY_PLAN])).toBe(0);
  });
});
