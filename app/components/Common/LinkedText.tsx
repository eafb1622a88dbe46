import { type PropsWithChildren, type ReactElement, useMemo } from "react"
import { Platform } from "react-native"
import type { GetProps } from "tamagui"

import { useGateways } from "@/services/hooks/useGateways"
import { findLinks } from "@/utils/findLinks"

import { AppText } from "./AppText"
import { showToast } from "./Toasts"

/** Arabic or Hebrew runs from the right. A phone sees to that by itself. */
const OWN_DIRECTION = Platform.OS === "web" ? ({ dir: "auto" } as const) : {}

type TextProps = GetProps<typeof AppText>

interface LinkProps extends Pick<TextProps, "size" | "bold"> {
  url: string
}

function Link({ url, ...text }: PropsWithChildren<LinkProps>): ReactElement {
  const { links } = useGateways()
  async function open(): Promise<void> {
    if (!(await links.open(url))) showToast("No app on this device can open that", "info")
  }
  // A browser gets a real anchor, so that it can be copied or opened from the keyboard.
  const newTab = url.startsWith("tel:") ? {} : { target: "_blank", rel: "noopener noreferrer" }
  const action =
    Platform.OS === "web"
      ? { render: "a", href: url, dir: "ltr", ...newTab }
      : { onPress: () => void open() }
  return (
    <AppText
      role="link"
      tone="brand"
      textDecorationLine="underline"
      {...text}
      {...(action as object)}
    />
  )
}

interface LinkedTextProps extends Omit<TextProps, "children"> {
  children: string
}

/** Text that a person wrote, in which web addresses and phone numbers can be tapped. */
export function LinkedText({ children: text, ...props }: LinkedTextProps): ReactElement {
  const found = useMemo(() => findLinks(text), [text])
  const parts = found.flatMap(({ start, end, url }, index) => [
    text.slice(found[index - 1]?.end, start),
    <Link key={start} url={url} size={props.size} bold={props.bold}>
      {text.slice(start, end)}
    </Link>,
  ])
  return (
    <AppText userSelect="text" {...OWN_DIRECTION} {...props}>
      {parts.length > 0 ? [...parts, text.slice(found.at(-1)?.end)] : text}
    </AppText>
  )
}
