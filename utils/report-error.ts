/** Leaves the cause in the device's own console. The app has no crash reporting. */
export function reportError(error: unknown): void {
  console.warn(error);
}
