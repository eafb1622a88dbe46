import type { ReactElement } from "react"
import Check from "lucide-react-native/icons/check"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Card } from "@/components/Common/Card"
import { Heading } from "@/components/Common/Heading"
import { Icon } from "@/components/Common/Icon"
import type { ManagerHome } from "@core/contract/home"

type Progress = NonNullable<ManagerHome["firstSteps"]>
export type FirstStep = keyof Progress | "filled"

const STEPS: { step: FirstStep; title: string; hint: string; button: string }[] = [
  {
    step: "jobRoleAdded",
    title: "Add a job role",
    hint: "Job roles and their pay rates are set in the web app.",
    button: "Open the web app",
  },
  {
    step: "staffJoined",
    title: "Invite your staff",
    hint: "Share the join link or QR code, or invite them by email from Team.",
    button: "Show the join code",
  },
  {
    step: "jobRoleGiven",
    title: "Give them a job role",
    hint: "People are offered shifts only in the roles that they hold.",
    button: "Choose people",
  },
  {
    step: "offerSent",
    title: "Send your first offer",
    hint: "Send a shift to everyone in a role, or to a shortlist.",
    button: "Create a shift",
  },
  {
    step: "filled",
    title: "See it fill",
    hint: "Replies arrive here and on the shift's tracker.",
    button: "See your shifts",
  },
]

interface FirstStepsCardProps {
  progress: Progress
  onStep: (step: FirstStep) => void
}

export function FirstStepsCard({ progress, onStep }: FirstStepsCardProps): ReactElement {
  const isDone = (step: FirstStep): boolean => step !== "filled" && progress[step]
  const next = STEPS.find(({ step }) => !isDone(step))
  return (
    <Card>
      <Heading>Fill your first shift</Heading>
      <AppText tone="quiet">
        {STEPS.filter(({ step }) => isDone(step)).length} of {STEPS.length} steps done
      </AppText>
      {STEPS.map(({ step, title, hint, button }, index) => {
        const done = isDone(step)
        const current = step === next?.step
        const idle = current ? "$primary" : "$chip"
        return (
          <XStack key={step} gap="$md" paddingTop="$xs">
            <YStack
              accessible
              role="img"
              aria-label={done ? "Done" : `Step ${index + 1}`}
              width={24}
              height={24}
              alignItems="center"
              justifyContent="center"
              borderRadius="$full"
              backgroundColor={done ? "$greenGround" : idle}
            >
              {done ? (
                <Icon of={Check} size={16} colour="greenInk" />
              ) : (
                <AppText
                  bold
                  fontSize={12}
                  lineHeight={16}
                  maxFontSizeMultiplier={1}
                  tone={current ? "inverse" : "ink"}
                >
                  {index + 1}
                </AppText>
              )}
            </YStack>
            <YStack flex={1} gap="$sm" paddingTop={2}>
              <AppText bold={current} tone={done ? "quiet" : "ink"}>
                {title}
              </AppText>
              {current && <AppText tone="quiet">{hint}</AppText>}
              {current && <Button compact label={button} onPress={() => onStep(step)} />}
            </YStack>
          </XStack>
        )
      })}
    </Card>
  )
}
