import type { ReactElement } from "react"

import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { OwnDetailsFields } from "@/screens/Account/Details/OwnDetailsFields"
import { type OwnDetails, useOwnDetailsForm } from "@/screens/Account/Details/useOwnDetailsForm"
import { changedOnly } from "@/utils/changedOnly"

interface JoinFormProps {
  busy: boolean
  error: unknown
  onJoin: (changed: Partial<OwnDetails>) => Promise<void>
}

export function JoinForm({ busy, error, onJoin }: JoinFormProps): ReactElement {
  const form = useOwnDetailsForm()
  const { dirtyFields } = form.formState
  const join = form.handleSubmit((values) => onJoin(changedOnly(values, dirtyFields)))
  const submit = (): void => void (busy || join())
  return (
    <>
      <OwnDetailsFields
        form={form}
        nameLabel="Your name"
        nameHint="Give your full name: it goes on your timesheets and pay."
        onSubmit={submit}
      />
      <FailureNotice error={error} />
      <Button label="Join" busy={busy} onPress={submit} />
    </>
  )
}
