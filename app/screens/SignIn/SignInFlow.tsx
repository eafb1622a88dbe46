import { type ReactElement, useState } from "react"

import { PageChromeContext } from "@/components/Common/PageChrome"
import { CodePanel } from "@/screens/SignIn/Code/CodePanel"
import { EmailPanel, type EmailPanelProps } from "@/screens/SignIn/Email/EmailPanel"
import { codeAbandoned, selectAwaitedCode } from "@/store/awaitedCodeSlice"
import { useAppDispatch, useAppSelector } from "@/store/hooks"

type SignInFlowProps = Pick<EmailPanelProps, "title" | "intro">

/** Both steps of signing in as one page, for the web app, which has no stack. */
export function SignInFlow(props: SignInFlowProps): ReactElement {
  const dispatch = useAppDispatch()
  const awaited = useAppSelector((state) => selectAwaitedCode(state, "signIn"))
  const [lastEmail, setLastEmail] = useState<string>()
  const back = (): void => {
    setLastEmail(awaited?.email)
    dispatch(codeAbandoned("signIn"))
  }
  return (
    <PageChromeContext
      value={awaited ? { title: "Enter code", onBack: back } : { title: "Sign in" }}
    >
      {awaited ? (
        <CodePanel awaited={awaited} onChangeAddress={back} />
      ) : (
        <EmailPanel {...props} initialEmail={lastEmail} />
      )}
    </PageChromeContext>
  )
}
