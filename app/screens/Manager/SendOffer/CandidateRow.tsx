import type { ReactElement } from "react"

import { AppText } from "@/components/Common/AppText"
import { CheckRow } from "@/components/Common/CheckRow"
import { PersonRow } from "@/components/Common/PersonRow"
import { Pill } from "@/components/Common/Pill"
import { AVAILABILITY_PILLS, OFFER_PILLS } from "@/components/Shifts/statuses"
import type { Candidate } from "@core/contract/offers"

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
      {hint ? <AppText tone="quiet">{hint}</AppText> : null}
    </PersonRow>
  )
}
