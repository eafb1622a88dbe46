import type { ReactElement } from "react"
import UserCheck from "lucide-react-native/icons/user-check"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Notice } from "@/components/Common/Notice"
import { Page } from "@/components/Common/Page"
import { showToast } from "@/components/Common/Toasts"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import { QueryGate } from "@/components/Forms/QueryGate"
import { OfferButtons } from "@/components/Shifts/OfferButtons"
import { ShiftHeading } from "@/components/Shifts/ShiftHeading"
import type { ScreenProps } from "@/screens/ScreenProps"
import { shiftName, useOfferAnswers } from "@/screens/Staff/Offers/useOfferAnswers"
import { useCheckIn } from "@/services/hooks/useCheckIn"
import { useGateways } from "@/services/hooks/useGateways"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useMinute } from "@/services/hooks/useMinute"
import { useSteadyRows } from "@/services/hooks/useSteadyRows"
import { useOwnShift } from "@/services/offline/savedWork"
import { mapsLink } from "@/utils/mapsLink"
import type { OwnShift } from "@core/contract/bookings"
import { bookingActions, CHECK_IN_OPENS_MS } from "@core/rules/bookings"
import { isBooked, offerActions } from "@core/rules/offers"
import { hasStarted } from "@core/rules/shifts"
import { counted } from "@core/rules/text"
import { formatMinutes, MINUTE_MS, timeIn } from "@core/rules/time"

import { CheckedIn } from "./CheckedIn"
import { GiveUpShift } from "./GiveUpShift"
import { ownShiftState } from "./ownShiftState"
import { ShiftFacts } from "./ShiftFacts"

interface OwnShiftPageProps {
  own: OwnShift
  staleNotice: ReactElement
  onRefresh: () => unknown
  onAnswer: () => void
  onOpenTimesheet: (bookingId: string) => void
}

function OwnShiftPage({
  own,
  staleNotice,
  onRefresh,
  onAnswer,
  onOpenTimesheet,
}: OwnShiftPageProps): ReactElement {
  const { shift, offer, booking } = own
  const { links } = useGateways()
  const offline = useIsOffline()
  const now = useMinute()
  const { busy, refusal, answer } = useOfferAnswers()
  const arrival = useCheckIn(booking)

  const { pill, explanation } = ownShiftState(own, now)
  const booked = isBooked(offer)
  const answers = offerActions(offer, shift, now)
  const can = booking && bookingActions({ ...booking, checkInAt: arrival.at }, shift, now)
  const placesPill = { ...pill, label: `${counted(shift.placesLeft, "place")} left` }

  async function openMaps(): Promise<void> {
    if (await links.open(mapsLink(shift.address))) return
    const copied = await links.copy(shift.address)
    showToast(`No maps app was found${copied ? ", so the address is copied" : ""}`, "info")
  }

  function mainAction(): ReactElement | undefined {
    if (!booked && Object.values(answers).includes(true)) {
      return (
        <>
          <OfferButtons
            about={shiftName(shift)}
            allowed={answers}
            busy={busy[offer.id]}
            disabled={offline}
            onAnswer={(kind) => {
              onAnswer()
              answer(offer, shift, kind)
            }}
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
            {action}
          </>
        )
      }
    >
      {staleNotice}
      <ShiftHeading
        shift={shift}
        now={now}
        pill={offer.status === "pending" && answers.decline ? placesPill : pill}
      />
      {explanation ? <Notice message={explanation} /> : null}
      {arrival.problem ? (
        <Notice tone="error" title="Your check-in was not recorded" message={arrival.problem} />
      ) : null}
      {arrival.at ? (
        <CheckedIn time={timeIn(arrival.at, shift.timezone)} waiting={arrival.waiting} />
      ) : null}
      <ShiftFacts
        shift={shift}
        payRate={booking && (booked || booking.timesheet) ? booking.payRate : shift.payRate}
        onOpenMaps={() => void openMaps()}
      />
      {booked && !arrival.at && !can?.checkIn && !hasStarted(shift, now) && (
        <AppText tone="quiet" textAlign="center">
          Check-in opens {formatMinutes(CHECK_IN_OPENS_MS / MINUTE_MS)} before the start.
        </AppText>
      )}
      {booked && !arrival.at && (
        <GiveUpShift
          shift={shift}
          now={now}
          busy={busy[offer.id] === "decline"}
          onDecline={() => answer(offer, shift, "decline")}
        />
      )}
    </Page>
  )
}

export function ShiftDetailScreen({ navigation, route }: ScreenProps<"ShiftDetail">): ReactElement {
  const [query, hold] = useSteadyRows(useOwnShift(route.params.shiftId))
  return (
    <QueryGate query={query}>
      {(own, staleNotice) => (
        <OwnShiftPage
          own={own}
          staleNotice={staleNotice}
          onRefresh={query.refetch}
          onAnswer={hold}
          onOpenTimesheet={(bookingId) => navigation.navigate("TimesheetForm", { bookingId })}
        />
      )}
    </QueryGate>
  )
}
