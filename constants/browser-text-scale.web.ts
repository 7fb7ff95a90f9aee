/** React Native Web sizes text in pixels, which would ignore the browser's font size setting. */
export const BROWSER_TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
