import { type KeyboardEvent, type MouseEvent, useId } from "react"
import type { ViewProps } from "tamagui"

import type { PressOptions } from "./pressOptions"
import { isStrayTap } from "./strayTap"

/** Props that make a Tamagui frame a control: a real button, or an element with another role. */
export function usePress({ label, role = "button", disabled, onPress }: PressOptions): ViewProps {
  const id = useId()
  const isButton = role === "button"
  const element = {
    role,
    "aria-label": label,
    ...(isButton && { render: "button", type: "button" }),
  }
  if (disabled) return { ...element, disabled }

  const onClick = (event: MouseEvent): void => {
    event.stopPropagation()
    // Controls with one label count as one, so that Back can be tapped twice in a row.
    if (!isStrayTap(label ?? id, event as never)) onPress?.()
  }
  // A browser turns these keys into a click only on a real button.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.target !== event.currentTarget || ![" ", "Enter"].includes(event.key)) return
    event.preventDefault()
    if (!event.repeat) onPress?.()
  }
  return { ...element, tabIndex: 0, onClick, ...(!isButton && { onKeyDown }) } as ViewProps
}
