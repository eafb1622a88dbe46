import type { ReactElement } from "react"
import { ScrollView } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Tappable } from "@/components/Common/Tappable"
import { searchKey } from "@core/rules/text"

const MAX_SHOWN = 6

interface SuggestionsProps {
  /** Latest first. */
  recent: string[] | undefined
  typed: string
  onPick: (text: string) => void
}

/** Recent values that match what is typed. The row keeps its height, so the fields below hold still. */
export function Suggestions({ recent, typed, onPick }: SuggestionsProps): ReactElement | null {
  if (!recent?.length) return null
  const key = searchKey(typed)
  const matches = recent.filter((text) => text !== typed && searchKey(text).includes(key))
  return (
    <ScrollView
      horizontal
      flexGrow={0}
      minHeight="$touch"
      marginBottom={-12}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      {matches.slice(0, MAX_SHOWN).map((text) => (
        <Tappable
          key={text}
          label={`Use ${text}`}
          justifyContent="center"
          paddingRight="$sm"
          onPress={() => onPick(text)}
        >
          <AppText
            numberOfLines={1}
            maxWidth={260}
            paddingHorizontal="$md"
            paddingVertical={6}
            borderRadius="$xl"
            backgroundColor="$chip"
          >
            {text}
          </AppText>
        </Tappable>
      ))}
    </ScrollView>
  )
}
