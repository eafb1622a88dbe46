import type { ReactElement } from "react"

import { CheckRow } from "@/components/Common/CheckRow"
import { Copy } from "@/components/Common/Copy"
import { PersonRow } from "@/components/Common/PersonRow"
import { Pill } from "@/components/Common/Pill"
import type { Candidate } from "@core/contract/offers"

import { AVAILABILITY_PILLS, OFFER_PILLS } from "./statuses"

interface CandidateRowProps {
  candidate: Candidate
  /** Given while a shortlist is being picked. */
  tick?: { checked: boolean; onChange: (checked: boolean) => void }
}

export function CandidateRow({ candidate, tick }: CandidateRowProps): ReactElement {
  const { name, availability, offerStatus, canBeOffered } = candidate
  const pill = <Pill {...AVAILABILITY_PILLS[availability]} />
  const hint = offerStatus ? `Already offered: ${OFFER_PILLS[offerStatus].label}` : undefined
  if (tick) {
    return (
      <CheckRow
        label={name}
        hint={hint}
        trailing={pill}
        disabled={!canBeOffered && !tick.checked}
        {...tick}
      />
    )
  }
  return (
    <PersonRow name={name} trailing={pill}>
      {hint ? <Copy tone="quiet">{hint}</Copy> : null}
    </PersonRow>
  )
}
