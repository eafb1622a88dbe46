import { type Expectations, MANAGER, march, on, onOrg } from "../callers"

const onPayRun = on((s) => s.payRun.id)()

export const EXPECTATIONS: Expectations = {
  "GET /orgs/:id/rates": [MANAGER, onOrg()],
  "POST /orgs/:id/job-roles": [MANAGER, onOrg({ name: "Chef", defaultPayRate: 1500 })],
  "PATCH /job-roles/:id": [MANAGER, on((s) => s.org.jobRoleId)({ defaultPayRate: 9900 })],
  "PUT /shifts/:id/charge-rate": [MANAGER, on((s) => s.unrated.id)({ chargeRate: 2500 })],
  "GET /orgs/:id/schedule": [MANAGER, march],
  "GET /orgs/:id/booked-hours": [MANAGER, march],
  "GET /orgs/:id/profit": [MANAGER, march],
  "GET /orgs/:id/payroll": [MANAGER, march],
  "GET /orgs/:id/payroll/totals": [MANAGER, march],
  "GET /orgs/:id/hours.csv": [MANAGER, march],
  "GET /shifts/:id/charge-rate": [MANAGER, on((s) => s.unrated.id)()],
  "GET /orgs/:id/people.csv": [MANAGER, march],
  "GET /orgs/:id/pay-runs": [MANAGER, onOrg()],
  "GET /orgs/:id/pay-runs/next": [MANAGER, march],
  "POST /orgs/:id/pay-runs": [MANAGER, onOrg({ from: "2027-03-01", to: "2027-03-03" })],
  "POST /pay-runs/:id/reopen": [MANAGER, onPayRun],
  "GET /pay-runs/:id/hours.csv": [MANAGER, onPayRun],
  "GET /pay-runs/:id/people.csv": [MANAGER, onPayRun],
}
