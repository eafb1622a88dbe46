import { type ReactElement, useState } from "react"
import { XStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { QueryView } from "@/components/Common/QueryView"
import { useMembership } from "@/services/hooks/useMembership"
import { formatRate } from "@core/rules/money"

import { useChargeRateQuery } from "../../services/payrollApi"
import { ChargeRateForm } from "./ChargeRateForm"

interface ChargeRateRowProps {
  shift: { id: string; title: string; date: string }
}

/** A shift's charge rate, with the way to change it. */
export function ChargeRateRow({ shift }: ChargeRateRowProps): ReactElement {
  const { currency } = useMembership()
  const query = useChargeRateQuery({ params: { id: shift.id } })
  const [editing, setEditing] = useState(false)
  return (
    <QueryView query={query}>
      {({ chargeRate }) => (
        <XStack alignItems="center" justifyContent="space-between" flexWrap="wrap">
          <AppText>
            Charge rate: {chargeRate === null ? "none" : formatRate(chargeRate, currency)}
          </AppText>
          <Button
            compact
            kind="link"
            label={chargeRate === null ? "Set charge rate" : "Change charge rate"}
            onPress={() => setEditing(true)}
          />
          {editing && (
            <ChargeRateForm shift={{ ...shift, chargeRate }} onClose={() => setEditing(false)} />
          )}
        </XStack>
      )}
    </QueryView>
  )
}
