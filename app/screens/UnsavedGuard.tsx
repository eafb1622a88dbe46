import { type ReactElement, useState } from "react"
import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native"

import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { useUnloadWarning } from "@/utils/useUnloadWarning"

interface UnsavedGuardProps {
  when: boolean
}

/** Asks before any kind of back, or a reload, throws away what was typed. */
export function UnsavedGuard({ when }: UnsavedGuardProps): ReactElement {
  const navigation = useNavigation()
  const [leaving, setLeaving] = useState<NavigationAction>()
  useUnloadWarning(when)
  usePreventRemove(when, ({ data }) => setLeaving(data.action))
  return (
    <ConfirmSheet
      danger
      open={leaving !== undefined}
      title="Discard changes?"
      message="What you changed here has not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={() => leaving && navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  )
}
