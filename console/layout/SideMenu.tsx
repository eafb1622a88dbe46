import { type ReactElement, useState } from "react"
import LogOut from "lucide-react-native/icons/log-out"
import Menu from "lucide-react-native/icons/menu"
import Plus from "lucide-react-native/icons/plus"
import Smartphone from "lucide-react-native/icons/smartphone"
import { Link, useLocation, useNavigate } from "react-router"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Icon, type IconShape } from "@/components/Common/Icon"
import { Logo } from "@/components/Common/Logo"
import { useSignOut } from "@/screens/Account/SignOut/useSignOut"
import { useMe } from "@/services/hooks/useMe"
import type { Membership } from "@core/contract/members"

import {
  type Address,
  FOLLOWS_OWN_PAGE,
  NEW_ORGANISATION,
  pathOf,
  useAddress,
} from "../navigation/address"
import { PAGES } from "../navigation/pages"
import { mayLeave } from "../navigation/unsaved"

interface SideMenuProps {
  managed: Membership[]
  orgId?: string
  /** Called when one of its links has opened a page. */
  onOpened: () => void
}

export function SideMenu({ managed, orgId, onOpened }: SideMenuProps): ReactElement {
  const { user } = useMe()
  const here = useAddress()
  const { state } = useLocation()
  const navigate = useNavigate()
  // Nothing is left in the address for whoever signs in next.
  const { requestSignOut, signOutSheet } = useSignOut(() => void navigate("/", { replace: true }))
  const [expanded, setExpanded] = useState(false)
  const org = managed.find((membership) => membership.orgId === orgId) ?? managed[0]

  function link(title: string, icon: IconShape, to: Address): ReactElement {
    const current = here.page === to.page && (to.page === NEW_ORGANISATION || orgId !== undefined)
    const isShowing = pathOf(to) === pathOf(here)
    return (
      <li key={to.page}>
        <Link
          className="menu-item"
          to={pathOf(to)}
          replace={isShowing}
          state={isShowing ? state : FOLLOWS_OWN_PAGE}
          aria-current={current ? "page" : undefined}
          onClick={() => {
            setExpanded(false)
            onOpened()
          }}
        >
          <Icon of={icon} colour={current ? "onBarActive" : "onBar"} />
          {title}
        </Link>
      </li>
    )
  }

  function switchTo(id: string): void {
    // A job role, a shift or a person belongs to one organisation, so those filters stay behind.
    const dropped = { role: undefined, shiftId: undefined, userId: undefined }
    here.go({ page: orgId ? here.page : "", params: { ...here.params, ...dropped, org: id } })
  }

  return (
    <nav className="menu" aria-label="Menu">
      <XStack alignItems="center" gap="$xs">
        <Logo size={44} />
        <YStack flex={1}>
          <span className="brand">Shift Timesheet</span>
          {managed.length === 1 && <AppText tone="inverse">{org?.orgName}</AppText>}
        </YStack>
      </XStack>
      <button
        type="button"
        className="menu-item menu-toggle"
        aria-expanded={expanded}
        onClick={() => setExpanded(!expanded)}
      >
        <Icon of={Menu} colour="onBar" />
        Menu
      </button>
      {managed.length > 1 && (
        <select
          className="control"
          aria-label="Switch organisation"
          value={org?.orgId}
          onChange={(event) => switchTo(event.target.value)}
        >
          {managed.map((membership) => (
            <option key={membership.orgId} value={membership.orgId}>
              {membership.orgName}
            </option>
          ))}
        </select>
      )}
      {org && (
        <ul className="pages">
          {PAGES.map(({ path, title, icon, keeps = [] }) => {
            const kept = Object.fromEntries(keeps.map((name) => [name, here.params[name]]))
            return link(title, icon, { page: path, params: { org: org.orgId, ...kept } })
          })}
        </ul>
      )}
      <ul>
        {link("New organisation", Plus, { page: NEW_ORGANISATION, params: {} })}
        <li>
          <a className="menu-item" href="/">
            <Icon of={Smartphone} colour="onBar" />
            Open the app
          </a>
        </li>
        <li>
          <button
            type="button"
            className="menu-item"
            onClick={() => mayLeave() && requestSignOut()}
          >
            <Icon of={LogOut} colour="onBar" />
            <YStack flex={1} minWidth={0} paddingVertical="$xs">
              <AppText bold tone="inverse">
                Sign out
              </AppText>
              <AppText size="small" tone="inverse" numberOfLines={1}>
                {user.email}
              </AppText>
            </YStack>
          </button>
        </li>
      </ul>
      {signOutSheet}
    </nav>
  )
}
