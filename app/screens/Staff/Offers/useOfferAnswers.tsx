import { type ReactElement, useState } from "react"

import { FailureNotice } from "@/components/Common/FailureNotice"
import { showToast } from "@/components/Common/Toasts"
import type { OfferChoice } from "@/components/Shifts/OfferButtons"
import { callRoute } from "@/services/api/client"
import { offersApi } from "@/services/api/offersApi"
import { useRowActions } from "@/services/hooks/useRowActions"
import { useAppDispatch } from "@/store/hooks"
import { bookingRoutes } from "@core/contract/bookings"
import type { Offer } from "@core/contract/offers"
import type { Shift } from "@core/contract/shifts"
import { isBooked } from "@core/rules/offers"
import { formatDay } from "@core/rules/time"

const ANSWERS = {
  accept: {
    endpoint: "acceptOffer",
    status: "accepted",
    outcome: "You're booked",
    toast: "You're booked on",
  },
  available: {
    endpoint: "markAvailable",
    status: "available",
    outcome: "You're marked available",
    toast: "Your manager knows you're available for",
  },
  decline: {
    endpoint: "declineOffer",
    status: "declined",
    outcome: "You declined this",
    toast: "You declined",
  },
} as const

export function shiftName({ title, date }: Shift): string {
  return `${title}, ${formatDay(date)}`
}

/** Changes whenever the offer is put to the person afresh, or their answer is read back. */
function stateOf({ id, status, sentAt, respondedAt }: Offer, { version }: Shift): string {
  return [id, status, sentAt, respondedAt, version].join()
}

interface OfferAnswers {
  busy: Partial<Record<string, OfferChoice>>
  /** The latest refusal, until it is dismissed. */
  refusal: ReactElement | undefined
  answer: (offer: Offer, shift: Shift, kind: OfferChoice) => void
  /** What the person's own answer did, for a card that still shows the offer as it was before. */
  outcomeOf: (offer: Offer, shift: Shift) => string | undefined
}

export function useOfferAnswers(onAnswered?: (offerId: string) => void): OfferAnswers {
  const dispatch = useAppDispatch()
  const { busy, refusal, dismiss, run } = useRowActions<OfferChoice>()
  const [answered, setAnswered] = useState<Record<string, { from: string; outcome: string }>>({})

  function answer(offer: Offer, shift: Shift, kind: OfferChoice): void {
    const { id } = offer
    const { endpoint, status, outcome, toast } = ANSWERS[kind]
    const args = { params: { id }, body: { shiftVersion: shift.version } }
    run({
      id,
      kind,
      about: shiftName(shift),
      send: () => dispatch(offersApi.endpoints[endpoint].initiate(args, { track: false })).unwrap(),
      tookEffect: async () => {
        const read = callRoute(bookingRoutes.readOwnShift, { params: { id: shift.id } })
        return (await dispatch(read)).data?.offer.status === status
      },
      onDone: () => {
        setAnswered((all) => ({ ...all, [id]: { from: stateOf(offer, shift), outcome } }))
        showToast(`${isBooked(offer) ? "You gave up your place on" : toast} ${shiftName(shift)}`)
        onAnswered?.(id)
      },
    })
  }

  return {
    busy,
    refusal: refusal && <FailureNotice {...refusal} onDismiss={dismiss} />,
    answer,
    outcomeOf: (offer, shift) => {
      const latest = answered[offer.id]
      return latest?.from === stateOf(offer, shift) ? latest.outcome : undefined
    },
  }
}
