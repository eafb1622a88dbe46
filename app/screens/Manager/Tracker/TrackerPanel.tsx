import { type ReactElement, useState } from "react"
import History from "lucide-react-native/icons/history"
import Send from "lucide-react-native/icons/send"

import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { IconButton } from "@/components/Common/IconButton"
import { Page } from "@/components/Common/Page"
import { PagedList } from "@/components/Common/PagedList"
import { Sheet } from "@/components/Common/Sheet"
import { showToast } from "@/components/Common/Toasts"
import { QueryGate } from "@/components/Forms/QueryGate"
import { HistoryEntries } from "@/screens/History/HistoryEntries"
import { asFailure } from "@/services/api/failure"
import { useConfirmTeamMutation, useRecipientPagesInfiniteQuery } from "@/services/api/shiftsApi"
import { useHandOff } from "@/services/hooks/useHandOff"
import { useMe } from "@/services/hooks/useMe"
import { useMinute } from "@/services/hooks/useMinute"
import { useManagedShift } from "@/services/offline/savedWork"
import { rowsOf } from "@/utils/pages"
import { toggled } from "@/utils/toggled"
import type { TrackedOffer } from "@core/contract/offers"
import type { Shift } from "@core/contract/shifts"
import { isBooked } from "@core/rules/offers"
import { managerActions } from "@core/rules/shifts"
import { counted } from "@core/rules/text"
import { hoursAreIn } from "@core/rules/timesheets"

import { BookSheet } from "../BookSomeone/BookSheet"
import { ConfirmTeam } from "./ConfirmTeam"
import { RecipientRow } from "./RecipientRow"
import type { TrackerPanelProps } from "./trackerProps"
import { TakeOffSheet } from "./TrackerSheets"
import { TrackerSummary } from "./TrackerSummary"

function Replies({ shift, ...props }: TrackerPanelProps & { shift: Shift }): ReactElement {
  const { call } = useHandOff()
  const myId = useMe().user.id
  const now = useMinute()
  const params = { id: shift.id }
  const query = useRecipientPagesInfiniteQuery({ params })
  const [confirmTeam, confirming] = useConfirmTeamMutation()
  const [chosen, setChosen] = useState<string[]>([])
  const [takingOff, setTakingOff] = useState<TrackedOffer>()
  const [booking, setBooking] = useState<TrackedOffer>()
  const [showsHistory, setShowsHistory] = useState(false)

  const can = managerActions(shift, now)
  const outcomes = query.currentData?.pages[0]?.outcomes
  // Someone who has since declined is no longer on the team, though they were ticked.
  const ticked = rowsOf(query.currentData)
    .filter(({ status, userId }) => status === "available" && chosen.includes(userId))
    .map(({ userId }) => userId)

  async function confirm(): Promise<void> {
    const { error } = await confirmTeam({ params, body: { userIds: ticked } })
    const settled = error ? (asFailure(error).details?.userIds ?? []) : ticked
    setChosen(ticked.filter((userId) => !settled.includes(userId)))
    if (!error) showToast(`${counted(ticked.length, "person", "people")} booked on ${shift.title}`)
  }

  function row(offer: TrackedOffer): ReactElement {
    const checked = ticked.includes(offer.userId)
    const tick = {
      checked,
      disabled: !checked && ticked.length >= shift.placesLeft,
      onChange: (): void => setChosen(toggled(ticked, offer.userId)),
    }
    const canTakeOff = can.edit && isBooked(offer) && !hoursAreIn(offer.timesheet)
    const { userId, phone, active, status, availability } = offer
    const canTick = can.confirm && status === "available"
    const canBook = can.book && active && !canTick && !isBooked(offer) && availability !== "booked"
    const isOther = userId !== myId
    return (
      <RecipientRow
        offer={offer}
        shift={shift}
        tick={canTick ? tick : undefined}
        onCall={phone && isOther ? () => call(phone) : undefined}
        onMessage={active && isOther ? () => props.onMessagePerson(userId) : undefined}
        onBook={canBook ? () => setBooking(offer) : undefined}
        onTakeOff={canTakeOff ? () => setTakingOff(offer) : undefined}
      />
    )
  }

  function mainAction(): ReactElement | undefined {
    if (shift.status === "draft" && can.send) {
      return <Button icon={Send} label="Choose staff" onPress={props.onSendOffer} />
    }
    if (!can.confirm || !outcomes?.available) return undefined
    return (
      <ConfirmTeam
        shift={shift}
        ticked={ticked.length}
        available={outcomes.available}
        busy={confirming.isLoading}
        onConfirm={() => void confirm()}
      />
    )
  }
  const action = mainAction()
  const stopBooking = (): void => setBooking(undefined)

  return (
    <Page
      scroll={false}
      action={
        <IconButton
          icon={History}
          label="History"
          colour="onBar"
          onPress={() => setShowsHistory(true)}
        />
      }
      footer={
        (confirming.error ?? action) && (
          <>
            <FailureNotice error={confirming.error} onDismiss={confirming.reset} />
            {action}
          </>
        )
      }
    >
      <PagedList
        query={query}
        gap={0}
        keyOf={(offer) => offer.id}
        renderItem={row}
        header={<TrackerSummary {...props} {...{ shift, now, outcomes }} />}
        empty={{
          icon: Send,
          title: "Not offered to anyone",
          hint:
            can.edit && !can.send
              ? "Its time has passed. Edit the date to offer it, or book whoever worked it."
              : "Staff see a shift only once its offer is sent.",
        }}
      />
      {takingOff && <TakeOffSheet offer={takingOff} onClose={() => setTakingOff(undefined)} />}
      {booking && (
        <BookSheet
          title="Book this person?"
          choice={{
            shift,
            person: { ...booking, inRole: booking.jobRoles.includes(shift.jobRoleId) },
          }}
          onBooked={stopBooking}
          onBack={stopBooking}
          onClose={stopBooking}
        />
      )}
      <Sheet open={showsHistory} title="History" onClose={() => setShowsHistory(false)}>
        <HistoryEntries subject="shift" id={shift.id} app={props.app} />
      </Sheet>
    </Page>
  )
}

/** A shift and every reply to it, live. It never navigates, so that the web app can use it too. */
export function TrackerPanel(props: TrackerPanelProps): ReactElement {
  const query = useManagedShift(props.shiftId)
  return <QueryGate query={query}>{(shift) => <Replies {...props} shift={shift} />}</QueryGate>
}
