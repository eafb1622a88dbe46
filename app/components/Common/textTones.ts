export const TEXT_TONES = {
  ink: { color: "$ink" },
  quiet: { color: "$quiet" },
  danger: { color: "$danger" },
  link: { color: "$link" },
  brand: { color: "$bar" },
  inverse: { color: "$onBar" },
} as const

export type TextTone = keyof typeof TEXT_TONES
