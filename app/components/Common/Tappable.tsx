import type { ReactElement } from "react"
import { type GetProps, styled, View } from "tamagui"

import { SPACE } from "@/tamagui.config"

import type { PressOptions } from "./pressOptions"
import { usePress } from "./usePress"

/** The shape of a line in a list or a menu. */
export const ROW_LAYOUT = {
  flexDirection: "row",
  alignItems: "center",
  minHeight: 52,
  gap: SPACE.md,
  paddingVertical: SPACE.sm,
} as const

/** The base of every control's frame. Spread `usePress` on it to make it answer. */
export const TapTarget = styled(View, {
  minHeight: "$touch",
  minWidth: "$touch",
  pressStyle: { opacity: 0.6 },
  variants: {
    row: { true: ROW_LAYOUT },
    dimmed: { true: { opacity: 0.6 } },
  } as const,
})

type TappableProps = PressOptions & Omit<GetProps<typeof TapTarget>, keyof PressOptions>

/** Anything that can be tapped. It takes Tamagui's style props. */
export function Tappable({
  label,
  role,
  disabled,
  onPress,
  ...frame
}: TappableProps): ReactElement {
  return <TapTarget {...usePress({ label, role, disabled, onPress })} {...frame} />
}
