import type { ReactElement } from "react"
import { useNavigation } from "@react-navigation/native"
import Clock from "lucide-react-native/icons/clock"
import Undo2 from "lucide-react-native/icons/undo-2"
import { YStack } from "tamagui"

import { Button } from "@/components/Common/Button"
import { Section } from "@/components/Common/Section"
import { AttentionRow } from "@/components/Home/AttentionRow"
import { useOpenTab } from "@/services/hooks/useOpenTab"
import { useOrgClock } from "@/services/hooks/useOrgClock"
import { dayInWords } from "@/utils/dates"
import type { StaffHome } from "@core/contract/home"

/** Any more would push the offers off the screen. */
const ROWS = 2

interface HoursDueProps {
  home: StaffHome
}

export function HoursDue({ home }: HoursDueProps): ReactElement | null {
  const navigation = useNavigation()
  const openTab = useOpenTab()
  const { today } = useOrgClock()
  if (home.hoursDue.length === 0) return null
  return (
    <Section
      title="To do"
      action={
        home.hoursToSend > ROWS && (
          <Button compact kind="link" label="See all" onPress={() => openTab("MyTimesheets")} />
        )
      }
    >
      <YStack gap="$sm">
        {home.hoursDue.slice(0, ROWS).map(({ bookingId, returned, title, date }) => (
          <AttentionRow
            key={bookingId}
            icon={returned ? Undo2 : Clock}
            urgent={returned}
            title={returned ? "Correct your returned hours" : "Submit your hours"}
            detail={`${dayInWords(date, today)} · ${title}`}
            onPress={() => navigation.navigate("TimesheetForm", { bookingId })}
          />
        ))}
      </YStack>
    </Section>
  )
}
