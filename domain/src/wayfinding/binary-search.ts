/** Returns the first index in `[low, high)` at which `isAtOrAfter` is true, or `high`. It must stay true from there. */
export function findFirstIndex(low: number, high: number, isAtOrAfter: (index: number) => boolean): number {
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isAtOrAfter(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}
