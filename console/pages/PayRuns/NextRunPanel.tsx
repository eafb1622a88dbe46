import { type ReactElement, useState } from "react"
import Lock from "lucide-react-native/icons/lock"
import { XStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { Heading } from "@/components/Common/Heading"
import { Notice } from "@/components/Common/Notice"
import { QueryView } from "@/components/Common/QueryView"
import { showToast } from "@/components/Common/Toasts"
import { useGateways } from "@/services/hooks/useGateways"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useMembership } from "@/services/hooks/useMembership"
import type { DateRange, NextPayRun, PayRunDates, PayRunTotals } from "@core/contract/payroll"
import { formatMoney } from "@core/rules/money"
import { formatDate, isDate } from "@core/rules/time"

import { DateInput } from "../../components/DateInput"
import {
  useClosePayRunMutation,
  useNextPayRunQuery,
  useRangeTotalsQuery,
} from "../../services/payrollApi"
import { Figures } from "../Reports/Figures"
import { Finality } from "../Reports/Finality"
import { OutstandingLinks } from "../Reports/OutstandingLinks"
import { contentsOf, periodName } from "./payRunWords"

function PeriodFinality({ range }: { range: DateRange }): ReactElement {
  const query = useRangeTotalsQuery({ params: { id: useMembership().orgId }, query: range })
  return (
    <QueryView query={query}>{(totals) => <Finality range={range} totals={totals} />}</QueryView>
  )
}

function RunPreview({ next, totals }: { next: NextPayRun; totals: PayRunTotals }): ReactElement {
  const { orgId, currency } = useMembership()
  const { randomId } = useGateways()
  const offline = useIsOffline()
  const [closePayRun, closing] = useClosePayRunMutation()
  // Set while the question is open, so that trying again after a lost reply closes nothing twice.
  const [idempotencyKey, setIdempotencyKey] = useState<string>()
  const { isFirst, from, to, earlier } = next
  const pay = formatMoney(totals.pay, currency)
  const isEmpty = !from && totals.timesheets + totals.corrections === 0

  async function close(): Promise<void> {
    const body = { to, ...(isFirst && from && { from }) }
    const { data } = await closePayRun({ params: { id: orgId }, body, idempotencyKey })
    if (!data) return
    setIdempotencyKey(undefined)
    showToast(`Closed pay run ${data.number}: ${formatMoney(data.pay, currency)}`)
  }

  return (
    <>
      <AppText bold size="large">
        {periodName(next)}
      </AppText>
      <Figures
        figures={{
          Timesheets: totals.timesheets,
          "Of which approved late": totals.late,
          Corrections: totals.corrections,
          Pay: pay,
        }}
      />
      {from && <PeriodFinality range={{ from, to }} />}
      {earlier && (
        <XStack flexWrap="wrap" alignItems="center" columnGap="$xl">
          <AppText>Still unsettled from earlier dates, and paid once approved:</AppText>
          <OutstandingLinks
            outstanding={earlier.outstanding}
            filter={{ from: earlier.from, to: earlier.to }}
          />
        </XStack>
      )}
      {isEmpty && <Notice message="Everything approved up to that date is already in a pay run." />}
      <XStack>
        <Button
          compact
          icon={Lock}
          label="Close pay run"
          disabled={offline || isEmpty}
          onPress={() => setIdempotencyKey(randomId())}
        />
      </XStack>
      <ConfirmSheet
        open={idempotencyKey !== undefined}
        title="Close this pay run?"
        message={`${periodName(next)}: ${contentsOf(totals)}, paying ${pay}. Its file will not change. Hours that are approved or corrected later go in the next run.`}
        confirmLabel="Close and freeze it"
        busy={closing.isLoading}
        disabled={offline}
        error={closing.error}
        onConfirm={() => void close()}
        onClose={() => {
          setIdempotencyKey(undefined)
          closing.reset()
        }}
      >
        {isFirst && from && (
          <Notice
            tone="warning"
            message={`Approved hours from before ${formatDate(from)} will count as paid already.`}
          />
        )}
      </ConfirmSheet>
    </>
  )
}

function problemWith({ from, to }: Partial<PayRunDates>, isFirst: boolean): string | undefined {
  if (isFirst && !isDate(from ?? "")) {
    return "Enter the first date that you have not yet paid for. Hours from before it that are already approved count as paid."
  }
  if (to !== undefined && !isDate(to)) return "Enter the last date in full"
  return from && to && to < from ? "The pay run ends before it starts" : undefined
}

/** Mount it afresh after each closing or reopening, so that it proposes the period that follows. */
export function NextRunPanel({ isFirst }: { isFirst: boolean }): ReactElement {
  const [typed, setTyped] = useState<Partial<PayRunDates>>({})
  const problem = problemWith(typed, isFirst)
  const query = useNextPayRunQuery({
    params: { id: useMembership().orgId },
    query: problem ? {} : typed,
  })
  return (
    <section aria-label="Next pay run" className="summary">
      <Heading>Next pay run</Heading>
      <XStack flexWrap="wrap" gap="$md">
        {isFirst && (
          <DateInput
            label="Start date"
            value={typed.from ?? ""}
            onChange={(from) => setTyped({ ...typed, from })}
          />
        )}
        <DateInput
          label="Up to and including"
          value={typed.to ?? query.data?.to ?? ""}
          onChange={(to) => setTyped({ ...typed, to })}
        />
      </XStack>
      {problem ? (
        <Notice message={problem} />
      ) : (
        <QueryView query={query}>
          {(next) => next.totals && <RunPreview next={next} totals={next.totals} />}
        </QueryView>
      )}
    </section>
  )
}
