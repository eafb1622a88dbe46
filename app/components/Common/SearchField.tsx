import type { ReactElement } from "react"
import Search from "lucide-react-native/icons/search"
import X from "lucide-react-native/icons/x"
import { YStack } from "tamagui"

import { Icon } from "./Icon"
import { IconButton } from "./IconButton"
import { Input } from "./Input"

interface SearchFieldProps {
  label: string
  value: string
  onChangeText: (text: string) => void
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  return (
    <YStack justifyContent="center">
      <Input
        round
        iconBefore
        iconAfter={value !== ""}
        aria-label={label}
        placeholder="Search"
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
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
