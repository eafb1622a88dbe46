import type { ComponentType } from "react"
import { createRoot } from "react-dom/client"

/** Expo's own entry would add its runtime to the first script, and a browser needs none of it. */
export function mountApp(Root: ComponentType): void {
  createRoot(document.getElementById("root") as HTMLElement).render(<Root />)
}
