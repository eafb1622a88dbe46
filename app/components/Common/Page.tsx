import { type ReactElement, type ReactNode, useContext, useState } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { View } from "tamagui"

import { SPACE } from "@/tamagui.config"

import { AboveKeyboard, FormScroll, OnKeyboard } from "./keyboard"
import { COLUMN, KEYBOARD_SCROLLABLE } from "./layout"
import { OfflineBanner } from "./OfflineBanner"
import { PageChromeContext } from "./PageChrome"
import { PageHeader } from "./PageHeader"
import { ToastDock } from "./Toasts"
import { usePullToRefresh } from "./usePullToRefresh"

/** Enough for the focused field's error or hint to show above the keyboard. */
const ROOM_UNDER_FIELD = 64

interface PageProps {
  title?: string
  action?: ReactNode
  tabs?: ReactNode
  /** Takes the place of the standard header. */
  header?: ReactNode
  /** The first thing in a page that scrolls, and it scrolls away with the rest. */
  banner?: ReactNode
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
  banner,
  footer,
  scroll = true,
  onRefresh,
  children,
}: PageProps): ReactElement {
  const chrome = useContext(PageChromeContext)
  const insets = useSafeAreaInsets()
  const refreshControl = usePullToRefresh(onRefresh)
  const [measured, setMeasured] = useState(0)
  const footerHeight = footer ? measured : 0
  const homeBar = chrome.aboveTabBar ? 0 : insets.bottom
  return (
    <View flex={1} backgroundColor="$page">
      <AboveKeyboard enabled={!scroll} spare={homeBar}>
        {header ?? <PageHeader title={title ?? chrome.title} action={action} tabs={tabs} />}
        <View
          role="main"
          flex={1}
          paddingLeft={insets.left}
          paddingRight={insets.right}
          paddingBottom={homeBar}
        >
          <OfflineBanner />
          {scroll ? (
            <FormScroll
              bottomOffset={footerHeight + ROOM_UNDER_FIELD}
              {...KEYBOARD_SCROLLABLE}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              contentContainerStyle={[COLUMN, { flexGrow: 1, gap: SPACE.lg }]}
            >
              {banner}
              {children}
            </FormScroll>
          ) : (
            <View flex={1}>{children}</View>
          )}
          <ToastDock />
          {footer ? (
            <OnKeyboard
              enabled={scroll}
              offset={{ opened: scroll ? homeBar : 0 }}
              onLayout={({ nativeEvent }) => setMeasured(nativeEvent.layout.height)}
            >
              <View borderTopWidth={1} borderColor="$divider" backgroundColor="$page">
                <View {...COLUMN} paddingVertical="$md" gap="$sm">
                  {footer}
                </View>
              </View>
            </OnKeyboard>
          ) : null}
        </View>
      </AboveKeyboard>
    </View>
  )
}
