import type { ReactElement } from "react"
import type { UseFormReturn } from "react-hook-form"

import { ChoiceField } from "@/components/Common/ChoiceField"
import { TextField } from "@/components/Common/TextField"
import type { SpanResult } from "@core/rules/localTimes"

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
}

export function TimeFields<Values extends TimeTexts, Output>({
  form,
  repeated,
}: TimeFieldsProps<Values, Output>): ReactElement {
  // react-hook-form cannot name the fields of a form that is still generic.
  const { control, setValue } = form as unknown as UseFormReturn<TimeTexts>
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
