import type { ReactElement, ReactNode } from "react"
import type { FieldErrors } from "react-hook-form"

import { Button } from "@/components/Common/Button"
import { Page } from "@/components/Common/Page"

import { Drawer } from "./Drawer"
import { FormRefusal } from "./FormRefusal"
import { useReturnFocus } from "./useReturnFocus"

interface FormDrawerProps {
  title: string
  saveLabel: string
  state: { errors: Pick<FieldErrors, "root">; isDirty: boolean; isSubmitting: boolean }
  onSave: () => void
  onClose: () => void
  children: ReactNode
}

export function FormDrawer({
  title,
  saveLabel,
  state,
  onSave,
  onClose,
  children,
}: FormDrawerProps): ReactElement {
  useReturnFocus()
  return (
    <Drawer title={title} dirty={state.isDirty} onClose={onClose}>
      <Page>
        {children}
        <FormRefusal errors={state.errors} />
        <Button label={saveLabel} busy={state.isSubmitting} onPress={onSave} />
      </Page>
    </Drawer>
  )
}
