import { type ReactElement, useState } from "react"
import { useNavigation } from "@react-navigation/native"
import Phone from "lucide-react-native/icons/phone"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Card } from "@/components/Common/Card"
import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { Initials } from "@/components/Common/Initials"
import { showToast } from "@/components/Common/Toasts"
import { useTakeOffShiftMutation } from "@/services/api/shiftsApi"
import { useHandOff } from "@/services/hooks/useHandOff"
import { useOrgClock } from "@/services/hooks/useOrgClock"
import { shiftWhen } from "@/utils/dates"
import type { ManagerHome } from "@core/contract/home"
import { isolate } from "@core/rules/text"

type Absence = ManagerHome["cannotAttend"][number]

interface CannotAttendListProps {
  absences: Absence[]
}

/** People who have said that they can't make a shift. Each stays booked until they are released. */
export function CannotAttendList({ absences }: CannotAttendListProps): ReactElement {
  const navigation = useNavigation()
  const { call } = useHandOff()
  const { today } = useOrgClock()
  const [takeOff, releasing] = useTakeOffShiftMutation()
  const [asked, setAsked] = useState<Absence>()
  // If they can come after all, or another manager has released them, the question no longer stands.
  if (
    asked &&
    !absences.some(({ shiftId, userId }) => shiftId === asked.shiftId && userId === asked.userId)
  ) {
    setAsked(undefined)
  }

  async function release({ shiftId, userId, name, title }: Absence): Promise<void> {
    if ((await takeOff({ params: { id: shiftId }, body: { userId } })).error) return
    setAsked(undefined)
    showToast(`${isolate(name)} released from ${title}`)
  }

  return (
    <>
      {absences.map((absence) => {
        const { shiftId, userId, phone } = absence
        const name = isolate(absence.name)
        return (
          <Card
            key={`${shiftId} ${userId}`}
            ground="dangerGround"
            onPress={() => navigation.navigate("Tracker", { shiftId })}
            footer={
              <XStack flexWrap="wrap" gap="$sm">
                <Button
                  compact
                  kind="accept"
                  label="Release"
                  accessibilityLabel={`Release ${name}`}
                  onPress={() => {
                    releasing.reset()
                    setAsked(absence)
                  }}
                />
                {phone && (
                  <Button
                    compact
                    kind="secondary"
                    icon={Phone}
                    label="Call"
                    accessibilityLabel={`Call ${name}`}
                    onPress={() => call(phone)}
                  />
                )}
              </XStack>
            }
          >
            <XStack gap="$md" marginBottom={-4}>
              <Initials name={absence.name} size={40} />
              <YStack flex={1} gap={2}>
                <AppText bold size="large">
                  {name} can't make it
                </AppText>
                <AppText numberOfLines={2}>
                  {shiftWhen(absence, today)} · {absence.title}
                </AppText>
                <AppText numberOfLines={3}>“{absence.reason}”</AppText>
              </YStack>
            </XStack>
          </Card>
        )
      })}
      {asked && (
        <ConfirmSheet
          open
          title={`Release ${isolate(asked.name)}?`}
          message={`They come off ${asked.title} (${shiftWhen(asked, today)}) and are told. Their place opens again.`}
          confirmLabel="Release"
          cancelLabel="Keep them booked"
          busy={releasing.isLoading}
          error={releasing.error}
          onConfirm={() => void release(asked)}
          onClose={() => setAsked(undefined)}
        >
          <AppText tone="quiet">“{asked.reason}”</AppText>
        </ConfirmSheet>
      )}
    </>
  )
}
