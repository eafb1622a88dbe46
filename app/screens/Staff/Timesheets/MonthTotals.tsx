import { type ReactElement, useState } from "react"
import Banknote from "lucide-react-native/icons/banknote"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { XStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Card } from "@/components/Common/Card"
import { Heading } from "@/components/Common/Heading"
import { IconButton } from "@/components/Common/IconButton"
import { QueryView } from "@/components/Common/QueryView"
import { StateMessage } from "@/components/Common/StateMessage"
import { Columns } from "@/components/Forms/Columns"
import { FigureBox } from "@/components/Timesheets/FigureBox"
import { useOwnPayQuery } from "@/services/api/timesheetsApi"
import { useMembership } from "@/services/hooks/useMembership"
import { useOrgClock } from "@/services/hooks/useOrgClock"
import { formatMonth } from "@/utils/dates"
import type { MonthPay } from "@core/contract/timesheets"
import { formatMoney } from "@core/rules/money"
import { counted } from "@core/rules/text"
import { formatMinutes } from "@core/rules/time"

export function MonthTotals(): ReactElement {
  const { orgId, currency } = useMembership()
  const thisYear = Number(useOrgClock().today.slice(0, 4))
  const [year, setYear] = useState(thisYear)
  const query = useOwnPayQuery({ params: { id: orgId }, query: { year } })

  function figuresOf({ timesheets, paidMinutes, pay }: MonthPay["approved"]): {
    figure: string
    detail: string
  } {
    const detail =
      timesheets === 0
        ? "No hours"
        : `${formatMinutes(paidMinutes)} in ${counted(timesheets, "shift")}`
    return { figure: formatMoney(pay, currency), detail }
  }

  return (
    <>
      <XStack alignItems="center" justifyContent="space-between">
        <IconButton icon={ChevronLeft} label="Year before" onPress={() => setYear(year - 1)} />
        <Heading>{year}</Heading>
        <IconButton
          icon={ChevronRight}
          label="Year after"
          disabled={year >= thisYear}
          onPress={() => setYear(year + 1)}
        />
      </XStack>
      <QueryView query={query}>
        {({ months }) =>
          months.length === 0 ? (
            <StateMessage
              icon={Banknote}
              title={`No hours in ${year}`}
              hint="Hours that you submit are added up here, month by month."
            />
          ) : (
            <>
              {months.map(({ month, approved, waiting }) => (
                <Card key={month}>
                  <Heading>{formatMonth(month)}</Heading>
                  <Columns>
                    <FigureBox label="Approved" ground="payPanel" {...figuresOf(approved)} />
                    <FigureBox label="Still waiting" ground="sunken" {...figuresOf(waiting)} />
                  </Columns>
                </Card>
              ))}
              <AppText tone="quiet">
                These are before tax. Hours that you have yet to submit, or that were returned to
                you, are not counted.
              </AppText>
            </>
          )
        }
      </QueryView>
    </>
  )
}
