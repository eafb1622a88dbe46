import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

import type { Me } from "@core/contract/account"
import type { Membership } from "@core/contract/members"
import { hasOwnWork, type EffectiveRole, effectiveRoleOf } from "@core/rules/permissions"

import { signedOut } from "./sessionSlice"

/** A screen to open once the right organisation's tabs are showing. */
export interface Destination {
  screen: string
  params?: object
}

/** Who the user is, and which of their organisations and sides they are looking at. */
export interface Workspace {
  me: Me | null
  orgId: string | null
  /** A manager has switched to the staff tabs. */
  myWork: boolean
  /** Organisations where their role changed, until they dismiss the news. */
  roleChanges: Record<string, { from: EffectiveRole; to: EffectiveRole }>
}

interface WorkspaceState extends Workspace {
  destination: Destination | null
}

interface Move {
  orgId: string
  myWork: boolean
  destination?: Destination
}

const initialState: WorkspaceState = {
  me: null,
  orgId: null,
  myWork: false,
  roleChanges: {},
  destination: null,
}

export function membershipIn(me: Me | null, orgId: string | null): Membership | undefined {
  return me?.memberships.find((membership) => membership.orgId === orgId)
}

/** The organisations where the user's role has changed, or their membership has gone. */
export function orgsWithChangedRole(before: Me | null, after: Me | null): string[] {
  return (before?.memberships ?? []).flatMap((was) => {
    const now = membershipIn(after, was.orgId)
    return now && effectiveRoleOf(now) === effectiveRoleOf(was) ? [] : [was.orgId]
  })
}

function currentMembership({ me, orgId }: Workspace): Membership | undefined {
  return (
    membershipIn(me, orgId) ?? me?.memberships.find(({ active }) => active) ?? me?.memberships[0]
  )
}

export const workspaceSlice = createSlice({
  name: "workspace",
  initialState,
  reducers: {
    workspaceRestored: (state, { payload }: PayloadAction<Workspace>) => ({ ...state, ...payload }),
    meReceived: (state, { payload: me }: PayloadAction<Me>) => {
      for (const membership of me.memberships) {
        const before = membershipIn(state.me, membership.orgId)
        const to = effectiveRoleOf(membership)
        const lostOwnWork = before && hasOwnWork(before) && !hasOwnWork(membership)
        if (lostOwnWork && membership.orgId === state.orgId) state.myWork = false
        if (!before || effectiveRoleOf(before) === to) continue
        state.roleChanges[membership.orgId] = { from: effectiveRoleOf(before), to }
        if (membership.orgId === state.orgId) state.myWork = false
      }
      state.me = me
      const current = currentMembership(state)
      if (current?.orgId !== state.orgId) state.myWork = false
      state.orgId = current?.orgId ?? null
    },
    organisationChosen: (state, { payload: orgId }: PayloadAction<string>) => {
      if (state.orgId !== orgId) state.myWork = false
      state.orgId = orgId
    },
    myWorkSwitched: (state, { payload }: PayloadAction<boolean>) => {
      state.myWork = payload
    },
    moved: (state, { payload }: PayloadAction<Move>) => ({ ...state, ...payload }),
    destinationReached: (state) => {
      state.destination = null
    },
    roleChangeDismissed: (state, { payload: orgId }: PayloadAction<string>) => {
      delete state.roleChanges[orgId]
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState)
  },
  selectors: {
    selectMe: (state) => state.me,
    selectMembership: currentMembership,
    /** Whose tabs are showing. */
    selectSide: (state): EffectiveRole | undefined => {
      const membership = currentMembership(state)
      const role = membership && effectiveRoleOf(membership)
      return role === "manager" && state.myWork ? "staff" : role
    },
  },
})

export const {
  workspaceRestored,
  meReceived,
  organisationChosen,
  myWorkSwitched,
  moved,
  destinationReached,
  roleChangeDismissed,
} = workspaceSlice.actions
export const { selectMe, selectMembership, selectSide } = workspaceSlice.selectors
