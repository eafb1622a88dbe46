import type { ReactElement } from "react"
import { type UseFormReturn, useWatch } from "react-hook-form"

import { ChoiceChips } from "@/components/Common/ChoiceChips"
import { ChoiceField } from "@/components/Common/ChoiceField"
import { TextField } from "@/components/Common/TextField"
import type { SpanResult } from "@core/rules/localTimes"
import { formatMinutes } from "@core/rules/time"
import {
  clearTimeText,
  clockMinutes,
  type ClockTimes,
  possibleTimes,
} from "@core/rules/timeQuestions"

import { Columns } from "./Columns"
import type { TimeTexts } from "./timeTexts"

const TIMES = [
  { name: "start", label: "Start", example: "09:00" },
  { name: "end", label: "End", example: "17:00" },
] as const

const WHICH = [
  { value: "first", label: "First, before the clocks go back" },
  { value: "second", label: "Second, after they go back" },
]

interface TimeFieldsProps<Values extends TimeTexts, Output> {
  form: UseFormReturn<Values, unknown, Output>
  repeated: SpanResult["repeated"] | undefined
  /** For a timesheet, its shift's times, by which a typed "5:30" is judged. */
  scheduled?: ClockTimes
}

export function TimeFields<Values extends TimeTexts, Output>({
  form,
  repeated,
  scheduled,
}: TimeFieldsProps<Values, Output>): ReactElement {
  // react-hook-form cannot name the fields of a form that is still generic.
  const { control, setValue, clearErrors } = form as unknown as UseFormReturn<TimeTexts>
  const [start, end] = useWatch({ control, name: ["start", "end"] })
  const choices = possibleTimes({ start, end }, scheduled).map((times) => ({
    value: `${times.start} ${times.end}`,
    times,
    label: `${times.start}–${times.end} (${formatMinutes(clockMinutes(times))})`,
  }))

  function choose(value: string): void {
    const times = choices.find((choice) => choice.value === value)?.times
    if (!times) return
    for (const { name } of TIMES) setValue(name, clearTimeText(times[name]), { shouldDirty: true })
    clearErrors(["start", "end"])
  }

  return (
    <>
      <Columns>
        {TIMES.map(({ name, label, example }) => (
          <TextField
            key={name}
            control={control}
            name={name}
            label={label}
            placeholder={`e.g. ${example}`}
            keyboardType="numbers-and-punctuation"
            autoCapitalize="none"
            autoCorrect={false}
            selectTextOnFocus
            // The answer was about the time that stood here before.
            onChangeText={() => setValue(`${name}Occurrence`, "")}
          />
        ))}
      </Columns>
      {choices.length > 0 && (
        <ChoiceChips
          label="Morning or evening?"
          options={choices}
          value={undefined}
          onChange={choose}
        />
      )}
      {TIMES.filter(({ name }) => repeated?.[name]).map(({ name }) => (
        <ChoiceField
          key={name}
          control={control}
          name={`${name}Occurrence`}
          label={`That ${name} time happens twice. Which is it?`}
          options={WHICH}
        />
      ))}
    </>
  )
}
