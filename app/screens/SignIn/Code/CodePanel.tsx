import type { ReactElement } from "react"

import { CodeEntry } from "@/components/SignIn/CodeEntry"
import { NarrowPage } from "@/components/SignIn/NarrowPage"
import { requestSignInCode, signInWithCode } from "@/services/session/signInThunks"
import type { AwaitedCode } from "@/store/awaitedCodeSlice"
import { useAppDispatch } from "@/store/hooks"

interface CodePanelProps {
  awaited: AwaitedCode
  onChangeAddress: () => void
}

export function CodePanel({ awaited, onChangeAddress }: CodePanelProps): ReactElement {
  const dispatch = useAppDispatch()
  return (
    <NarrowPage>
      <CodeEntry
        key={awaited.email}
        awaited={awaited}
        verify={(code) => dispatch(signInWithCode(awaited.email, code))}
        resend={() => dispatch(requestSignInCode(awaited.email))}
        onChangeAddress={onChangeAddress}
      />
    </NarrowPage>
  )
}
