import type { ReactElement } from "react"
import { TextInput } from "react-native"
import Search from "lucide-react-native/icons/search"
import X from "lucide-react-native/icons/x"
import { YStack } from "tamagui"

import { COLOURS, RADIUS, TOUCH_TARGET } from "@/tamagui.config"

import { INPUT_STYLE } from "./Field"
import { Icon } from "./Icon"
import { IconButton } from "./IconButton"

interface SearchFieldProps {
  label: string
  value: string
  onChangeText: (text: string) => void
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  return (
    <YStack justifyContent="center">
      <TextInput
        aria-label={label}
        placeholder="Search"
        placeholderTextColor={COLOURS.quiet}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={[
          INPUT_STYLE,
          { borderRadius: RADIUS.xxl, paddingLeft: TOUCH_TARGET },
          value !== "" && { paddingRight: TOUCH_TARGET },
        ]}
      />
      <YStack position="absolute" left={14} pointerEvents="none">
        <Icon of={Search} colour="quiet" />
      </YStack>
      {value !== "" && (
        <YStack position="absolute" right={0}>
          <IconButton
            icon={X}
            label="Clear search"
            colour="quiet"
            onPress={() => onChangeText("")}
          />
        </YStack>
      )}
    </YStack>
  )
}
