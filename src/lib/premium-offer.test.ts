import * as fc from 'fast-check';

import { buildCatalog, buildPlace } from '../../test-support/builders';
import { indexCatalog } from './catalog-index';
import { computeDiscountPercent, computePremiumOffer } from './premium-offer';

function computeYearlyDiscount(monthlyAmount: number, yearlyAmount: number) {
  const monthly = { id: 'monthly', period: 'month', price: '', amount: monthlyAmount } as const;
  const yearly = { id: 'yearly', period: 'year', price: '', amount: yearlyAmount } as const;
  return computeDiscountPercent(yearly, [monthly, yearly]);
}

test('leaves free and retired places out of the offer', () => {
  const catalog = buildCatalog();
  catalog.places.push(
    buildPlace('chora', { tier: 'premium', country: 'TR' }),
    buildPlace('mystras', { tier: 'premium', country: 'GR', retired: true }),
  );

  expect(computePremiumOffer(indexCatalog(catalog))).toMatchObject({ placeCount: 2, countryCount: 1 });
});

test.each([
  [4.99, 29.99, 49],
  [1.1, 10.56, 20],
  [5, 70, 0],
  [0, 30, 0],
])('a monthly price of %d and a yearly price of %d give a discount of %i%%', (monthly, yearly, expectedPercent) => {
  expect(computeYearlyDiscount(monthly, yearly)).toBe(expectedPercent);
});

test('the discount equals the result of integer arithmetic in cents', () => {
  const cents = fc.integer({ min: 1, max: 100_000 });
  fc.assert(
    fc.property(cents, cents, (monthlyCents, yearlyCents) => {
      const fullCents = 12 * monthlyCents;
      const expectedPercent = Math.max(0, Math.floor((100 * (fullCents - yearlyCents)) / fullCents));
      expect(computeYearlyDiscount(monthlyCents / 100, yearlyCents / 100)).toBe(expectedPercent);
    }),
    { seed: 9 },
  );
});
