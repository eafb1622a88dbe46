import { type ReactElement, useState } from "react"
import Printer from "lucide-react-native/icons/printer"
import UserPlus from "lucide-react-native/icons/user-plus"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Heading } from "@/components/Common/Heading"
import { QrCode } from "@/components/Team/QrCode"
import { SERVER_URL } from "@/config/server"
import { JoinCodeSheet } from "@/screens/Manager/Team/JoinCodeSheet"
import type { Organisation } from "@core/contract/orgs"
import { joinLink } from "@core/rules/joinCode"

import { JoinPoster } from "./JoinPoster"

interface JoinCodeCardProps {
  org: Organisation
}

export function JoinCodeCard({ org }: JoinCodeCardProps): ReactElement {
  const [open, setOpen] = useState(false)
  const print = (): void => window.print()
  return (
    <YStack gap="$md" padding="$xl" borderRadius="$lg" backgroundColor="$payPanel">
      <XStack flexWrap="wrap" justifyContent="space-between" gap="$md">
        <YStack gap="$md">
          <Heading>Join code</Heading>
          <span className="join-code" data-testid="join-code">
            {org.joinCode}
          </span>
        </YStack>
        <QrCode
          text={joinLink(SERVER_URL, org.joinCode)}
          label="QR code of the join link"
          size={132}
        />
      </XStack>
      <AppText>
        Staff scan this, open the link or enter the code. You then give them job roles in Team.
      </AppText>
      <XStack flexWrap="wrap" gap="$sm">
        <Button
          compact
          kind="secondary"
          icon={UserPlus}
          label="Share or replace"
          onPress={() => setOpen(true)}
        />
        <Button compact kind="secondary" icon={Printer} label="Print a poster" onPress={print} />
      </XStack>
      {open && <JoinCodeSheet onPrint={print} onClose={() => setOpen(false)} />}
      <JoinPoster org={org} />
    </YStack>
  )
}
