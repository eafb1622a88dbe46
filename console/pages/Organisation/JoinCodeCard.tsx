import { type ReactElement, useState } from "react"
import UserPlus from "lucide-react-native/icons/user-plus"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Heading } from "@/components/Common/Heading"
import { JoinCodeSheet } from "@/screens/Manager/Team/JoinCodeSheet"

interface JoinCodeCardProps {
  joinCode: string
}

export function JoinCodeCard({ joinCode }: JoinCodeCardProps): ReactElement {
  const [open, setOpen] = useState(false)
  return (
    <YStack gap="$md" padding="$xl" borderRadius="$lg" backgroundColor="$payPanel">
      <Heading>Join code</Heading>
      <span className="join-code" data-testid="join-code">
        {joinCode}
      </span>
      <AppText>
        Staff sign in to the app and enter this code. You then give them job roles there.
      </AppText>
      <Button
        compact
        kind="secondary"
        icon={UserPlus}
        label="Share or replace"
        onPress={() => setOpen(true)}
      />
      {open && <JoinCodeSheet onClose={() => setOpen(false)} />}
    </YStack>
  )
}
