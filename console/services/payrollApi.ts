import { api } from "@/services/api/api"
import { mutationEndpoint, pagedEndpoint, queryEndpoint } from "@/services/api/endpoints"
import { orgRoutes } from "@core/contract/orgs"
import { payrollRoutes } from "@core/contract/payroll"

/** Payroll figures are never left on a shared computer's disk. */
const UNSAVED = { saved: false }

const SHIFTS = ["shifts", "bookings", "jobRoles", "members"] as const
const HOURS = [...SHIFTS, "timesheets"] as const

export const payrollApi = api.injectEndpoints({
  endpoints: (build) => ({
    createOrg: mutationEndpoint(build, orgRoutes.createOrg, ["me"]),
    orgSettings: queryEndpoint(build, orgRoutes.readSettings, ["org", "shifts"], UNSAVED),
    editOrg: mutationEndpoint(build, orgRoutes.editOrg, ["org", "me", "jobRoles"]),
    rates: queryEndpoint(build, payrollRoutes.listRates, ["jobRoles"], UNSAVED),
    createJobRole: mutationEndpoint(build, payrollRoutes.createJobRole, ["jobRoles"]),
    editJobRole: mutationEndpoint(build, payrollRoutes.editJobRole, ["jobRoles"]),
    setChargeRate: mutationEndpoint(build, payrollRoutes.setChargeRate, ["shifts"]),
    chargeRate: queryEndpoint(build, payrollRoutes.readChargeRate, ["shifts", "jobRoles"], UNSAVED),
    bookedHoursPages: pagedEndpoint(build, payrollRoutes.listBookedHours, HOURS, UNSAVED),
    payRunPages: pagedEndpoint(build, payrollRoutes.listPayRuns, ["payRuns"], UNSAVED),
    nextPayRun: queryEndpoint(
      build,
      payrollRoutes.previewPayRun,
      ["payRuns", "timesheets", "bookings"],
      UNSAVED,
    ),
    closePayRun: mutationEndpoint(build, payrollRoutes.closePayRun, ["payRuns"]),
    reopenPayRun: mutationEndpoint(build, payrollRoutes.reopenPayRun, ["payRuns"]),
    schedulePages: pagedEndpoint(build, payrollRoutes.listSchedule, SHIFTS, UNSAVED),
    profitPages: pagedEndpoint(build, payrollRoutes.listProfit, HOURS, UNSAVED),
    payrollPages: pagedEndpoint(build, payrollRoutes.listPayroll, HOURS, UNSAVED),
    rangeTotals: queryEndpoint(build, payrollRoutes.readRangeTotals, HOURS, UNSAVED),
  }),
})

export const {
  useCreateOrgMutation,
  useOrgSettingsQuery,
  useEditOrgMutation,
  useRatesQuery,
  useCreateJobRoleMutation,
  useEditJobRoleMutation,
  useSetChargeRateMutation,
  useChargeRateQuery,
  useBookedHoursPagesInfiniteQuery,
  usePayRunPagesInfiniteQuery,
  useNextPayRunQuery,
  useClosePayRunMutation,
  useReopenPayRunMutation,
  useSchedulePagesInfiniteQuery,
  useProfitPagesInfiniteQuery,
  usePayrollPagesInfiniteQuery,
  useRangeTotalsQuery,
} = payrollApi
