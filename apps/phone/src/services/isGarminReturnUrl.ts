const DEVICE_SELECTION_PATTERN = /^(?:[a-z]+:)?\/*device-select-resp(?:[/?]|$)/;

/** Tests for the URL with which Garmin Connect on iOS returns the selected watches. */
export function isGarminReturnUrl(url: string): boolean {
  return DEVICE_SELECTION_PATTERN.test(url);
}
