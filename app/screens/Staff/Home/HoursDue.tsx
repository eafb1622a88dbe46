import type { ReactElement } from "react"
import { useNavigation } from "@react-navigation/native"
import Clock from "lucide-react-native/icons/clock"
import Undo2 from "lucide-react-native/icons/undo-2"

import { AttentionRow } from "@/components/Home/AttentionRow"
import { useOrgClock } from "@/services/hooks/useOrgClock"
import { dayInWords } from "@/utils/dates"
import type { StaffHome } from "@core/contract/home"

interface HoursDueProps {
  home: StaffHome
}

/** The most pressing hours to send. It is one row, because more would push the offers out of view. */
export function HoursDue({ home: { hoursDue, hoursToSend } }: HoursDueProps): ReactElement | null {
  const navigation = useNavigation()
  const { today } = useOrgClock()
  const first = hoursDue.find(({ returned }) => returned) ?? hoursDue[0]
  if (!first) return null
  const { bookingId, returned, title, date } = first
  return (
    <AttentionRow
      icon={returned ? Undo2 : Clock}
      urgent={returned}
      title={returned ? "Correct your returned hours" : "Submit your hours"}
      detail={`${dayInWords(date, today)} · ${title}`}
      note={hoursToSend > 1 ? `1 of ${hoursToSend}` : undefined}
      onPress={() => navigation.navigate("TimesheetForm", { bookingId })}
    />
  )
}
