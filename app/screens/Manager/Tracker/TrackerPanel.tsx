import { type ReactElement, type ReactNode, useState } from "react"
import Send from "lucide-react-native/icons/send"

import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Page } from "@/components/Common/Page"
import { PagedList } from "@/components/Common/PagedList"
import { showToast } from "@/components/Common/Toasts"
import { QueryGate } from "@/components/Forms/QueryGate"
import { asFailure } from "@/services/api/failure"
import { useConfirmTeamMutation, useRecipientPagesInfiniteQuery } from "@/services/api/shiftsApi"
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

import { ConfirmTeam } from "./ConfirmTeam"
import { RecipientRow } from "./RecipientRow"
import { TakeOffSheet } from "./TrackerSheets"
import { TrackerSummary } from "./TrackerSummary"

interface TrackerPanelProps {
  shiftId: string
  header?: ReactNode
  onEdit: () => void
  onSendOffer: () => void
}

interface RepliesProps extends TrackerPanelProps {
  shift: Shift
}

function Replies({ shift, header, onEdit, onSendOffer }: RepliesProps): ReactElement {
  const now = useMinute()
  const params = { id: shift.id }
  const query = useRecipientPagesInfiniteQuery({ params })
  const [confirmTeam, confirming] = useConfirmTeamMutation()
  const [chosen, setChosen] = useState<string[]>([])
  const [takingOff, setTakingOff] = useState<TrackedOffer>()

  const can = managerActions(shift, now)
  const counts = query.currentData?.pages[0]?.counts
  // Someone who has since declined is no longer on the team, though they were ticked.
  const ticked = rowsOf(query.currentData)
    .filter(({ status, userId }) => status === "available" && chosen.includes(userId))
    .map(({ userId }) => userId)

  async function confirm(): Promise<void> {
    const { error } = await confirmTeam({ params, body: { userIds: ticked } })
    const settled = error ? (asFailure(error).details?.userIds ?? []) : ticked
    setChosen(ticked.filter((userId) => !settled.includes(userId)))
    if (!error) showToast(`${counted(ticked.length, "person", "people")} booked`)
  }

  function row(offer: TrackedOffer): ReactElement {
    const checked = ticked.includes(offer.userId)
    const tick = {
      checked,
      disabled: !checked && ticked.length >= shift.placesLeft,
      onChange: (): void => setChosen(toggled(ticked, offer.userId)),
    }
    const canTakeOff = can.edit && isBooked(offer) && !hoursAreIn(offer.timesheet)
    return (
      <RecipientRow
        offer={offer}
        zone={shift.timezone}
        tick={can.confirm && offer.status === "available" ? tick : undefined}
        onTakeOff={canTakeOff ? () => setTakingOff(offer) : undefined}
      />
    )
  }

  function mainAction(): ReactElement | undefined {
    if (shift.status === "draft" && can.send) {
      return <Button icon={Send} label="Choose staff" onPress={onSendOffer} />
    }
    if (!can.confirm || !counts?.available) return undefined
    return (
      <ConfirmTeam
        shift={shift}
        ticked={ticked.length}
        available={counts.available}
        busy={confirming.isLoading}
        onConfirm={() => void confirm()}
      />
    )
  }
  const action = mainAction()

  return (
    <Page
      scroll={false}
      header={header}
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
        header={<TrackerSummary {...{ shift, now, counts, onEdit, onSendOffer }} />}
        empty={{
          icon: Send,
          title: "Not offered to anyone",
          hint:
            can.edit && !can.send
              ? "Its time has passed. Edit the date to offer it."
              : "Staff see a shift only once its offer is sent.",
        }}
      />
      {takingOff && <TakeOffSheet offer={takingOff} onClose={() => setTakingOff(undefined)} />}
    </Page>
  )
}

/** A shift and every reply to it, live. It never navigates, so that the web app can use it too. */
export function TrackerPanel(props: TrackerPanelProps): ReactElement {
  const query = useManagedShift(props.shiftId)
  return (
    <QueryGate query={query} header={props.header}>
      {(shift) => <Replies {...props} shift={shift} />}
    </QueryGate>
  )
}
