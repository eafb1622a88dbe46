import type { ReactElement } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { YStack } from "tamagui"
import { z } from "zod"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Heading } from "@/components/Common/Heading"
import { Initials } from "@/components/Common/Initials"
import { Page } from "@/components/Common/Page"
import { TextField } from "@/components/Common/TextField"
import { useJoinOrgMutation } from "@/services/api/orgsApi"
import { useMe } from "@/services/hooks/useMe"
import { useAppDispatch } from "@/store/hooks"
import { personName } from "@core/contract/personFields"

import { enterOrganisation } from "./enterOrganisation"

const nameForm = z.object({ name: personName })

interface JoinConfirmationProps {
  joinCode: string
  orgName: string
  onWrongOne: () => void
}

export function JoinConfirmation({
  joinCode,
  orgName,
  onWrongOne,
}: JoinConfirmationProps): ReactElement {
  const dispatch = useAppDispatch()
  const { user } = useMe()
  const [join, joining] = useJoinOrgMutation()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameForm),
    defaultValues: { name: user.name },
  })
  const submit = handleSubmit(async ({ name }) => {
    const { data } = await join({ body: { joinCode, name } })
    if (data) dispatch(enterOrganisation(data, name))
  })
  return (
    <Page>
      <YStack
        alignItems="center"
        gap="$sm"
        padding="$xl"
        borderRadius="$lg"
        backgroundColor="$payPanel"
      >
        <Initials name={orgName} size={64} />
        <AppText>You are joining</AppText>
        <Heading size="large" textAlign="center" maxWidth="100%">
          {orgName}
        </Heading>
      </YStack>
      <TextField
        control={control}
        name="name"
        label="Your name"
        hint="Managers see this on offers and timesheets."
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      <FailureNotice error={joining.error} />
      <Button label="Join" busy={joining.isLoading} onPress={() => void submit()} />
      <Button kind="link" label="Use a different code" onPress={onWrongOne} />
    </Page>
  )
}
