import { useEffect, useState } from "react"

/** On closing, hands the keyboard back to the control that opened this component. */
export function useReturnFocus(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null)
  useEffect(() => () => opener?.focus(), [opener])
}
