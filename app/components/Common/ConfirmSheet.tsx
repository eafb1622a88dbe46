import type { ReactElement, ReactNode } from "react"

import { AppText } from "./AppText"
import { Button } from "./Button"
import { FailureNotice } from "./FailureNotice"
import { Sheet } from "./Sheet"

interface ConfirmSheetProps {
  open: boolean
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  onConfirm: () => void
  onClose: () => void
  danger?: boolean
  busy?: boolean
  disabled?: boolean
  error?: unknown
  children?: ReactNode
}

export function ConfirmSheet({
  open,
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  onConfirm,
  onClose,
  danger = false,
  busy,
  disabled,
  error,
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      open={open}
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            kind={danger ? "danger" : "primary"}
            label={confirmLabel}
            busy={busy}
            disabled={disabled}
            onPress={onConfirm}
          />
          <Button kind="link" label={cancelLabel} onPress={onClose} />
        </>
      }
    >
      <FailureNotice error={error} />
      <AppText size="large">{message}</AppText>
      {children}
    </Sheet>
  )
}
