/** scripts/lib/web/fonts.mjs declares the fonts in the page, which swaps them in as they arrive. */
export function useFontsSettled(): boolean {
  return true
}
