import type { ReactElement } from "react"
import { zodResolver } from "@hookform/resolvers/zod"
import { skipToken } from "@reduxjs/toolkit/query"
import Building from "lucide-react-native/icons/building"
import Trash from "lucide-react-native/icons/trash"
import { useForm } from "react-hook-form"
import { YStack } from "tamagui"

import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Heading } from "@/components/Common/Heading"
import { MenuRow } from "@/components/Common/MenuRow"
import { Page } from "@/components/Common/Page"
import { RowGroup } from "@/components/Common/RowGroup"
import { TextField } from "@/components/Common/TextField"
import { Welcome } from "@/components/SignIn/Welcome"
import { SignOutRow } from "@/screens/Account/SignOut/SignOutRow"
import { PendingInvitations } from "@/screens/Invitations/PendingInvitations"
import type { ScreenProps } from "@/screens/ScreenProps"
import { asFailure } from "@/services/api/failure"
import { useNewOrgRuleQuery, usePreviewJoinMutation } from "@/services/api/orgsApi"
import { useHandOff } from "@/services/hooks/useHandOff"
import { useMe } from "@/services/hooks/useMe"
import { FONTS, textLength } from "@/tamagui.config"
import { orgRoutes } from "@core/contract/orgs"

import { isAboutTheCode } from "./joinRefusal"

export function JoinScreen({ navigation }: ScreenProps<"Join">): ReactElement {
  const { user, memberships, invitations } = useMe()
  const { openConsole } = useHandOff()
  const [preview, previewing] = usePreviewJoinMutation()
  const newOrgRule = useNewOrgRuleQuery(memberships.length === 0 ? {} : skipToken)
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(orgRoutes.previewJoin.body),
    defaultValues: { joinCode: "" },
  })
  const submit = handleSubmit(async (body) => {
    const { data } = await preview({ body })
    if (data) navigation.navigate("JoinConfirmation", body)
  })

  const failure = previewing.error && asFailure(previewing.error)
  const aboutTheCode = failure && isAboutTheCode(failure)
  return (
    <Page>
      <PendingInvitations />
      {invitations.length > 0 ? (
        <Heading>Or join with a code</Heading>
      ) : (
        <Welcome
          title="Join your team"
          intro="Ask your manager for the 8-character code, or open the link that they sent."
        />
      )}
      <TextField
        control={control}
        name="joinCode"
        label="Join code"
        error={aboutTheCode ? failure.message : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={() => previewing.isError && previewing.reset()}
        onSubmitEditing={() => void submit()}
        style={{
          minHeight: 56,
          fontFamily: FONTS.strong,
          fontSize: textLength(20),
          letterSpacing: 3,
          textAlign: "center",
        }}
      />
      {!aboutTheCode && <FailureNotice error={failure} />}
      <Button label="Continue" busy={previewing.isLoading} onPress={() => void submit()} />
      {memberships.length === 0 && (
        <YStack flexGrow={1} justifyContent="flex-end" paddingTop="$lg">
          <RowGroup>
            {newOrgRule.currentData?.allowed && (
              <MenuRow
                icon={Building}
                label="Setting up an organisation?"
                value="Create it in the web app"
                onPress={openConsole}
              />
            )}
            <SignOutRow value={user.email} />
            <MenuRow
              danger
              icon={Trash}
              label="Delete account"
              onPress={() => navigation.navigate("DeleteAccount")}
            />
          </RowGroup>
        </YStack>
      )}
    </Page>
  )
}
