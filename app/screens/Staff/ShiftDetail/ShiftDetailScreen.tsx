import type { ReactElement } from "react"
import UserCheck from "lucide-react-native/icons/user-check"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { ClockWarning } from "@/components/Common/ClockWarning"
import { Notice } from "@/components/Common/Notice"
import { Page } from "@/components/Common/Page"
import { RowOutcome } from "@/components/Common/RowOutcome"
import { TapGuard } from "@/components/Common/TapGuard"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import { QueryGate } from "@/components/Forms/QueryGate"
import { OfferButtons } from "@/components/Shifts/OfferButtons"
import { ShiftHeading } from "@/components/Shifts/ShiftHeading"
import { HistoryList } from "@/screens/History/HistoryList"
import type { ScreenProps } from "@/screens/ScreenProps"
import { shiftName, useOfferAnswers } from "@/screens/Staff/Offers/useOfferAnswers"
import { useCheckIn } from "@/services/hooks/useCheckIn"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useMinute } from "@/services/hooks/useMinute"
import { useOpenInMaps } from "@/services/hooks/useOpenInMaps"
import { useOwnShift } from "@/services/offline/savedWork"
import type { OwnShift } from "@core/contract/bookings"
import { bookingActions, canReportAbsence, CHECK_IN_OPENS_MS } from "@core/rules/bookings"
import { isBooked, offerActions } from "@core/rules/offers"
import { hasStarted } from "@core/rules/shifts"
import { counted } from "@core/rules/text"
import { formatMinutes, MINUTE_MS, timeIn } from "@core/rules/time"

import { CannotAttend, CannotAttendNotice } from "./CannotAttend"
import { CheckedIn } from "./CheckedIn"
import { GiveUpShift } from "./GiveUpShift"
import { ownShiftState } from "./ownShiftState"
import { ShiftFacts } from "./ShiftFacts"
import { useMarkSeen } from "./useMarkSeen"

interface OwnShiftPageProps {
  own: OwnShift
  staleNotice: ReactElement
  onRefresh: () => unknown
  onOpenTimesheet: (bookingId: string) => void
}

function OwnShiftPage({
  own,
  staleNotice,
  onRefresh,
  onOpenTimesheet,
}: OwnShiftPageProps): ReactElement {
  const { shift, offer, booking } = own
  const openInMaps = useOpenInMaps()
  const offline = useIsOffline()
  const now = useMinute()
  const { busy, refusal, answer, outcomeOf } = useOfferAnswers()
  const arrival = useCheckIn(booking)
  useMarkSeen(booking)

  const { pill, explanation } = ownShiftState(own, now)
  const booked = isBooked(offer)
  const answers = offerActions(offer, shift, now)
  const can = booking && bookingActions({ ...booking, checkInAt: arrival.at }, shift, now)
  const isAwaited = booking && canReportAbsence({ ...booking, checkInAt: arrival.at }, now)
  const placesPill = { ...pill, label: `${counted(shift.placesLeft, "place")} left` }

  function mainAction(): ReactElement | undefined {
    const outcome = outcomeOf(offer, shift)
    if (outcome) return <RowOutcome done text={outcome} />
    if (!booked && Object.values(answers).includes(true)) {
      return (
        <>
          <OfferButtons
            about={shiftName(shift)}
            allowed={answers}
            busy={busy[offer.id]}
            disabled={offline}
            onAnswer={(kind) => answer(offer, shift, kind)}
          />
          <OfflineNote to="answer offers" />
        </>
      )
    }
    if (can?.checkIn) return <Button icon={UserCheck} label="Check in" onPress={arrival.checkIn} />
    if (!booking || !(can?.submit || booking.timesheet)) return undefined
    return (
      <Button
        kind={can?.submit ? "primary" : "secondary"}
        label={can?.submit ? "Submit timesheet" : "View timesheet"}
        onPress={() => onOpenTimesheet(booking.id)}
      />
    )
  }
  const action = mainAction()

  return (
    <Page
      onRefresh={onRefresh}
      footer={
        (refusal ?? action) && (
          <>
            {refusal}
            <TapGuard gap="$sm" content={`${offer.status} ${shift.version}`}>
              {action}
            </TapGuard>
          </>
        )
      }
    >
      {staleNotice}
      <ClockWarning />
      <ShiftHeading
        shift={shift}
        now={now}
        pill={offer.status === "pending" && answers.decline ? placesPill : pill}
      />
      {explanation ? <Notice message={explanation} /> : null}
      {isAwaited && <CannotAttendNotice booking={booking} />}
      {arrival.problem ? (
        <Notice tone="error" title="Your check-in was not recorded" message={arrival.problem} />
      ) : null}
      {arrival.at ? (
        <CheckedIn
          time={timeIn(arrival.at, shift.timezone)}
          waiting={arrival.waiting}
          cancelled={Boolean(booking?.cancelledAt)}
        />
      ) : null}
      <ShiftFacts
        shift={shift}
        payRate={booking && (booked || booking.timesheet) ? booking.payRate : shift.payRate}
        onOpenMaps={() => openInMaps(shift.address)}
      />
      {booked && !arrival.at && !can?.checkIn && !hasStarted(shift, now) && (
        <AppText tone="quiet" textAlign="center">
          Check-in opens {formatMinutes(CHECK_IN_OPENS_MS / MINUTE_MS)} before the start.
        </AppText>
      )}
      {isAwaited && <CannotAttend booking={booking} />}
      {booked && answers.decline && (
        <GiveUpShift
          shift={shift}
          busy={busy[offer.id] === "decline"}
          onDecline={() => answer(offer, shift, "decline")}
        />
      )}
      {booking && <HistoryList subject="shift" id={shift.id} />}
    </Page>
  )
}

export function ShiftDetailScreen({ navigation, route }: ScreenProps<"ShiftDetail">): ReactElement {
  const query = useOwnShift(route.params.shiftId)
  return (
    <QueryGate query={query}>
      {(own, staleNotice) => (
        <OwnShiftPage
          own={own}
          staleNotice={staleNotice}
          onRefresh={query.refetch}
          onOpenTimesheet={(bookingId) => navigation.navigate("TimesheetForm", { bookingId })}
        />
      )}
    </QueryGate>
  )
}
