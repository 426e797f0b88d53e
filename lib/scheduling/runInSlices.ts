/** A timer costs up to one frame in React Native, so a slice lasts somewhat longer than a frame. */
const SLICE_MS = 20;

/** Runs steps to its end, and yields to the event loop after each slice. steps yields its progress, 0–1. */
export async function runInSlices<Result>(
  steps: Generator<number, Result>,
  onProgress?: (fraction: number) => void,
): Promise<Result> {
  let sliceStart = performance.now();
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() - sliceStart >= SLICE_MS) {
      onProgress?.(step.value);
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStart = performance.now();
    }
  }
}
