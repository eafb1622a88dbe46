import type { ReactElement } from "react"

import { Button } from "@/components/Common/Button"
import { suggestAddress } from "@core/rules/addressTypos"

interface AddressSuggestionProps {
  typed: string
  onAccept: (email: string) => void
}

/** Offers the common domain that was probably meant. It never stops the typed one being used. */
export function AddressSuggestion({
  typed,
  onAccept,
}: AddressSuggestionProps): ReactElement | null {
  const meant = suggestAddress(typed)
  if (!meant) return null
  return (
    <Button compact kind="link" label={`Did you mean ${meant}?`} onPress={() => onAccept(meant)} />
  )
}
