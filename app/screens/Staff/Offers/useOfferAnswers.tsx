import type { ReactElement } from "react"

import { FailureNotice } from "@/components/Common/FailureNotice"
import { showToast } from "@/components/Common/Toasts"
import type { OfferChoice } from "@/components/Shifts/OfferButtons"
import { offersApi } from "@/services/api/offersApi"
import { useRowActions } from "@/services/hooks/useRowActions"
import { useAppDispatch } from "@/store/hooks"
import type { Offer } from "@core/contract/offers"
import type { Shift } from "@core/contract/shifts"
import { formatDay } from "@core/rules/time"

const ANSWERS = {
  accept: { endpoint: "acceptOffer", done: "You're booked. It's in your Rota" },
  available: { endpoint: "markAvailable", done: "Your manager knows you're available" },
  decline: { endpoint: "declineOffer", done: "Offer declined" },
} as const

export function shiftName({ title, date }: Shift): string {
  return `${title}, ${formatDay(date)}`
}

interface OfferAnswers {
  busy: Partial<Record<string, OfferChoice>>
  /** The latest refusal, until it is dismissed. */
  refusal: ReactElement | undefined
  answer: (offer: Offer, shift: Shift, kind: OfferChoice) => void
}

export function useOfferAnswers(): OfferAnswers {
  const dispatch = useAppDispatch()
  const { busy, refusal, dismiss, run } = useRowActions<OfferChoice>()
  return {
    busy,
    refusal: refusal && <FailureNotice {...refusal} onDismiss={dismiss} />,
    answer: ({ id }, shift, kind) => {
      const { endpoint, done } = ANSWERS[kind]
      const args = { params: { id }, body: { shiftVersion: shift.version } }
      run({
        id,
        kind,
        about: shiftName(shift),
        send: async () => {
          await dispatch(offersApi.endpoints[endpoint].initiate(args, { track: false })).unwrap()
          showToast(done)
        },
      })
    },
  }
}
