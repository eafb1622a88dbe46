import { styled, Text } from "tamagui"

import { TEXT_TONES } from "./textTones"

export const AppText = styled(Text, {
  fontFamily: "$body",
  flexShrink: 1,
  minWidth: 0,
  variants: {
    size: {
      large: { fontSize: "$lg", lineHeight: "$lg" },
      medium: { fontSize: "$md", lineHeight: "$md" },
      small: { fontSize: "$sm", lineHeight: "$sm" },
    },
    bold: { true: { fontFamily: "$strong" } },
    tone: TEXT_TONES,
  } as const,
  defaultVariants: { size: "medium", tone: "ink" },
})
