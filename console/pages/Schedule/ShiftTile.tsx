import type { ReactElement } from "react"

import { Pill } from "@/components/Common/Pill"
import { SHIFT_PILLS } from "@/components/Shifts/statuses"
import { localTimes } from "@/utils/dates"
import type { ScheduledShift } from "@core/contract/payroll"

const BRIEF_NAMES = 3

interface ShiftTileProps {
  shift: ScheduledShift
  /** Lists only the first few names. */
  brief: boolean
  onPress: () => void
}

export function ShiftTile({ shift, brief, onPress }: ShiftTileProps): ReactElement {
  const { status, booked, places } = shift
  const shown = brief ? booked.slice(0, BRIEF_NAMES) : booked
  const { tone, label } = SHIFT_PILLS[status]
  const cover = `${booked.length}/${places}`
  const pillText = { draft: `${label} ${cover}`, cancelled: label }[status as string]
  return (
    <button type="button" className={`shift-tile ${status}`} onClick={onPress}>
      <span>{localTimes(shift)}</span>
      <b>{shift.title}</b>
      <span>{shift.roleName}</span>
      <Pill tone={tone} label={pillText ?? `${cover} filled`} />
      {shown.map(({ userId, name }) => (
        <span key={userId}>{name}</span>
      ))}
      {shown.length < booked.length && <span>and {booked.length - shown.length} more</span>}
    </button>
  )
}
