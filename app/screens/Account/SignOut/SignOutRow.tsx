import type { ReactElement } from "react"
import LogOut from "lucide-react-native/icons/log-out"

import { MenuRow } from "@/components/Common/MenuRow"

import { useSignOut } from "./useSignOut"

interface SignOutRowProps {
  /** Shown under the label, such as the account's address. */
  value?: string
}

export function SignOutRow({ value }: SignOutRowProps): ReactElement {
  const { requestSignOut, signOutSheet } = useSignOut()
  return (
    <>
      <MenuRow icon={LogOut} label="Sign out" value={value} onPress={requestSignOut} />
      {signOutSheet}
    </>
  )
}
