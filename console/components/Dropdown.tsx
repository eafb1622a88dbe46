import type { ReactElement, Ref } from "react"

import { Labelled, type LabelProps } from "./Labelled"

export interface Option {
  value: string
  label: string
}

interface DropdownProps extends LabelProps {
  options: readonly Option[]
  value: string
  onChange: (value: string) => void
  disabled?: boolean
  ref?: Ref<HTMLSelectElement>
}

export function Dropdown({
  options,
  value,
  onChange,
  disabled,
  ref,
  ...label
}: DropdownProps): ReactElement {
  return (
    <Labelled {...label}>
      {(control) => (
        <select
          {...control}
          ref={ref}
          value={value}
          disabled={disabled}
          onChange={(event) => onChange(event.target.value)}
        >
          {options.map((option) => (
            <option key={option.value} value={option.value}>
              {option.label}
            </option>
          ))}
        </select>
      )}
    </Labelled>
  )
}
