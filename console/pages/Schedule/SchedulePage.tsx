import { type ReactElement, useEffect, useState } from "react"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import Plus from "lucide-react-native/icons/plus"
import { useLocation, useNavigationType } from "react-router"
import { XStack, YStack } from "tamagui"

import { Button } from "@/components/Common/Button"
import { Chip } from "@/components/Common/Chip"
import { Heading } from "@/components/Common/Heading"
import { IconButton } from "@/components/Common/IconButton"
import { Notice } from "@/components/Common/Notice"
import { QueryView } from "@/components/Common/QueryView"
import { DraftActions } from "@/screens/Manager/Drafts/DraftActions"
import { SkippedNotice } from "@/screens/Manager/Drafts/SkippedNotice"
import { useEveryPage } from "@/services/hooks/useEveryPage"
import { useMembership } from "@/services/hooks/useMembership"
import { useOrgClock } from "@/services/hooks/useOrgClock"
import { rowsOf } from "@/utils/pages"
import { MAX_PAGE_SIZE, recordId } from "@core/contract/common"
import type { DateRange } from "@core/contract/payroll"
import type { Shift, SkippedShift } from "@core/contract/shifts"
import { type Period, periodAround } from "@core/rules/periods"
import type { ShiftStatus } from "@core/rules/shifts"
import { addDays, formatDate, formatDay, isDate, MONTH_NAMES } from "@core/rules/time"

import { type Params, useAddress } from "../../navigation/address"
import { useSchedulePagesInfiniteQuery } from "../../services/payrollApi"
import { useRatedRoles } from "../../services/useRatedRoles"
import { CopyWeekSheet, DAYS_IN_WEEK } from "./CopyWeekSheet"
import { ScheduleGrid } from "./ScheduleGrid"
import { ShiftDrawer, type ShiftStep } from "./ShiftDrawer"

function titleOf(period: Period, { from, to }: DateRange): string {
  if (period === "week") return `${formatDay(from)} – ${formatDate(to)}`
  return `${MONTH_NAMES[Number(from.slice(5, 7)) - 1]} ${from.slice(0, 4)}`
}

