import type { ReactElement } from "react"

import { Button } from "@/components/Common/Button"
import { Columns } from "@/components/Forms/Columns"

export type OfferChoice = "accept" | "available" | "decline"

const BUTTONS = [
  { answer: "decline", label: "Decline", kind: "secondary" },
  { answer: "available", label: "Available", kind: "accept" },
  { answer: "accept", label: "Accept", kind: "accept" },
] as const

interface OfferButtonsProps {
  /** Tells one offer's buttons from the next for a screen reader. */
  about: string
  allowed: Record<OfferChoice, boolean>
  busy: OfferChoice | undefined
  disabled: boolean
  onAnswer: (answer: OfferChoice) => void
}

export function OfferButtons({
  about,
  allowed,
  busy,
  disabled,
  onAnswer,
}: OfferButtonsProps): ReactElement {
  return (
    <Columns>
      {BUTTONS.filter(({ answer }) => allowed[answer]).map(({ answer, label, kind }) => (
        <Button
          key={answer}
          kind={kind}
          label={label}
          accessibilityLabel={`${label}: ${about}`}
          busy={busy === answer}
          disabled={disabled || (busy !== undefined && busy !== answer)}
          onPress={() => onAnswer(answer)}
        />
      ))}
    </Columns>
  )
}
