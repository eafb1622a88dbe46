import type { ComponentType } from "react"
import { flushSync } from "react-dom"
import { createRoot } from "react-dom/client"

/**
 * Draws the first frame while the script is still running. A browser saves the code that it has
 * compiled by the time a script ends, so the next start has the first frame's code ready too.
 */
export function mountApp(Root: ComponentType): void {
  const root = createRoot(document.getElementById("root") as HTMLElement)
  flushSync(() => root.render(<Root />))
}