export function SchedulePage(): ReactElement {
  const { orgId } = useMembership()
  const { today } = useOrgClock()
  const { page, params, go, amend } = useAddress()
  const show = (change: Params): void => go({ page, params: { ...params, ...change } })
  const period: Period = params.view === "month" ? "month" : "week"
  const range = periodAround(period, params.date && isDate(params.date) ? params.date : today)
  const roleId = recordId.safeParse(params.role).data
  const [step, setStep] = useState<ShiftStep>()
  const [copying, setCopying] = useState<string[]>()
  const [notCopied, setNotCopied] = useState<{ from: string; skipped: SkippedShift[] }>()
  // Back and Forward close the drawer, which belongs to the dates that were showing.
  const { key } = useLocation()
  const isAmendment = useNavigationType() === "REPLACE"
  useEffect(() => {
    if (isAmendment) return
    setStep(undefined)
    setCopying(undefined)
  }, [key, isAmendment])

  /** Brings a shift that has just been saved into view behind the drawer. */
  function reveal({ date, jobRoleId }: Shift): void {
    const isInView = date >= range.from && date <= range.to && (!roleId || roleId === jobRoleId)
    if (!isInView) amend({ params: { date, role: roleId === jobRoleId ? roleId : undefined } })
  }

  const roles = useRatedRoles().currentData?.items
  const needsRole = roles?.every(({ archived }) => archived)
  const openRoles = (): void => go({ page: "roles", params: { org: orgId } })
  const add = (date?: string): void => (needsRole ? openRoles() : setStep({ panel: "form", date }))

  const schedule = useSchedulePagesInfiniteQuery({
    params: { id: orgId },
    query: { ...range, jobRoleId: roleId, limit: MAX_PAGE_SIZE },
  })
  useEveryPage(schedule)
  const { hasNextPage } = schedule
  const shifts = rowsOf(schedule.currentData)
  const idsOf = (wanted: (status: ShiftStatus) => boolean): string[] =>
    hasNextPage ? [] : shifts.filter(({ status }) => wanted(status)).map(({ id }) => id)
  const toCopy = idsOf((status) => status !== "cancelled")

  return (
    <>
      <XStack flexWrap="wrap" alignItems="center" gap="$md">
        <XStack flexGrow={1} flexShrink={1} flexWrap="wrap" alignItems="center">
          <IconButton
            icon={ChevronLeft}
            label={`Previous ${period}`}
            onPress={() => show({ date: addDays(range.from, -1) })}
          />
          <IconButton
            icon={ChevronRight}
            label={`Next ${period}`}
            onPress={() => show({ date: addDays(range.to, 1) })}
          />
          <Heading aria-live="polite">{titleOf(period, range)}</Heading>
          <Button compact kind="link" label="Today" onPress={() => show({ date: undefined })} />
        </XStack>
        {period === "week" && (
          <Button
            compact
            kind="secondary"
            label="Copy to next week"
            disabled={toCopy.length === 0}
            onPress={() => setCopying(toCopy)}
          />
        )}
        <Button compact icon={Plus} label="New shift" onPress={() => add()} />
      </XStack>
      <XStack flexWrap="wrap" alignItems="center" gap="$md">
        <XStack role="radiogroup" aria-label="View" gap="$xs">
          <Chip
            role="radio"
            label="Week"
            selected={period === "week"}
            onPress={() => show({ view: "week" })}
          />
          <Chip
            role="radio"
            label="Month"
            selected={period === "month"}
            onPress={() => show({ view: "month" })}
          />
        </XStack>
        <YStack width={160}>
          <select
            className="control"
            aria-label="Filter by role"
            value={roleId ?? ""}
            onChange={(event) => show({ role: event.target.value || undefined })}
          >
            <option value="">All roles</option>
            {roleId && !roles?.some(({ id }) => id === roleId) && (
              <option value={roleId}>{roles ? "Unknown role" : "One role"}</option>
            )}
            {roles?.map(({ id, name, archived }) => (
              <option key={id} value={id}>
                {archived ? `${name} (archived)` : name}
              </option>
            ))}
          </select>
        </YStack>
      </XStack>
      {needsRole && (
        <Notice
          message="Every shift is for one job role, so add a role first."
          action={{ label: "Add job roles", onPress: openRoles }}
        />
      )}
      {notCopied?.from === range.from && (
        <SkippedNotice skipped={notCopied.skipped} onDismiss={() => setNotCopied(undefined)} />
      )}
      <DraftActions
        orgId={orgId}
        shiftIds={idsOf((status) => status === "draft")}
        where={`in this ${period}`}
      />
      <QueryView query={schedule}>
        {() => (
          <>
            {hasNextPage && (
              <Notice tone="warning" message={`The rest of this ${period} has not loaded yet.`} />
            )}
            {shifts.length === 0 && !needsRole && (
              <Notice
                message={`No shifts ${roleId ? "for that role " : ""}in this ${period}. Add one with New shift, or with the plus on a day.`}
              />
            )}
            <ScheduleGrid
              caption={`Shifts, ${titleOf(period, range)}`}
              period={period}
              range={range}
              today={today}
              shifts={shifts}
              onOpen={({ id }) => setStep({ panel: "tracker", shiftId: id })}
              onAdd={add}
            />
          </>
        )}
      </QueryView>
      {step && <ShiftDrawer step={step} onStep={setStep} onSaved={reveal} />}
      {copying && (
        <CopyWeekSheet
          from={range.from}
          shiftIds={copying}
          onClose={() => setCopying(undefined)}
          onCopied={(skipped) => {
            const from = addDays(range.from, DAYS_IN_WEEK)
            setNotCopied({ from, skipped })
            show({ date: from })
          }}
        />
      )}
    </>
  )
}
