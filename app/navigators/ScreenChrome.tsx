import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from "react"
import { Platform, View, type ViewStyle } from "react-native"
import { useIsFocused, useNavigation, useNavigationState, useRoute } from "@react-navigation/native"

import { ErrorBoundary } from "@/components/Common/ErrorBoundary"
import { PageChromeContext } from "@/components/Common/PageChrome"
import { api } from "@/services/api/api"
import { useAppDispatch } from "@/store/hooks"

import { useResumedFocus } from "./useResumedFocus"

/** A browser only stacks the other tabs underneath, where a keyboard would still reach them. */
const OUT_OF_REACH = Platform.OS === "web" ? ({ visibility: "hidden" } as ViewStyle) : undefined

/** True for tabs that were opened on top of another screen, as an alert from another organisation does. */
export const StackedTabsContext = createContext(false)

interface ScreenChromeProps {
  title: string
  aboveTabBar?: boolean
  children: ReactNode
}

/**
 * Gives a screen's page its title, and a back button that does what the system's back does. A fault
 * stays inside its own screen, so that back and the tabs still work.
 */
export function ScreenChrome({ title, aboveTabBar, children }: ScreenChromeProps): ReactElement {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const { key } = useRoute()
  const focused = useIsFocused()
  const resumed = useResumedFocus(focused)
  const tabsAreStacked = useContext(StackedTabsContext)
  const canGoBack = useNavigationState((state) =>
    state.type === "tab"
      ? (state.history?.length ?? 0) > 1 || tabsAreStacked
      : state.routes[0]?.key !== key,
  )
  const chrome = useMemo(
    () => ({
      title,
      aboveTabBar,
      covered: !focused,
      onBack: canGoBack ? () => navigation.goBack() : undefined,
    }),
    [title, aboveTabBar, focused, canGoBack, navigation],
  )
  return (
    <PageChromeContext value={chrome}>
      <View style={[{ flex: 1 }, !focused && OUT_OF_REACH]} {...resumed}>
        <ErrorBoundary onReset={() => dispatch(api.util.resetApiState())}>{children}</ErrorBoundary>
      </View>
    </PageChromeContext>
  )
}
