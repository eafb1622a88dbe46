import { skipToken } from "@reduxjs/toolkit/query"

import type { RateCheck } from "@/screens/Manager/ShiftForm/saveQuestions"
import { useMembership } from "@/services/hooks/useMembership"

import { marginQuestion } from "../../services/marginQuestion"
import { useChargeRateQuery } from "../../services/payrollApi"
import { useRatedRoles } from "../../services/useRatedRoles"

/** Compares a typed pay rate with the charge that the shift will have once saved. */
export function useRateCheck(shiftId: string | undefined): RateCheck {
  const { currency } = useMembership()
  const roles = useRatedRoles().currentData?.items
  const own = useChargeRateQuery(shiftId ? { params: { id: shiftId } } : skipToken).currentData
  return ({ rate, role, shift }) => {
    const charged = shift?.jobRoleId === role.id ? own : roles?.find(({ id }) => id === role.id)
    return marginQuestion(rate, charged?.chargeRate, currency)
  }
}
