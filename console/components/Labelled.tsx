import { type ReactElement, useId } from "react"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { FieldError } from "@/components/Common/FieldError"

export interface LabelProps {
  label: string
  hint?: string
  error?: string
}

interface ControlProps {
  id: string
  className: string
  "aria-invalid": boolean
  "aria-describedby": string | undefined
}

interface LabelledProps extends LabelProps {
  children: (control: ControlProps) => ReactElement
}

/** Gives one of the browser's own controls the label and error of the app's `Field`. */
export function Labelled({ label, hint, error, children }: LabelledProps): ReactElement {
  const id = useId()
  const noteId = `${id}-note`
  return (
    <YStack gap={6} maxWidth="100%">
      <label htmlFor={id}>
        <AppText bold size="large">
          {label}
        </AppText>
      </label>
      {children({
        id,
        className: "control",
        "aria-invalid": Boolean(error),
        "aria-describedby": (error ?? hint) ? noteId : undefined,
      })}
      <FieldError id={noteId} message={error} hint={hint} />
    </YStack>
  )
}
