import type { ReactElement } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { AppText } from "@/components/Common/AppText"
import { CountBadge } from "@/components/Common/CountBadge"
import { Icon, type IconShape } from "@/components/Common/Icon"
import { Tappable } from "@/components/Common/Tappable"
import { COLOURS, CONTENT_WIDTH, RADIUS, SPACE, TOUCH_TARGET } from "@/tamagui.config"

interface TabItem {
  title: string
  icon: IconShape
  selected: boolean
  count: number
  countMeaning?: string
  onPress: () => void
}

interface TabStripProps {
  tabs: TabItem[]
}

export function TabStrip({ tabs }: TabStripProps): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <View
      role="navigation"
      aria-label="Main"
      style={{
        paddingBottom: insets.bottom,
        paddingLeft: insets.left + SPACE.xs,
        paddingRight: insets.right + SPACE.xs,
        backgroundColor: COLOURS.bar,
        borderTopLeftRadius: RADIUS.xxl,
        borderTopRightRadius: RADIUS.xxl,
      }}
    >
      <View
        role="tablist"
        style={{
          flexDirection: "row",
          width: "100%",
          maxWidth: CONTENT_WIDTH,
          alignSelf: "center",
        }}
      >
        {tabs.map(({ title, icon, selected, count, countMeaning, onPress }) => (
          <Tappable
            key={title}
            role="tab"
            label={count > 0 ? `${title}, ${count} ${countMeaning}` : title}
            aria-selected={selected}
            onPress={onPress}
            // Five labels cannot grow in one row, so iOS shows a large one on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            style={{
              flex: 1,
              // On the narrowest phones a long label borrows room from its neighbours.
              minWidth: Math.max(TOUCH_TARGET, title.length * 7),
              alignItems: "center",
              gap: 2,
              paddingVertical: SPACE.sm,
            }}
          >
            <View
              style={{
                paddingHorizontal: SPACE.md,
                paddingVertical: SPACE.xs,
                borderRadius: RADIUS.lg,
                backgroundColor: selected ? COLOURS.barPressed : COLOURS.bar,
              }}
            >
              <Icon of={icon} size={24} colour={selected ? "onBarActive" : "onBar"} />
              <CountBadge count={count} top={-3} left={29} />
            </View>
            <AppText
              bold
              fontSize={11}
              lineHeight={14}
              letterSpacing={-0.2}
              maxFontSizeMultiplier={1}
              color={selected ? "$onBarActive" : "$onBar"}
            >
              {title}
            </AppText>
          </Tappable>
        ))}
      </View>
    </View>
  )
}
