import type { ReactElement } from "react"

import { Heading } from "@/components/Common/Heading"
import { Notice } from "@/components/Common/Notice"
import { PrivacyLink } from "@/components/Common/PrivacyLink"
import { AddressEntry } from "@/components/SignIn/AddressEntry"
import { NarrowPage } from "@/components/SignIn/NarrowPage"
import { Welcome } from "@/components/SignIn/Welcome"
import { requestSignInCode } from "@/services/session/signInThunks"
import { useAppDispatch, useAppSelector } from "@/store/hooks"

export interface EmailPanelProps {
  title?: string
  intro?: string
  initialEmail?: string
  onSent?: () => void
}

export function EmailPanel({
  title = "Shift Timesheet",
  intro = "Sign in with a code that we email to you. There is no password.",
  initialEmail,
  onSent,
}: EmailPanelProps): ReactElement {
  const dispatch = useAppDispatch()
  const endedBecause = useAppSelector((state) => state.session.endedBecause)
  return (
    <NarrowPage>
      {/* The notice takes the place of the logo and introduction, so that a small phone fits it. */}
      {endedBecause ? (
        <>
          <Heading size="large" textAlign="center">
            {title}
          </Heading>
          <Notice message={endedBecause} />
        </>
      ) : (
        <Welcome title={title} intro={intro} />
      )}
      <AddressEntry
        initialEmail={initialEmail}
        onSend={async (email) => {
          const failure = await dispatch(requestSignInCode(email))
          if (!failure) onSent?.()
          return failure
        }}
      />
      <PrivacyLink />
    </NarrowPage>
  )
}
