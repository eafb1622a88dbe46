import type { ReactElement } from "react"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { OfflineNote } from "@/components/Forms/OfflineNote"

interface SaveFooterProps {
  label: string
  saving: { isLoading: boolean; error?: unknown; reset: () => void }
  /** The form's errors, which may have scrolled out of view. */
  errors: object
  offline: boolean
  onSave: () => unknown
}

export function SaveFooter({
  label,
  saving,
  errors,
  offline,
  onSave,
}: SaveFooterProps): ReactElement {
  return (
    <>
      <FailureNotice error={saving.error} onDismiss={saving.reset} />
      {Object.keys(errors).length > 0 && (
        <AppText tone="danger" textAlign="center">
          Check the marked fields above.
        </AppText>
      )}
      <Button
        label={label}
        busy={saving.isLoading}
        disabled={offline}
        onPress={() => void onSave()}
      />
      <OfflineNote to="save. What you type is kept" />
    </>
  )
}
