const SLICE_DURATION_MS = 50;

/** Lets the screen render and respond before the caller continues. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Like `forEach`, but yields to the event loop after each 50 ms of work. */
export async function forEachInSlices<T>(
  items: readonly T[],
  visit: (item: T, index: number) => void
): Promise<void> {
  let sliceStartMs = performance.now();
  for (let index = 0; index < items.length; index += 1) {
    visit(items[index] as T, index);
    if (performance.now() - sliceStartMs < SLICE_DURATION_MS) continue;
    await yieldToEventLoop();
    sliceStartMs = performance.now();
  }
}
