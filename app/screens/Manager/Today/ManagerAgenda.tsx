import { type ReactElement, useState } from "react"
import { useNavigation } from "@react-navigation/native"
import ClipboardCheck from "lucide-react-native/icons/clipboard-check"
import Pencil from "lucide-react-native/icons/pencil"
import UserCheck from "lucide-react-native/icons/user-check"
import UserPlus from "lucide-react-native/icons/user-plus"
import { YStack } from "tamagui"

import { Notice } from "@/components/Common/Notice"
import { refreshError } from "@/components/Common/queryState"
import { Section } from "@/components/Common/Section"
import { AttentionRow } from "@/components/Home/AttentionRow"
import { JoinCodeSheet } from "@/screens/Manager/Team/JoinCodeSheet"
import { useManagerHomeQuery } from "@/services/api/homeApi"
import { useHandOff } from "@/services/hooks/useHandOff"
import { useMe } from "@/services/hooks/useMe"
import { useMembership } from "@/services/hooks/useMembership"
import { useOpenTab } from "@/services/hooks/useOpenTab"
import { useOrgClock } from "@/services/hooks/useOrgClock"
import { shiftWhen } from "@/utils/dates"
import { counted } from "@core/rules/text"

import { type FirstStep, FirstStepsCard } from "./FirstStepsCard"

/** What waits on a manager, and a new organisation's first steps. */
export function ManagerAgenda(): ReactElement | null {
  const navigation = useNavigation()
  const openTab = useOpenTab()
  const { openConsole } = useHandOff()
  const { today } = useOrgClock()
  const unnamed = useMe().user.name === ""
  const query = useManagerHomeQuery({ params: { id: useMembership().orgId } })
  const [inviting, setInviting] = useState(false)
  const home = query.currentData
  if (!home) {
    const action = { label: "Load them again", onPress: () => void query.refetch() }
    return refreshError(query) ? (
      <Notice tone="warning" message="The things that need you did not load." action={action} />
    ) : null
  }

  const openNewcomers = (): void => navigation.navigate("Team", { show: "newcomers" })
  const steps: Record<FirstStep, () => void> = {
    jobRoleAdded: openConsole,
    staffJoined: () => setInviting(true),
    jobRoleGiven: openNewcomers,
    offerSent: () => navigation.navigate("ShiftForm"),
    filled: () => openTab("Shifts"),
  }
  const { teamsToConfirm, sheetsToReview, newcomers, firstSteps } = home
  return (
    <>
      {(unnamed || teamsToConfirm.length + sheetsToReview + newcomers > 0) && (
        <Section title="Needs you">
          <YStack gap="$sm">
            {teamsToConfirm.map((shift) => (
              <AttentionRow
                key={shift.shiftId}
                icon={UserCheck}
                title={`Confirm the team for ${shift.title}`}
                detail={`${shiftWhen(shift, today)} · ${shift.available}\u00a0available`}
                onPress={() => navigation.navigate("Tracker", { shiftId: shift.shiftId })}
              />
            ))}
            {sheetsToReview > 0 && (
              <AttentionRow
                icon={ClipboardCheck}
                title={`${counted(sheetsToReview, "timesheet")} to review`}
                onPress={() => openTab("Review")}
              />
            )}
            {newcomers > 0 && (
              <AttentionRow
                icon={UserPlus}
                title={`${counted(newcomers, "newcomer")} with no job role`}
                onPress={openNewcomers}
              />
            )}
            {unnamed && (
              <AttentionRow
                icon={Pencil}
                title="Add your name"
                detail="Staff see it on messages and approvals"
                onPress={() => navigation.navigate("Details")}
              />
            )}
          </YStack>
        </Section>
      )}
      {firstSteps && <FirstStepsCard progress={firstSteps} onStep={(step) => steps[step]()} />}
      {inviting && <JoinCodeSheet onClose={() => setInviting(false)} />}
    </>
  )
}
