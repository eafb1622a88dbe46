import type { ReactElement } from "react"
import { type GetProps, styled, Text } from "tamagui"

import { HEADING_MAX_SCALE } from "@/tamagui.config"

import { TEXT_TONES } from "./textTones"

const HeadingText = styled(Text, {
  fontFamily: "$headline",
  flexShrink: 1,
  minWidth: 0,
  variants: {
    size: {
      display: { fontSize: "$lg", lineHeight: "$lg" },
      large: { fontSize: "$md", lineHeight: "$md" },
      medium: { fontSize: "$sm", lineHeight: "$sm" },
    },
    tone: TEXT_TONES,
  } as const,
  defaultVariants: { size: "medium", tone: "ink" },
})

type HeadingProps = GetProps<typeof HeadingText> & {
  /** Its depth in the page's outline. The header's title is level 1. */
  level?: 1 | 2 | 3
}

export function Heading({ level = 2, size = "medium", ...props }: HeadingProps): ReactElement {
  return (
    <HeadingText
      role="heading"
      aria-level={level}
      size={size}
      maxFontSizeMultiplier={HEADING_MAX_SCALE[size]}
      {...props}
    />
  )
}
