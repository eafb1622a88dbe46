import { type ReactElement, useState } from "react"
import { styled, XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { QueryView } from "@/components/Common/QueryView"
import { RowGroup } from "@/components/Common/RowGroup"
import { Section } from "@/components/Common/Section"
import { TapTarget } from "@/components/Common/Tappable"
import { usePress } from "@/components/Common/usePress"
import { MoreButton } from "@/components/Shifts/MoreButton"
import { useMemberShiftPagesInfiniteQuery } from "@/services/api/membersApi"
import { textLength } from "@/tamagui.config"
import { rowsOf } from "@/utils/pages"
import {
  type Member,
  type MemberShift,
  type MemberShiftList,
  type MemberSummary,
  RECENT_HOURS_DAYS,
} from "@core/contract/members"

import { MemberShiftRow } from "./MemberShiftRow"

const PAGE_SIZE = 4

const NOTHING: Record<MemberShiftList, string> = {
  coming: "They are not booked on any coming shift.",
  worked: "They have not worked a shift yet.",
  missed: "They have missed no shift in the last 12 months.",
}

const TileFrame = styled(TapTarget, {
  flexGrow: 1,
  flexShrink: 1,
  flexBasis: textLength(84),
  alignItems: "center",
  paddingVertical: "$md",
  paddingHorizontal: "$xs",
  borderRadius: "$md",
  backgroundColor: "$sunken",
  variants: { selected: { true: { backgroundColor: "$bar" } } } as const,
})

interface FigureTileProps {
  figure: number
  /** In the singular. */
  noun: string
  period: string
  selected: boolean
  onPress: () => void
}

/** A figure, which is also the tab that lists the shifts behind it. */
function FigureTile({ figure, noun, period, selected, onPress }: FigureTileProps): ReactElement {
  const label = figure === 1 ? noun : `${noun}s`
  const press = usePress({ role: "tab", label: `${label}, ${period}: ${figure}`, onPress })
  const tone = selected ? "inverse" : "ink"
  return (
    <TileFrame {...press} aria-selected={selected} selected={selected}>
      <AppText fontFamily="$headline" fontSize="$md" lineHeight="$md" tone={tone}>
        {figure}
      </AppText>
      <AppText bold tone={tone} textAlign="center">
        {label}
      </AppText>
      <AppText size="small" tone={selected ? "inverse" : "quiet"} textAlign="center">
        {period}
      </AppText>
    </TileFrame>
  )
}

interface MemberWorkProps {
  member: Member
  summary: MemberSummary
  onOpenShift: (shiftId: string) => void
  onOpenTimesheet?: ((timesheetId: string) => void) | undefined
}

export function MemberWork({
  member,
  summary,
  onOpenShift,
  onOpenTimesheet,
}: MemberWorkProps): ReactElement {
  const [show, setShow] = useState<MemberShiftList>("coming")
  const params = { id: member.orgId, userId: member.userId }
  const shifts = useMemberShiftPagesInfiniteQuery({ params, query: { show, limit: PAGE_SIZE } })
  const tab = (list: MemberShiftList): Pick<FigureTileProps, "selected" | "onPress"> => ({
    selected: show === list,
    onPress: () => setShow(list),
  })

  function open({ shiftId, timesheet }: MemberShift): void {
    if (show === "worked" && timesheet && onOpenTimesheet) onOpenTimesheet(timesheet.id)
    else onOpenShift(shiftId)
  }

  const hours = Math.round(summary.recentMinutes / 6) / 10
  return (
    <Section title="Work">
      <XStack role="tablist" aria-label="Their shifts" flexWrap="wrap" gap="$sm">
        <FigureTile
          figure={summary.comingShifts}
          noun="Shift"
          period="to come"
          {...tab("coming")}
        />
        <FigureTile
          figure={hours}
          noun="Hour"
          period={`last ${RECENT_HOURS_DAYS} days`}
          {...tab("worked")}
        />
        <FigureTile figure={summary.noShows} noun="No-show" period="12 months" {...tab("missed")} />
      </XStack>
      <QueryView query={shifts}>
        {(data) => {
          const rows = rowsOf(data)
          if (rows.length === 0) return <AppText tone="quiet">{NOTHING[show]}</AppText>
          return (
            <YStack>
              <RowGroup>
                {rows.map((shift) => (
                  <MemberShiftRow
                    key={shift.bookingId}
                    shift={shift}
                    list={show}
                    onPress={() => open(shift)}
                  />
                ))}
              </RowGroup>
              <MoreButton query={shifts} />
            </YStack>
          )
        }}
      </QueryView>
    </Section>
  )
}
