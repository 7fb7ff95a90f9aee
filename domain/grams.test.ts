import cases from '@/testing/cases/rounding.json';

import { goalDifference, pureAlcoholGrams, roundGrams, sumGrams } from './grams';

const rawGrams = (drinks) =>
  drinks.map(([volumeMl, abvPercent]) => pureAlcoholGrams({ volumeMl, abvPercent }));

test.each(cases.days)('rows and total of $drinks', ({ drinks, rows, twoDecimals, total }) => {
  const raw = rawGrams(drinks);
  expect(raw.map((grams) => roundGrams(grams))).toEqual(rows);
  expect(raw.map((grams) => roundGrams(grams, 2))).toEqual(twoDecimals);
  expect(roundGrams(sumGrams(raw))).toBe(total);
});

test.each(cases.averages)(
  '$total g over $recordedDays days',
  ({ drinks, recordedDays, total, average }) => {
    const grams = sumGrams(rawGrams(drinks));
    expect(roundGrams(grams)).toBe(total);
    expect(roundGrams(grams, 1, recordedDays)).toBe(average);
  },
);

test('a value just under a tie is rounded down', () => {
  expect(roundGrams(6.14992)).toBe('6.1');
  expect(roundGrams(97.19992, 1, 8)).toBe('12.1');
});

test('noise does not build up over ten years of huge days', () => {
  expect(sumGrams(Array(3660).fill(123456.78904))).toBe(451851847.8864);
});

test.each([
  [14, 20, '−6.0'],
  [22.5, 20, '+2.5'],
  [20, 20, '±0.0'],
  [19.96, 20, '±0.0'],
  [20.04, 20, '±0.0'],
  [6.15, 6.2, '±0.0'],
  [0.1 + 0.2, 0.3, '±0.0'],
  [0, 0.1, '−0.1'],
])('%s g against a goal of %s g reads %s', (grams, goal, expected) => {
  expect(goalDifference(grams, goal)).toBe(expected);
});
