import { type ReactElement, useState } from "react"
import CopyIcon from "lucide-react-native/icons/copy"
import Share from "lucide-react-native/icons/share"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Notice } from "@/components/Common/Notice"
import { QueryView } from "@/components/Common/QueryView"
import { Sheet } from "@/components/Common/Sheet"
import { SERVER_URL } from "@/config/server"
import { useReadOrgQuery, useReplaceJoinCodeMutation } from "@/services/api/orgsApi"
import { useGateways } from "@/services/hooks/useGateways"
import { useMembership } from "@/services/hooks/useMembership"
import type { Organisation } from "@core/contract/orgs"

function invitation({ name, joinCode }: Organisation): string {
  return `Join ${name} on Shift Timesheet. Sign in at ${SERVER_URL} and enter the code ${joinCode}`
}

interface JoinCodeSheetProps {
  onClose: () => void
}

export function JoinCodeSheet({ onClose }: JoinCodeSheetProps): ReactElement {
  const { links } = useGateways()
  const params = { id: useMembership().orgId }
  const org = useReadOrgQuery({ params })
  const [replace, replacing] = useReplaceJoinCodeMutation()
  const [confirming, setConfirming] = useState(false)
  // A toast would be drawn under the sheet.
  const [news, setNews] = useState<string>()

  async function copy(text: string, done: string): Promise<void> {
    setNews(
      (await links.copy(text)) ? done : "This device would not copy. Select the code by hand.",
    )
  }

  async function share(text: string): Promise<void> {
    if (!(await links.share(text))) await copy(text, "Invitation copied. Paste it into a message.")
  }

  async function confirmReplace(): Promise<void> {
    if ((await replace({ params })).error) return
    setConfirming(false)
    setNews("The old code no longer works.")
  }

  return (
    <Sheet open title={confirming ? "Replace the code?" : "Invite staff"} onClose={onClose}>
      <QueryView query={org}>
        {(organisation) => (
          <>
            <YStack
              alignItems="center"
              gap="$xs"
              padding="$lg"
              borderRadius="$lg"
              backgroundColor="$payPanel"
            >
              <AppText>Join code</AppText>
              <AppText
                fontFamily="$headline"
                fontSize={30}
                lineHeight={40}
                letterSpacing={3}
                maxFontSizeMultiplier={1}
                tone="brand"
                userSelect="text"
              >
                {organisation.joinCode}
              </AppText>
            </YStack>
            {confirming ? (
              <>
                <AppText size="large">
                  This code stops working at once. Everyone who has already joined stays.
                </AppText>
                <FailureNotice error={replacing.error} />
                <Button
                  kind="danger"
                  label="Replace code"
                  busy={replacing.isLoading}
                  onPress={() => void confirmReplace()}
                />
                <Button kind="link" label="Keep this code" onPress={() => setConfirming(false)} />
              </>
            ) : (
              <>
                <AppText tone="quiet">
                  Anyone with this code can join as staff. They see nothing of the team until you
                  give them a job role.
                </AppText>
                {news && <Notice message={news} />}
                <YStack gap="$sm">
                  <Button
                    icon={Share}
                    label="Share invitation"
                    onPress={() => void share(invitation(organisation))}
                  />
                  <Button
                    kind="secondary"
                    icon={CopyIcon}
                    label="Copy code"
                    onPress={() => void copy(organisation.joinCode, "Code copied.")}
                  />
                  <Button kind="link" label="Replace code" onPress={() => setConfirming(true)} />
                </YStack>
              </>
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  )
}
