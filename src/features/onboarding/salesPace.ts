const MONTHS_PER_YEAR = 12;
const WEEKS_PER_YEAR = 52;

export interface SalesPace {
  unit: 'onePerYear' | 'monthsPerSale' | 'weeksPerSale' | 'onePerMonth' | 'salesPerMonth';
  value: number;
}

/** Expresses `yearlySaleCount` in the unit that avoids a fraction below one sale. */
export function getSalesPace(yearlySaleCount: number): SalesPace {
  if (yearlySaleCount === 1) return { unit: 'onePerYear', value: 1 };
  if (yearlySaleCount === MONTHS_PER_YEAR) return { unit: 'onePerMonth', value: 1 };
  if (yearlySaleCount > MONTHS_PER_YEAR)
    return { unit: 'salesPerMonth', value: yearlySaleCount / MONTHS_PER_YEAR };
  if (MONTHS_PER_YEAR % yearlySaleCount === 0)
    return { unit: 'monthsPerSale', value: MONTHS_PER_YEAR / yearlySaleCount };
  return { unit: 'weeksPerSale', value: Math.round(WEEKS_PER_YEAR / yearlySaleCount) };
}
