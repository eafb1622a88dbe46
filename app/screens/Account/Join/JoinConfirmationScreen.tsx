import type { ReactElement } from "react"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Heading } from "@/components/Common/Heading"
import { Initials } from "@/components/Common/Initials"
import { Page } from "@/components/Common/Page"
import { QueryView } from "@/components/Common/QueryView"
import { StateMessage } from "@/components/Common/StateMessage"
import type { OwnDetails } from "@/screens/Account/Details/useOwnDetailsForm"
import type { ScreenProps } from "@/screens/ScreenProps"
import { asFailure } from "@/services/api/failure"
import { useJoinOrgMutation, useJoinPreviewQuery } from "@/services/api/orgsApi"
import { useMe } from "@/services/hooks/useMe"
import { useAppDispatch } from "@/store/hooks"
import { moved } from "@/store/workspaceSlice"

import { enterOrganisation } from "./enterOrganisation"
import { JoinForm } from "./JoinForm"
import { isAboutTheCode } from "./joinRefusal"

/** The second step of joining, and where a join link or QR code leads. */
export function JoinConfirmationScreen({
  navigation,
  route,
}: ScreenProps<"JoinConfirmation">): ReactElement {
  const dispatch = useAppDispatch()
  const { joinCode } = route.params
  const { user } = useMe()
  const preview = useJoinPreviewQuery({ body: { joinCode } })
  const [join, joining] = useJoinOrgMutation()
  const typeACode = (): void => navigation.popTo("Join")

  async function confirm(changed: Partial<OwnDetails>): Promise<void> {
    const { data } = await join({ body: { joinCode, ...changed } })
    if (data) dispatch(enterOrganisation(data, changed.name ?? user.name))
  }

  const failure = preview.error && asFailure(preview.error)
  if (failure && isAboutTheCode(failure)) {
    const unknown = failure.status === 422
    return (
      <Page>
        <StateMessage
          icon={CircleAlert}
          ground="sunken"
          title={unknown ? "Code not recognised" : "You cannot join just now"}
          hint={
            unknown
              ? "It may have been replaced. Ask your manager for the new link or code."
              : failure.message
          }
          action={{ label: "Enter a code", onPress: typeACode }}
        />
      </Page>
    )
  }
  return (
    <Page>
      <QueryView query={preview}>
        {({ orgName, joinedOrgId }) => {
          // While their own join is under way, the server may already count them as a member.
          const orgId = joining.isLoading || joining.isSuccess ? undefined : joinedOrgId
          return (
            <>
              <YStack
                alignItems="center"
                gap="$sm"
                padding="$xl"
                borderRadius="$lg"
                backgroundColor="$payPanel"
              >
                <Initials name={orgName} size={64} />
                <AppText textAlign="center">
                  {orgId ? "You are already a member of" : "You are joining"}
                </AppText>
                <Heading size="large" textAlign="center" maxWidth="100%">
                  {orgName}
                </Heading>
              </YStack>
              {orgId ? (
                <Button
                  label={`Open ${orgName}`}
                  onPress={() =>
                    dispatch(moved({ orgId, myWork: false, destination: { screen: "Home" } }))
                  }
                />
              ) : (
                <JoinForm busy={joining.isLoading} error={joining.error} onJoin={confirm} />
              )}
              <Button kind="link" label="Use a different code" onPress={typeACode} />
            </>
          )
        }}
      </QueryView>
    </Page>
  )
}
