import { useNavigation } from "@react-navigation/native"

import type { TabName } from "@/screens/ScreenProps"

/** Shows a tab, closing any screens that cover the tabs. */
export function useOpenTab(): (tab: TabName) => void {
  const navigation = useNavigation()
  return (screen) => navigation.navigate("Home", { screen }, { pop: true })
}
