import { type ReactElement, useState } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import { Controller, useForm } from "react-hook-form"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Notice } from "@/components/Common/Notice"
import { Sheet } from "@/components/Common/Sheet"
import { TextField } from "@/components/Common/TextField"
import { showToast } from "@/components/Common/Toasts"
import { EmailField } from "@/components/SignIn/EmailField"
import { JobRoleChips } from "@/components/Team/JobRoleChips"
import { asFailure } from "@/services/api/failure"
import { useInviteInPlaceMutation, useInvitePeopleMutation } from "@/services/api/invitationsApi"
import { useHandOff } from "@/services/hooks/useHandOff"
import { useMembership } from "@/services/hooks/useMembership"
import { useTeamJobRoles } from "@/services/hooks/useTeamJobRoles"
import { type Invitee, invitee } from "@core/contract/invitations"
import type { Member } from "@core/contract/members"
import { isolate } from "@core/rules/text"

const IN_TEAM = "They are already in the team. If they were deactivated, reactivate them in Team."

interface InviteSheetProps {
  /** The member who has lost their inbox, and whose place the new address takes. */
  inPlaceOf?: Pick<Member, "userId" | "displayName" | "role">
  onClose: () => void
}

export function InviteSheet({ inPlaceOf, onClose }: InviteSheetProps): ReactElement {
  const { orgId: id } = useMembership()
  const roles = useTeamJobRoles().currentData?.items
  const { openConsole } = useHandOff()
  const [invite, inviting] = useInvitePeopleMutation()
  const [replace, replacing] = useInviteInPlaceMutation()
  const [closing, setClosing] = useState(false)
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(invitee),
    defaultValues: { email: "", name: "", phone: "", payrollId: "", jobRoles: [] },
  })
  const { isDirty, isSubmitting } = formState

  /** Gives the words for what happened, or nothing if the form must stay open. */
  async function send(person: Invitee): Promise<string | undefined> {
    const { email } = person
    if (inPlaceOf) {
      const { data } = await replace({ params: { id, userId: inPlaceOf.userId }, body: { email } })
      return data && `${email} is invited`
    }
    const { data } = await invite({ params: { id }, body: { people: [person] } })
    if (!data) return undefined
    if (data.items.length === 0) return void setError("email", { message: IN_TEAM })
    return data.mailed > 0 ? `${email} is invited` : `${email} already has an invitation`
  }

  const submit = handleSubmit(async (person) => {
    const outcome = await send(person)
    if (!outcome) return
    showToast(outcome)
    onClose()
  })

  const error = inviting.error ?? replacing.error
  const fields = error ? asFailure(error).details?.fields : undefined
  const name = inPlaceOf && isolate(inPlaceOf.displayName)
  return (
    <Sheet
      open
      title={name ? `A new address for ${name}` : "Invite by email"}
      onClose={() => (isDirty && !closing ? setClosing(true) : onClose())}
      footer={
        <>
          {closing && (
            <Notice
              tone="warning"
              message="This invitation has not been sent."
              action={{ label: "Discard it", onPress: onClose }}
            />
          )}
          {!fields?.email && !fields?.payrollId && <FailureNotice error={error} />}
          <Button label="Send invitation" busy={isSubmitting} onPress={() => void submit()} />
        </>
      }
    >
      {inPlaceOf && (
        <AppText>
          Use this when {name} has lost their inbox, and only once you are sure that it is them.
          When the new address joins, it takes over their job roles, payroll ID and future shifts
          here. The old one is deactivated and told, and keeps its past hours.
          {inPlaceOf.role === "manager" ? " You will need to make the new one a manager." : ""}
        </AppText>
      )}
      <EmailField
        control={control}
        label={inPlaceOf ? "New email" : "Email"}
        autoComplete="off"
        error={fields?.email}
      />
      {!inPlaceOf && (
        <>
          <TextField
            control={control}
            name="name"
            label="Name"
            autoCapitalize="words"
            autoComplete="off"
          />
          {roles && (
            <YStack gap="$sm">
              <AppText bold size="large">
                Job roles
              </AppText>
              <Controller
                control={control}
                name="jobRoles"
                render={({ field }) => (
                  <JobRoleChips
                    roles={roles}
                    chosen={field.value ?? []}
                    onChange={field.onChange}
                    onOpenConsole={openConsole}
                  />
                )}
              />
            </YStack>
          )}
          <TextField
            control={control}
            name="phone"
            label="Phone (optional)"
            inputMode="tel"
            autoComplete="off"
          />
          <TextField
            control={control}
            name="payrollId"
            label="Payroll ID (optional)"
            autoCapitalize="characters"
            autoCorrect={false}
            error={fields?.payrollId}
          />
        </>
      )}
    </Sheet>
  )
}
