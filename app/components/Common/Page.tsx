import { type ReactElement, type ReactNode, useContext } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { COLOURS, SPACE } from "@/tamagui.config"

import { AboveKeyboard } from "./keyboard"
import { COLUMN, KEYBOARD_SCROLLABLE } from "./layout"
import { OfflineBanner } from "./OfflineBanner"
import { PageChromeContext } from "./PageChrome"
import { PageHeader } from "./PageHeader"
import { usePullToRefresh } from "./usePullToRefresh"

interface PageProps {
  title?: string
  action?: ReactNode
  tabs?: ReactNode
  /** Takes the place of the standard header. */
  header?: ReactNode
  /** Stays in view above the keyboard and the home bar. */
  footer?: ReactNode
  /** Off for content that scrolls by itself, such as a list. */
  scroll?: boolean
  onRefresh?: () => unknown
  children: ReactNode
}

export function Page({
  title,
  action,
  tabs,
  header,
  footer,
  scroll = true,
  onRefresh,
  children,
}: PageProps): ReactElement {
  const chrome = useContext(PageChromeContext)
  const insets = useSafeAreaInsets()
  const refreshControl = usePullToRefresh(onRefresh)
  return (
    <View style={{ flex: 1, backgroundColor: COLOURS.page }}>
      <AboveKeyboard>
        {header ?? <PageHeader title={title ?? chrome.title} action={action} tabs={tabs} />}
        <View
          role="main"
          style={{
            flex: 1,
            paddingLeft: insets.left,
            paddingRight: insets.right,
            paddingBottom: chrome.aboveTabBar ? 0 : insets.bottom,
          }}
        >
          <OfflineBanner />
          {scroll ? (
            <ScrollView
              {...KEYBOARD_SCROLLABLE}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={[COLUMN, { flexGrow: 1, gap: SPACE.lg }]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={{ flex: 1 }}>{children}</View>
          )}
          {footer ? (
            <View style={{ borderTopWidth: 1, borderTopColor: COLOURS.divider }}>
              <View style={[COLUMN, { paddingVertical: SPACE.md, gap: SPACE.sm }]}>{footer}</View>
            </View>
          ) : null}
        </View>
      </AboveKeyboard>
    </View>
  )
}
