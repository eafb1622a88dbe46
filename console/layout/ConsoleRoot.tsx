import { type ReactElement, useEffect, useState } from "react"
import { Outlet, useNavigate } from "react-router"

import { OpeningScreen } from "@/screens/Account/Opening/OpeningScreen"
import { SignInFlow } from "@/screens/SignIn/SignInFlow"
import { useMe } from "@/services/hooks/useMe"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { selectUserId } from "@/store/sessionSlice"
import { organisationChosen, selectMe, selectMembership } from "@/store/workspaceSlice"
import { can } from "@core/rules/permissions"

import { NEW_ORGANISATION, useAddress } from "../navigation/address"
import { PAGES } from "../navigation/pages"
import { useLeaveBlocker } from "../navigation/unsaved"
import { ManagersOnlyPage } from "../pages/ManagersOnlyPage"
import { NewOrganisationPage } from "../pages/Organisation/NewOrganisationPage"
import { ConsoleLayout } from "./ConsoleLayout"

interface SignedInProps {
  /** Whether they signed in on this page, whose address may be the last person's. */
  justSignedIn: boolean
}

/** The address names the organisation, so a bookmark never opens on another one's figures. */
function SignedIn({ justSignedIn }: SignedInProps): ReactElement | null {
  const navigate = useNavigate()
  const dispatch = useAppDispatch()
  const { memberships } = useMe()
  const { page: path, params, amend } = useAddress()
  const chosenId = useAppSelector((state) => selectMembership(state)?.orgId)

  const managed = memberships.filter((membership) => can(membership, "payroll.manage"))
  const named = managed.find(({ orgId }) => orgId === (params.org ?? chosenId))
  const orgId = (params.org ? named : (named ?? managed[0]))?.orgId
  const isNew = path === NEW_ORGANISATION || memberships.length === 0
  const page = PAGES.find((entry) => entry.path === path) ?? PAGES[0]
  const settled =
    isNew || !orgId || (chosenId === orgId && params.org === orgId && page.path === path)

  useEffect(() => {
    if (settled) return
    dispatch(organisationChosen(orgId))
    amend({ page: page.path, params: { org: orgId } })
  }, [amend, dispatch, orgId, page, settled])

  const isLeftOver = justSignedIn && params.org !== undefined && !named
  useEffect(() => {
    if (isLeftOver) void navigate("/", { replace: true })
  }, [isLeftOver, navigate])

  if (!settled || isLeftOver) return null
  if (isNew || !orgId) {
    return (
      <ConsoleLayout managed={managed} title={isNew ? "Create an organisation" : "For managers"}>
        {isNew ? <NewOrganisationPage /> : <ManagersOnlyPage managed={managed} />}
      </ConsoleLayout>
    )
  }
  return (
    <ConsoleLayout managed={managed} orgId={orgId} title={page.title}>
      <Outlet key={orgId} />
    </ConsoleLayout>
  )
}

export function ConsoleRoot(): ReactElement {
  const userId = useAppSelector(selectUserId)
  const knowsMe = useAppSelector((state) => selectMe(state) !== null)
  const [sawSignIn, setSawSignIn] = useState(false)
  if (userId === null && !sawSignIn) setSawSignIn(true)
  useLeaveBlocker()
  if (userId === null) {
    return (
      <SignInFlow
        title="Shift Timesheet for managers"
        intro="Sign in to set up your organisation, plan shifts and export hours."
      />
    )
  }
  return knowsMe ? <SignedIn key={userId} justSignedIn={sawSignIn} /> : <OpeningScreen />
}
