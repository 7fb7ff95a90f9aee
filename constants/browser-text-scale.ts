/** Phones scale text by themselves. */
export const BROWSER_TEXT_SCALE: number = 1;
