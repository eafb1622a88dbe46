import { type ReactElement, useState } from "react"

import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { selectIsOffline } from "@/store/connectionSlice"
import { selectHasUnsentText } from "@/store/draftsSlice"
import { useAppDispatch } from "@/store/hooks"
import { signOut } from "@/store/sessionThunks"
import type { AppThunk } from "@/store/types"

/** What signing out now would cost, or nothing if it is harmless. */
function costOfSigningOut(): AppThunk<string> {
  return (_, getState, { storage }) => {
    const hasTypedForm = storage.keys().some((key) => key.includes(".typed."))
    return [
      selectHasUnsentText(getState()) &&
        "You have messages that have not been sent. They will be lost.",
      hasTypedForm && "You typed in a form and have not sent it. That will be lost.",
      selectIsOffline(getState()) &&
        "You are offline. Your saved shifts will be removed from this device, and you cannot sign in again until you are back online.",
    ]
      .filter(Boolean)
      .join("\n\n")
  }
}

interface SignOut {
  /** Signs out at once, unless something would be lost, in which case it asks. */
  requestSignOut: () => void
  /** The question. Draw it anywhere on the screen. */
  signOutSheet: ReactElement
}

export function useSignOut(onSignedOut?: () => void): SignOut {
  const dispatch = useAppDispatch()
  const [cost, setCost] = useState("")

  function finish(): void {
    setCost("")
    dispatch(signOut())
    onSignedOut?.()
  }

  return {
    requestSignOut: () => {
      const found = dispatch(costOfSigningOut())
      if (found) setCost(found)
      else finish()
    },
    signOutSheet: (
      <ConfirmSheet
        danger
        open={cost !== ""}
        title="Sign out now?"
        message={cost}
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        onConfirm={finish}
        onClose={() => setCost("")}
      />
    ),
  }
}
