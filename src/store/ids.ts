/** Returns `epochMs` as an id, raised above the last of `items` in case the clock moved back. */
export function createNextId(items: readonly { id: string }[], epochMs: number): string {
  return String(Math.max(epochMs, Number(items.at(-1)?.id ?? 0) + 1));
}
