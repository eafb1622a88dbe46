import type { ReactElement } from "react"
import { XStack } from "tamagui"

import { barText } from "@/tamagui.config"

import { AppText } from "./AppText"
import { Tappable } from "./Tappable"

interface HeaderTabsProps<Value extends string> {
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

export function HeaderTabs<Value extends string>({
  options,
  value,
  onChange,
}: HeaderTabsProps<Value>): ReactElement {
  return (
    <XStack role="tablist" flexWrap="wrap" paddingHorizontal="$sm">
      {options.map((option) => {
        const selected = option.value === value
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            flexGrow={1}
            alignItems="center"
            justifyContent="center"
            paddingHorizontal="$xs"
            borderBottomWidth={3}
            borderBottomColor={selected ? "$onBarActive" : "transparent"}
          >
            <AppText bold color={selected ? "$onBarActive" : "$onBar"} {...barText(14, 20)}>
              {option.label}
            </AppText>
          </Tappable>
        )
      })}
    </XStack>
  )
}
