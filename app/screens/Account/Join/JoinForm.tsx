import type { ReactElement } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { z } from "zod"

import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { TextField } from "@/components/Common/TextField"
import { useMe } from "@/services/hooks/useMe"
import { personName, phoneNumber } from "@core/contract/personFields"

const joinForm = z.object({ name: personName, phone: phoneNumber })
export type JoinDetails = z.output<typeof joinForm>

interface JoinFormProps {
  busy: boolean
  error: unknown
  onJoin: (details: JoinDetails) => Promise<void>
}

export function JoinForm({ busy, error, onJoin }: JoinFormProps): ReactElement {
  const { user } = useMe()
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(joinForm),
    values: { name: user.name, phone: user.phone ?? "" },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  })
  const submit = (): void => void (busy || handleSubmit(onJoin)())
  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Your name"
        hint="Give your full name: it goes on your timesheets and pay."
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("phone")}
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        hint="Optional. Only managers see it, to reach you about a shift."
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <FailureNotice error={error} />
      <Button label="Join" busy={busy} onPress={submit} />
    </>
  )
}
