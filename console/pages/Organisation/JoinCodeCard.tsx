import { type ReactElement, useState } from "react"
import UserPlus from "lucide-react-native/icons/user-plus"
import { YStack } from "tamagui"

import { Button } from "@/components/Common/Button"
import { Copy } from "@/components/Common/Copy"
import { Heading } from "@/components/Common/Heading"
import { JoinCodeSheet } from "@/screens/Manager/JoinCodeSheet"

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
      <Copy>Staff sign in to the app and enter this code. You then give them job roles there.</Copy>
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
