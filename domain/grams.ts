const ETHANOL_GRAMS_PER_ML = 0.8;

// With one decimal in ml and one in %, every true value is a whole number of 0.00001 g.
const STEPS_PER_GRAM = 100_000;

/** Frees a raw double of binary noise. Nothing of the true value is rounded away. */
function toSteps(grams: number): number {
  return Math.round(grams * STEPS_PER_GRAM);
}

export function pureAlcoholGrams(drink: { volumeMl: number; abvPercent: number }): number {
  return ((drink.volumeMl * drink.abvPercent) / 100) * ETHANOL_GRAMS_PER_ML;
}

/** Adds in whole steps, so noise cannot build up over years of days. */
export function sumGrams(rawGrams: readonly number[]): number {
  return rawGrams.reduce((steps, grams) => steps + toSteps(grams), 0) / STEPS_PER_GRAM;
}

/**
 * The app's only rounding: half-up, on the true decimal value.
 * An average passes its `divisor` here, because dividing first would hide a tie.
 */
export function roundGrams(rawGrams: number, decimals: 1 | 2 = 1, divisor = 1): string {
  const scale = 10 ** decimals;
  const stepsPerDigit = (STEPS_PER_GRAM / scale) * divisor;
  const digits = Math.floor((toSteps(rawGrams) + stepsPerDigit / 2) / stepsPerDigit);
  return (digits / scale).toFixed(decimals);
}

/** The rounded total minus the goal, signed: "+2.5", "−6.0" or "±0.0". */
export function goalDifference(rawGrams: number, goalGrams: number): string {
  const difference = sumGrams([Number(roundGrams(rawGrams)), -goalGrams]);
  const sign = difference > 0 ? '+' : difference < 0 ? '−' : '±';
  return sign + roundGrams(Math.abs(difference));
}
