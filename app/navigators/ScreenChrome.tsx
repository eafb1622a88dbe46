import { type ReactElement, type ReactNode, useMemo } from "react"
import { useNavigation, useNavigationState, useRoute } from "@react-navigation/native"

import { PageChromeContext } from "@/components/Common/PageChrome"

interface ScreenChromeProps {
  title: string
  aboveTabBar?: boolean
  children: ReactNode
}

/** Gives a screen's page its title, and a back button that does what the system's back does. */
export function ScreenChrome({ title, aboveTabBar, children }: ScreenChromeProps): ReactElement {
  const navigation = useNavigation()
  const { key } = useRoute()
  const canGoBack = useNavigationState((state) =>
    state.type === "tab" ? (state.history?.length ?? 0) > 1 : state.routes[0]?.key !== key,
  )
  const chrome = useMemo(
    () => ({ title, aboveTabBar, onBack: canGoBack ? () => navigation.goBack() : undefined }),
    [title, aboveTabBar, canGoBack, navigation],
  )
  return <PageChromeContext value={chrome}>{children}</PageChromeContext>
}
