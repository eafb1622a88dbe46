import { type ReactElement, useState } from "react"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Notice } from "@/components/Common/Notice"
import { showToast } from "@/components/Common/Toasts"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import { ReasonSheet } from "@/screens/ReasonSheet"
import { shiftName } from "@/screens/Staff/Offers/useOfferAnswers"
import {
  useReportCannotAttendMutation,
  useWithdrawCannotAttendMutation,
} from "@/services/api/bookingsApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { type Booking, cannotAttendReason } from "@core/contract/bookings"

interface CannotAttendProps {
  booking: Booking
}

/** For a shift that is too close to decline. It warns the managers, and releases nothing. */
export function CannotAttend({ booking }: CannotAttendProps): ReactElement | null {
  const offline = useIsOffline()
  const [asking, setAsking] = useState(false)
  const [report] = useReportCannotAttendMutation()
  if (booking.cannotAttendReason) return null
  return (
    <>
      <AppText tone="quiet" textAlign="center">
        It is too late to decline. If you cannot come, tell your managers now.
      </AppText>
      <Button
        kind="danger"
        label="I can't make it"
        disabled={offline}
        onPress={() => setAsking(true)}
      />
      <OfflineNote to="tell them here, so phone them if you can" />
      {asking && (
        <ReasonSheet
          danger
          name={`cannotAttend.${booking.id}`}
          rule={cannotAttendReason}
          title="I can't make it"
          message={`Your managers are told at once. You stay booked on ${shiftName(booking.shift)} until one of them releases you.`}
          hint="Only your managers see this."
          confirmLabel="Tell my managers"
          cancelLabel="Not now"
          doneMessage={`Your managers know that you can't make ${shiftName(booking.shift)}`}
          send={(reason) => report({ params: { id: booking.id }, body: { reason } }).unwrap()}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  )
}

/** What they told the managers, with the way to take it back. */
export function CannotAttendNotice({ booking }: CannotAttendProps): ReactElement | null {
  const [withdraw, { error }] = useWithdrawCannotAttendMutation()
  if (!booking.cannotAttendReason) return null

  async function takeBack(): Promise<void> {
    const { data } = await withdraw({ params: { id: booking.id } })
    if (data) showToast(`Your managers know that you are coming to ${shiftName(booking.shift)}`)
  }

  return (
    <>
      <Notice
        tone="warning"
        title="You said that you can't make it"
        message={`“${booking.cannotAttendReason}”. You are still booked until one of them releases you.`}
        action={{ label: "I can come after all", onPress: () => void takeBack() }}
      />
      <FailureNotice error={error} />
    </>
  )
}
