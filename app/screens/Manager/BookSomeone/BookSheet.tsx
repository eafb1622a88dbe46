import type { ReactElement, ReactNode } from "react"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Notice } from "@/components/Common/Notice"
import { Sheet } from "@/components/Common/Sheet"
import { showToast } from "@/components/Common/Toasts"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import { useBookSomeoneMutation } from "@/services/api/shiftsApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useJustOpened } from "@/services/hooks/useJustOpened"
import { useMinute } from "@/services/hooks/useMinute"
import { clockTimes, shiftDay } from "@/utils/dates"
import type { AvailabilityHint } from "@core/contract/offers"
import type { Shift } from "@core/contract/shifts"
import { formatRate } from "@core/rules/money"
import { canGiveUpBooking } from "@core/rules/offers"
import { hasEnded } from "@core/rules/shifts"
import { isolate } from "@core/rules/text"

export interface PersonToBook {
  userId: string
  name: string
  /** Whether they hold the shift's job role. */
  inRole: boolean
  availability?: AvailabilityHint
}

function whatFollows(shift: Shift, now: number): string {
  if (hasEnded(shift, now)) return "The shift has ended, so they will be asked for their hours."
  return canGiveUpBooking(shift, now)
    ? "They will be told that you booked them, and can decline until 24 hours before the start."
    : "They will be told that you booked them. It is too near the start for them to decline."
}

interface BookSheetProps {
  /** Until there is a choice, the sheet shows `children`, from which one is made. */
  choice: { shift: Shift; person: PersonToBook } | undefined
  title: string
  children?: ReactNode
  onBooked: () => void
  /** Drops the choice. */
  onBack: () => void
  onClose: () => void
}

/** The last step of Book someone: says who goes on what, and books them. */
export function BookSheet({
  choice,
  title,
  children,
  onBooked,
  onBack,
  onClose,
}: BookSheetProps): ReactElement {
  const now = useMinute()
  const offline = useIsOffline()
  const justOpened = useJustOpened()
  const [bookSomeone, booking] = useBookSomeoneMutation()
  if (!choice) {
    return (
      <Sheet open title={title} onClose={onClose}>
        {children}
      </Sheet>
    )
  }
  const { shift, person } = choice
  const name = isolate(person.name)
  const when = `${shiftDay(shift, now)}, ${clockTimes(shift, shift.timezone)}`

  async function book(): Promise<void> {
    const { data } = await bookSomeone({
      params: { id: shift.id },
      body: { userId: person.userId },
    })
    if (!data) return
    showToast(`${name} is booked on ${shift.title}`)
    onBooked()
  }

  function back(): void {
    booking.reset()
    onBack()
  }

  return (
    <Sheet
      open
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label="Book them"
            busy={booking.isLoading}
            disabled={offline || justOpened}
            onPress={() => void book()}
          />
          <OfflineNote to="book someone" />
          <Button kind="link" label="Go back" onPress={back} />
        </>
      }
    >
      <FailureNotice error={booking.error} />
      <AppText size="large">
        Book {name} on {shift.title}, {when}, as {shift.jobRoleName} at{" "}
        {formatRate(shift.payRate, shift.currency)}?
      </AppText>
      {!person.inRole && (
        <Notice tone="warning" message={`${name} does not have the ${shift.jobRoleName} role.`} />
      )}
      {person.availability === "unavailable" && (
        <Notice tone="warning" message={`${name} is shown as unavailable then.`} />
      )}
      <AppText tone="quiet">{whatFollows(shift, now)}</AppText>
    </Sheet>
  )
}
