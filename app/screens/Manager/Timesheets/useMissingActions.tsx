import { type ReactElement, useState } from "react"
import { XStack } from "tamagui"

import { Button } from "@/components/Common/Button"
import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { TapGuard } from "@/components/Common/TapGuard"
import { showToast } from "@/components/Common/Toasts"
import { whoseHours } from "@/components/Timesheets/timesheetWords"
import {
  timesheetsApi,
  useMarkDidNotWorkMutation,
  useRemindOfHoursMutation,
  useUndoDidNotWorkMutation,
} from "@/services/api/timesheetsApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useMinute } from "@/services/hooks/useMinute"
import { useRowActions } from "@/services/hooks/useRowActions"
import { SPACE } from "@/tamagui.config"
import type { BookedHours } from "@core/contract/timesheets"
import { isolate } from "@core/rules/text"
import { formatDay } from "@core/rules/time"
import { wasJustReminded } from "@core/rules/timesheets"

type Step = "remind" | "close" | "reopen"

interface MissingActions {
  /** Remind, Enter hours and Did not work; or Undo, once the claim is closed. */
  buttonsFor: (row: BookedHours) => ReactElement
  refusal: ReactElement | undefined
  confirmSheet: ReactElement | undefined
}

interface MissingCallbacks {
  onEnter: (row: BookedHours) => void
  /** The claim has been closed or reopened, so it leaves the list that it was in. */
  onMoved?: (row: BookedHours) => void
}

export function useMissingActions({ onEnter, onMoved }: MissingCallbacks): MissingActions {
  const offline = useIsOffline()
  const now = useMinute()
  const [remind] = useRemindOfHoursMutation()
  const [close] = useMarkDidNotWorkMutation()
  const [reopen] = useUndoDidNotWorkMutation()
  const [read] = timesheetsApi.useLazyReadBookedHoursQuery()
  const { busy, refusal, dismiss, run } = useRowActions<Step>()
  const [closing, setClosing] = useState<BookedHours>()

  const steps = {
    remind: {
      write: remind,
      done: "Reminded",
      holds: (row: BookedHours) => wasJustReminded(row, now),
    },
    close: {
      write: close,
      done: "Marked as not worked:",
      holds: (row: BookedHours) => row.state === "didNotWork",
    },
    reopen: {
      write: reopen,
      done: "Hours are due again for",
      holds: (row: BookedHours) => row.state !== "didNotWork",
    },
  }

  function take(kind: Step, row: BookedHours): void {
    const { write, done, holds } = steps[kind]
    const params = { id: row.bookingId }
    run({
      id: row.bookingId,
      kind,
      about: whoseHours(row),
      send: () => write({ params }).unwrap(),
      tookEffect: async () => holds(await read({ params }).unwrap()),
      onDone: () => {
        if (kind !== "remind") onMoved?.(row)
        showToast(`${done} ${whoseHours(row)}`)
      },
    })
  }

  function buttonsFor(row: BookedHours): ReactElement {
    const button = (
      label: string,
      onPress: () => void,
      kind?: Step,
      spent = false,
    ): ReactElement => (
      <Button
        compact
        kind="link"
        label={label}
        accessibilityLabel={`${label}: ${whoseHours(row)}`}
        busy={kind !== undefined && busy[row.bookingId] === kind}
        disabled={offline || spent}
        onPress={onPress}
      />
    )
    const reminded = wasJustReminded(row, now)
    return (
      <TapGuard content={row.state}>
        <XStack flexWrap="wrap" marginHorizontal={-SPACE.md}>
          {row.state === "didNotWork" ? (
            button("Undo", () => take("reopen", row), "reopen")
          ) : (
            <>
              {!row.userDeleted &&
                button(
                  reminded ? "Reminded" : "Remind",
                  () => take("remind", row),
                  "remind",
                  reminded,
                )}
              {row.canEnter && button("Enter hours", () => onEnter(row))}
              {button("Did not work", () => setClosing(row), "close")}
            </>
          )}
        </XStack>
      </TapGuard>
    )
  }

  return {
    buttonsFor,
    refusal: refusal && <FailureNotice {...refusal} onDismiss={dismiss} />,
    confirmSheet: closing && (
      <ConfirmSheet
        open
        danger
        title="Mark as not worked?"
        message={`${isolate(closing.userName)} will not be paid for ${closing.shift.title} on ${formatDay(closing.shift.date)}, and can no longer submit hours for it.${closing.userDeleted ? "" : " They will be told."} You can undo this.`}
        confirmLabel="Mark as not worked"
        disabled={offline}
        onConfirm={() => {
          setClosing(undefined)
          take("close", closing)
        }}
        onClose={() => setClosing(undefined)}
      />
    ),
  }
}
