import type { ReactElement } from "react"
import { useNavigation } from "@react-navigation/native"
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import ClipboardCheck from "lucide-react-native/icons/clipboard-check"
import Clock from "lucide-react-native/icons/clock"
import Pencil from "lucide-react-native/icons/pencil"
import UserCheck from "lucide-react-native/icons/user-check"
import UserPlus from "lucide-react-native/icons/user-plus"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Card } from "@/components/Common/Card"
import { IconLine } from "@/components/Common/IconLine"
import { Section } from "@/components/Common/Section"
import { AttentionRow, type AttentionRowProps } from "@/components/Home/AttentionRow"
import { UnofferedNotice } from "@/screens/Manager/SendOffer/UnofferedNotice"
import { useHandOff } from "@/services/hooks/useHandOff"
import { useMe } from "@/services/hooks/useMe"
import { useOpenTab } from "@/services/hooks/useOpenTab"
import { useOrgClock } from "@/services/hooks/useOrgClock"
import { useAppDispatch } from "@/store/hooks"
import { myWorkSwitched } from "@/store/workspaceSlice"
import { shiftWhen } from "@/utils/dates"
import type { ManagerHome } from "@core/contract/home"
import { counted } from "@core/rules/text"

import { type FirstStep, FirstStepsCard } from "./FirstStepsCard"

interface ManagerAgendaProps {
  home: ManagerHome
}

/** What waits on a manager, and a new organisation's first steps. */
export function ManagerAgenda({ home }: ManagerAgendaProps): ReactElement {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const openTab = useOpenTab()
  const { openConsole } = useHandOff()
  const { today } = useOrgClock()
  const unnamed = useMe().user.name === ""
  const { unoffered, teamsToConfirm, sheetsToReview, newcomers, ownOffers, ownHoursDue } = home

  const track = (shiftId: string): void => navigation.navigate("Tracker", { shiftId })
  const openNewcomers = (): void => navigation.navigate("Team", { show: "newcomers" })
  const openShifts = (): void => openTab("Shifts")
  const openMyWork = (): void => void dispatch(myWorkSwitched(true))
  const steps: Record<FirstStep, () => void> = {
    jobRoleAdded: openConsole,
    staffJoined: () => navigation.navigate("Team", { open: "code" }),
    jobRoleGiven: openNewcomers,
    offerSent: () => navigation.navigate("ShiftForm"),
    filled: openShifts,
  }

  const moreUnoffered = home.unofferedCount - unoffered.length
  const moreToConfirm = home.teamsToConfirmCount - teamsToConfirm.length
  const candidates: (AttentionRowProps & { key?: string; when: boolean })[] = [
    {
      when: moreUnoffered > 0,
      icon: CalendarDays,
      title: `${counted(moreUnoffered, "more shift")} that nobody holds an offer for`,
      onPress: openShifts,
    },
    ...teamsToConfirm.map((shift) => ({
      when: true,
      key: shift.shiftId,
      icon: UserCheck,
      title: `Confirm the team for ${shift.title}`,
      detail: `${shiftWhen(shift, today)} · ${shift.available}\u00a0available`,
      onPress: () => track(shift.shiftId),
    })),
    {
      when: moreToConfirm > 0,
      icon: UserCheck,
      title: `${counted(moreToConfirm, "more team")} to confirm`,
      onPress: openShifts,
    },
    {
      when: sheetsToReview > 0,
      icon: ClipboardCheck,
      title: `${counted(sheetsToReview, "timesheet")} to review`,
      onPress: () => openTab("Review"),
    },
    {
      when: newcomers > 0,
      icon: UserPlus,
      title: `${counted(newcomers, "newcomer")} with no job role`,
      onPress: openNewcomers,
    },
    {
      when: ownOffers > 0,
      icon: BriefcaseBusiness,
      title: `${counted(ownOffers, "offer")} for you to answer`,
      detail: "In My work",
      onPress: openMyWork,
    },
    {
      when: ownHoursDue > 0,
      icon: Clock,
      title: `Your own hours are due for ${counted(ownHoursDue, "shift")}`,
      detail: "In My work",
      onPress: openMyWork,
    },
    {
      when: unnamed,
      icon: Pencil,
      title: "Add your name",
      detail: "Staff see it on messages and approvals",
      onPress: () => navigation.navigate("Details"),
    },
  ]
  const rows = candidates.filter(({ when }) => when)

  return (
    <>
      {unoffered.length + rows.length > 0 && (
        <Section title="Needs you">
          {unoffered.map((shift) => (
            <Card
              key={shift.shiftId}
              onPress={() => track(shift.shiftId)}
              footer={
                <UnofferedNotice shift={{ id: shift.shiftId, jobRoleName: shift.jobRoleName }} />
              }
            >
              <AppText bold size="large" numberOfLines={2}>
                {shift.title}
              </AppText>
              <IconLine icon={Clock}>{shiftWhen(shift, today)}</IconLine>
            </Card>
          ))}
          <YStack gap="$sm">
            {rows.map(({ key, ...row }) => (
              <AttentionRow key={key ?? row.title} {...row} />
            ))}
          </YStack>
        </Section>
      )}
      {home.firstSteps && (
        <FirstStepsCard progress={home.firstSteps} onStep={(step) => steps[step]()} />
      )}
    </>
  )
}
