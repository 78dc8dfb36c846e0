const SLICE_DURATION_MS = 16;

/**
 * Returns a function for a long computation to await between its steps. It yields to the event
 * loop once per frame, so that the UI can draw and handle input.
 */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartTime = Date.now();
  return async () => {
    if (Date.now() - sliceStartTime < SLICE_DURATION_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartTime = Date.now();
  };
}
