import { type ReactElement, useEffect, useState } from "react"

import { FIRST_DATE, LAST_DATE } from "@core/rules/time"

import { Labelled, type LabelProps } from "./Labelled"

interface DateInputProps extends LabelProps {
  value: string
  onChange: (value: string) => void
}

/** The browser's own date picker. */
export function DateInput({ value, onChange, ...label }: DateInputProps): ReactElement {
  // A value that is kept in the address comes back a moment late, which would undo each keystroke.
  const [typed, setTyped] = useState(value)
  useEffect(() => setTyped(value), [value])
  return (
    <Labelled {...label}>
      {(control) => (
        <input
          {...control}
          type="date"
          min={FIRST_DATE}
          max={LAST_DATE}
          value={typed}
          onChange={({ target }) => {
            setTyped(target.value)
            onChange(target.value)
          }}
        />
      )}
    </Labelled>
  )
}
