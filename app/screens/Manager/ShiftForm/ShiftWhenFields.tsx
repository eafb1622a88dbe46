import type { ReactElement } from "react"
import Timer from "lucide-react-native/icons/timer"
import type { UseFormReturn } from "react-hook-form"

import { AppText } from "@/components/Common/AppText"
import { IconLine } from "@/components/Common/IconLine"
import { Notice } from "@/components/Common/Notice"
import { DateField } from "@/components/Forms/DateField"
import { TimeFields } from "@/components/Forms/TimeFields"
import { readTimeTexts } from "@/components/Forms/timeTexts"
import { clockTimes, dayName, zoneNote } from "@/utils/dates"
import { spanOn } from "@core/rules/localTimes"
import { hasEnded } from "@core/rules/shifts"
import { dateIn, formatMinutes, minutesBetween } from "@core/rules/time"
import { calendarStart, readDate } from "@core/rules/typedTime"

import type { ShiftTexts, ShiftValues } from "./shiftSchema"

interface ShiftWhenFieldsProps {
  form: UseFormReturn<ShiftTexts, unknown, ShiftValues>
  texts: ShiftTexts
  zone: string
  now: number
  isDraft: boolean
}

/** The date and times, and under them how they have been understood. */
export function ShiftWhenFields({
  form,
  texts,
  zone,
  now,
  isDraft,
}: ShiftWhenFieldsProps): ReactElement {
  const today = dateIn(now, zone)
  const typedDate = readDate(texts.date).value
  const times = readTimeTexts(texts)
  const when =
    typedDate && times ? { ...times, ...calendarStart(typedDate, times.start) } : undefined
  const date = when?.date
  const { span, repeated } = when ? spanOn(when.date, when, zone) : {}
  const note = zoneNote(span?.startsAt ?? now, zone)
  return (
    <>
      <DateField control={form.control} name="date" label="Date" today={today} />
      <TimeFields form={form} repeated={repeated} />
      {date && span ? (
        <IconLine icon={Timer} tone="brand">
          {dayName(date, today)}, {clockTimes(span, zone)} ·{" "}
          {formatMinutes(minutesBetween(span.startsAt, span.endsAt))}
        </IconLine>
      ) : null}
      {note ? <AppText tone="quiet">{note}</AppText> : null}
      {isDraft && span && hasEnded(span, now) && (
        <Notice
          tone="warning"
          message="That time has passed, so this shift cannot be offered. You can still book whoever worked it."
        />
      )}
    </>
  )
}
