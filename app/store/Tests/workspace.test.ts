import fc from "fast-check"

import {
  meReceived,
  moved,
  myWorkSwitched,
  organisationChosen,
  selectMembership,
  selectSide,
  workspaceSlice,
} from "@/store/workspaceSlice"
import { effectiveRoleOf } from "@core/rules/permissions"

const orgId = fc.constantFrom("a", "b", "c")
const membership = fc.record({
  orgId,
  role: fc.constantFrom("staff", "manager"),
  active: fc.boolean(),
  jobRoles: fc.subarray(["waiter"]),
})
const action = fc.oneof(
  fc
    .uniqueArray(membership, { selector: (one) => one.orgId })
    .map((memberships) => meReceived({ memberships } as never)),
  orgId.map((id) => organisationChosen(id)),
  fc.boolean().map((on) => myWorkSwitched(on)),
  fc.record({ orgId, myWork: fc.boolean() }).map((move) => moved(move)),
)

test("whatever happens, the tabs are of an organisation they are in, and never above their standing", () => {
  fc.assert(
    fc.property(fc.array(action, { maxLength: 30 }), (actions) => {
      let workspace = workspaceSlice.getInitialState()
      for (const next of actions) {
        workspace = workspaceSlice.reducer(workspace, next)
        const current = selectMembership({ workspace })
        const side = selectSide({ workspace })
        if (!workspace.me?.memberships.length) expect(side).toBeUndefined()
        else {
          expect(workspace.me.memberships).toContain(current)
          const standing = effectiveRoleOf(current!)
          expect(standing === "manager" ? ["manager", "staff"] : [standing]).toContain(side)
        }
      }
    }),
    { seed: 4, numRuns: 200 },
  )
})
