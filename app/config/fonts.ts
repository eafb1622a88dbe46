import { useFonts } from "expo-font"
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular"
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold"
import { Montserrat_700Bold } from "@expo-google-fonts/montserrat/700Bold"

/** Each weight comes by its own path: a package's index would bundle all of its files. */
export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Montserrat_700Bold }

/** A phone measures text once, so nothing is drawn until the fonts have loaded or failed. */
export function useFontsSettled(): boolean {
  const [loaded, error] = useFonts(FONT_FILES)
  return loaded || error !== null
}
