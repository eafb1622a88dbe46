import { type ReactElement, useState } from "react"
import Printer from "lucide-react-native/icons/printer"
import Share from "lucide-react-native/icons/share"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Notice } from "@/components/Common/Notice"
import { QueryView } from "@/components/Common/QueryView"
import { Sheet } from "@/components/Common/Sheet"
import { Columns } from "@/components/Forms/Columns"
import { QrCode } from "@/components/Team/QrCode"
import { SERVER_URL } from "@/config/server"
import { useReadOrgQuery, useReplaceJoinCodeMutation } from "@/services/api/orgsApi"
import { useGateways } from "@/services/hooks/useGateways"
import { useMembership } from "@/services/hooks/useMembership"
import { SPACE } from "@/tamagui.config"
import type { Organisation } from "@core/contract/orgs"
import { joinLink } from "@core/rules/joinCode"

function invitation({ name, joinCode }: Organisation): string {
  return `Join ${name} on Shift Timesheet: ${joinLink(SERVER_URL, joinCode)} (join code ${joinCode})`
}

interface JoinCodeSheetProps {
  onPrint: () => void
  onClose: () => void
}

export function JoinCodeSheet({ onPrint, onClose }: JoinCodeSheetProps): ReactElement {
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
              {!confirming && (
                <QrCode
                  text={joinLink(SERVER_URL, organisation.joinCode)}
                  label="QR code of the join link"
                  size={152}
                />
              )}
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
                  This code, its link and any printed poster stop working at once. Everyone who has
                  already joined stays.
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
                  Anyone who scans this, opens the link or types the code can join as staff. They
                  see nothing of the team until you give them a job role.
                </AppText>
                {news && <Notice message={news} />}
                <YStack gap="$sm">
                  <Button
                    icon={Share}
                    label="Share invitation"
                    onPress={() => void share(invitation(organisation))}
                  />
                  <Columns gap={SPACE.sm}>
                    <Button
                      kind="secondary"
                      label="Copy link"
                      onPress={() =>
                        void copy(joinLink(SERVER_URL, organisation.joinCode), "Link copied.")
                      }
                    />
                    <Button
                      kind="secondary"
                      label="Copy code"
                      onPress={() => void copy(organisation.joinCode, "Code copied.")}
                    />
                  </Columns>
                  <XStack flexWrap="wrap" justifyContent="space-around">
                    <Button
                      compact
                      kind="link"
                      icon={Printer}
                      label="Print a poster"
                      onPress={onPrint}
                    />
                    <Button
                      compact
                      kind="link"
                      label="Replace code"
                      onPress={() => setConfirming(true)}
                    />
                  </XStack>
                </YStack>
              </>
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  )
}
