import type { ReactElement } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { View } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { CountBadge } from "@/components/Common/CountBadge"
import { Icon, type IconShape } from "@/components/Common/Icon"
import { Tappable } from "@/components/Common/Tappable"
import { CONTENT_WIDTH, SPACE, TOUCH_TARGET } from "@/tamagui.config"

interface TabItem {
  title: string
  icon: IconShape
  selected: boolean
  count: number
  countMeaning?: string
  /** Something in the tab has gone wrong. It is marked, and read out after the count. */
  warning?: string
  onPress: () => void
}

function WarningMark(): ReactElement {
  return (
    <View
      aria-hidden
      position="absolute"
      top={-3}
      left={2}
      width={18}
      height={18}
      alignItems="center"
      justifyContent="center"
      borderRadius="$full"
      backgroundColor="$redGround"
    >
      <AppText bold fontSize={12} lineHeight={14} color="$redInk" maxFontSizeMultiplier={1}>
        !
      </AppText>
    </View>
  )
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
      paddingBottom={insets.bottom}
      paddingLeft={insets.left + SPACE.xs}
      paddingRight={insets.right + SPACE.xs}
      backgroundColor="$bar"
      borderTopLeftRadius="$xxl"
      borderTopRightRadius="$xxl"
    >
      <View
        role="tablist"
        flexDirection="row"
        width="100%"
        maxWidth={CONTENT_WIDTH}
        alignSelf="center"
      >
        {tabs.map(({ title, icon, selected, count, countMeaning, warning, onPress }) => (
          <Tappable
            key={title}
            role="tab"
            label={[title, count > 0 && `${count} ${countMeaning}`, warning]
              .filter(Boolean)
              .join(", ")}
            aria-selected={selected}
            onPress={onPress}
            // Five labels cannot grow in one row, so iOS shows a large one on a long press.
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            flex={1}
            // On the narrowest phones a long label borrows room from its neighbours.
            minWidth={Math.max(TOUCH_TARGET, title.length * 7)}
            alignItems="center"
            gap={2}
            paddingVertical="$sm"
          >
            <View
              paddingHorizontal="$md"
              paddingVertical="$xs"
              borderRadius="$lg"
              backgroundColor={selected ? "$barPressed" : "$bar"}
            >
              <Icon of={icon} size={24} colour={selected ? "onBarActive" : "onBar"} />
              <CountBadge count={count} top={-3} left={29} />
              {warning && <WarningMark />}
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
