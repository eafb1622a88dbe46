import { type ReactElement, useState } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { z } from "zod"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Sheet } from "@/components/Common/Sheet"
import { TextField } from "@/components/Common/TextField"
import { showToast } from "@/components/Common/Toasts"
import { asFailure } from "@/services/api/failure"
import { changedOnly } from "@/utils/changedOnly"
import { type Member, memberName, payrollId } from "@core/contract/members"
import { isolate } from "@core/rules/text"

import { hasNamesake } from "../Team/memberLines"
import { useEditMember } from "./useEditMember"

const detailsForm = z.object({ name: memberName, payrollId })

interface MemberDetailsSheetProps {
  member: Member
  onClose: () => void
}

export function MemberDetailsSheet({ member, onClose }: MemberDetailsSheetProps): ReactElement {
  const { save, busy, error, reset } = useEditMember(member)
  const [discarding, setDiscarding] = useState(false)
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(detailsForm),
    values: { name: member.name, payrollId: member.payrollId ?? "" },
    resetOptions: { keepDirtyValues: true, keepErrors: true },
  })
  const { isDirty, dirtyFields } = formState
  const submit = handleSubmit(async (values) => {
    if (busy || !(await save(changedOnly(values, dirtyFields)))) return
    onClose()
    showToast(`Details saved for ${isolate(values.name)}`)
  })
  const idRefusal = error ? asFailure(error).details?.fields?.payrollId : undefined

  // The question shares this sheet, because iOS cannot open one while another is closing.
  if (discarding) {
    const keepEditing = (): void => setDiscarding(false)
    return (
      <Sheet
        open
        title="Discard changes?"
        onClose={keepEditing}
        footer={
          <>
            <Button kind="danger" label="Discard" onPress={onClose} />
            <Button kind="link" label="Keep editing" onPress={keepEditing} />
          </>
        }
      >
        <AppText size="large">What you changed here has not been saved.</AppText>
      </Sheet>
    )
  }
  return (
    <Sheet
      open
      title="Name and payroll ID"
      onClose={isDirty ? () => setDiscarding(true) : onClose}
      footer={<Button label="Save" busy={busy} onPress={() => void submit()} />}
    >
      {!idRefusal && <FailureNotice error={error} />}
      <TextField
        control={control}
        name="name"
        label="Name"
        hint={
          hasNamesake(member)
            ? "Another member has this name, so lists add a number. A middle name or initial would tell them apart better."
            : "Used in your lists and payroll files. Staff cannot change it."
        }
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("payrollId")}
      />
      <TextField
        control={control}
        name="payrollId"
        label="Payroll ID"
        hint="Optional. The number or code that your payroll knows them by."
        error={idRefusal}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={reset}
        onSubmitEditing={() => void submit()}
      />
    </Sheet>
  )
}
