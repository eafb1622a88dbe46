import { type ReactElement, useState } from "react"
import { z } from "zod"

import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { TextField } from "@/components/Common/TextField"
import { showToast } from "@/components/Common/Toasts"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useKeptForm } from "@/services/offline/useKeptForm"

interface ReasonSheetProps {
  /** Names the typed text, which is kept if the sheet is closed. */
  name: string
  rule: z.ZodString
  title: string
  message: string
  hint: string
  confirmLabel: string
  cancelLabel: string
  doneMessage: string
  danger?: boolean
  send: (reason: string) => Promise<unknown>
  onClose: () => void
}

/** Asks for the reason behind something that another person will be told of. */
export function ReasonSheet({
  name,
  rule,
  hint,
  doneMessage,
  send,
  ...sheet
}: ReasonSheetProps): ReactElement {
  const offline = useIsOffline()
  const [error, setError] = useState<unknown>()
  const { form, forget } = useKeptForm(name, { reason: "" }, z.object({ reason: rule }))

  const confirm = form.handleSubmit(async ({ reason }) => {
    setError(undefined)
    try {
      await send(reason)
    } catch (failure) {
      setError(failure)
      return
    }
    forget()
    sheet.onClose()
    showToast(doneMessage)
  })

  return (
    <ConfirmSheet
      {...sheet}
      open
      busy={form.formState.isSubmitting}
      disabled={offline}
      error={error}
      onConfirm={() => void confirm()}
    >
      <TextField control={form.control} name="reason" label="Reason" hint={hint} multiline />
      <OfflineNote to="do this. What you type is kept" />
    </ConfirmSheet>
  )
}
