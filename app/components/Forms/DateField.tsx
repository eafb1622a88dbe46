import { type ReactElement, useState } from "react"
import { Keyboard } from "react-native"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form"

import { MonthCalendar } from "@/components/Calendar/MonthCalendar"
import { Field } from "@/components/Common/Field"
import { IconButton } from "@/components/Common/IconButton"
import { Sheet } from "@/components/Common/Sheet"
import { monthOf } from "@/utils/dates"
import { formatDate } from "@core/rules/time"
import { readDate } from "@core/rules/typedTime"

interface DateFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  label: string
  today: string
}

/** A date that is typed, or picked from a calendar. Its value is text, for `typedDate` to read. */
export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  today,
}: DateFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  const [openMonth, setOpenMonth] = useState<string>()
  const date = readDate(value).value

  return (
    <>
      <Field
        ref={ref}
        label={label}
        value={value}
        placeholder={`e.g. ${formatDate(today).slice(4)}`}
        autoCorrect={false}
        onChangeText={onChange}
        onBlur={onBlur}
        error={fieldState.error?.message}
        trailing={
          <IconButton
            icon={CalendarDays}
            label="Pick from a calendar"
            onPress={() => {
              Keyboard.dismiss()
              setOpenMonth(monthOf(date ?? today))
            }}
          />
        }
      />
      {openMonth && (
        <Sheet open title={label} onClose={() => setOpenMonth(undefined)}>
          <MonthCalendar
            inSheet
            month={openMonth}
            today={today}
            chosen={date ? [date] : []}
            onMonthChange={setOpenMonth}
            onChoose={(picked) => {
              onChange(formatDate(picked))
              setOpenMonth(undefined)
            }}
          />
        </Sheet>
      )}
    </>
  )
}
