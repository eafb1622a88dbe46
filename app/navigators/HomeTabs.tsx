import type { ReactElement } from "react"
import { type BottomTabBarProps, createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { useNavigationState, useRoute } from "@react-navigation/native"
import { YStack } from "tamagui"

import { TabStrip } from "@/components/Home/TabStrip"
import { ShareStatus } from "@/screens/Messages/ShareStatus"
import type { TabName } from "@/screens/ScreenProps"
import { useHomeCounts } from "@/services/hooks/useHomeCounts"
import { useWorkForOffline } from "@/services/offline/useWorkForOffline"
import { selectHoldsLocalFile } from "@/store/draftsSlice"
import { useAppSelector } from "@/store/hooks"
import { selectHasStuckMessage } from "@/store/outboxSlice"
import { useUnloadWarning } from "@/utils/useUnloadWarning"
import type { EffectiveRole } from "@core/rules/permissions"

import { ScreenChrome, StackedTabsContext } from "./ScreenChrome"
import { TAB_SETS, TABS } from "./tabSets"

const Tab = createBottomTabNavigator<Record<TabName, undefined>>()

function LiveTabStrip({ state, navigation }: BottomTabBarProps): ReactElement {
  const counts = useHomeCounts()
  const hasStuckMessage = useAppSelector(selectHasStuckMessage)
  const tabs = state.routes.map((route, index) => {
    const { title, icon, badge } = TABS[route.name as TabName]
    const selected = index === state.index
    return {
      title,
      icon,
      selected,
      count: badge ? counts[badge[0]] : 0,
      countMeaning: badge?.[1],
      warning: route.name === "Messages" && hasStuckMessage ? "a message has not gone" : undefined,
      onPress: (): void => {
        navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true })
        if (!selected) navigation.navigate(route.name)
      },
    }
  })
  return (
    <YStack backgroundColor="$page">
      <ShareStatus />
      <TabStrip tabs={tabs} />
    </YStack>
  )
}

interface HomeTabsProps {
  side: EffectiveRole
}

export function HomeTabs({ side }: HomeTabsProps): ReactElement {
  useWorkForOffline(side)
  // A browser loses an attached file on a reload.
  useUnloadWarning(useAppSelector(selectHoldsLocalFile))
  const { key } = useRoute()
  const stacked = useNavigationState((state) => state.routes[0]?.key !== key)
  return (
    <StackedTabsContext value={stacked}>
      <Tab.Navigator
        // One step per visit, as a browser keeps them, so that every kind of back agrees.
        backBehavior="fullHistory"
        tabBar={(props) => <LiveTabStrip {...props} />}
        screenOptions={({ route }) => ({ headerShown: false, title: TABS[route.name].title })}
        screenLayout={({ route, children }) => (
          <ScreenChrome aboveTabBar title={TABS[route.name].title}>
            {children}
          </ScreenChrome>
        )}
      >
        {TAB_SETS[side].map((name) => (
          <Tab.Screen key={name} name={name} component={TABS[name].component} />
        ))}
      </Tab.Navigator>
    </StackedTabsContext>
  )
}
