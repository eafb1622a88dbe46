import type { ComponentProps, ReactElement } from "react"

import { COLOURS } from "@/tamagui.config"

import type { Icon as PhoneIcon } from "./Icon"

/** A list draws dozens of icons, so in a browser each is a bare svg element with no box around it. */
export function Icon({
  of: Shape,
  size = 20,
  colour = "primary",
}: ComponentProps<typeof PhoneIcon>): ReactElement {
  return <Shape aria-hidden size={size} color={COLOURS[colour]} />
}
