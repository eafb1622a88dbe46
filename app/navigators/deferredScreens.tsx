// Only the browser build uses this: scripts/lib/web/deferredScreens.mjs moves most screens into
// later scripts, and puts one of these stand-ins in the place of each.
import { type ComponentType, type ReactElement, useEffect, useState } from "react"
import WifiOff from "lucide-react-native/icons/wifi-off"

import { Loading } from "@/components/Common/Loading"
import { Page } from "@/components/Common/Page"
import { StateMessage } from "@/components/Common/StateMessage"

type Screens = Record<string, ComponentType>

const importers = new Map<string, () => Promise<Screens>>()
const screens: Screens = {}

async function loadGroup(group: string): Promise<void> {
  Object.assign(
    screens,
    await importers
      .get(group)?.()
      .catch(() => undefined),
  )
}

/** Fetches the other screens once the first has been drawn, so that they open at once and offline. */
export function loadScreensAfterPaint(): void {
  for (const group of importers.keys()) {
    requestAnimationFrame(() => setTimeout(() => void loadGroup(group)))
  }
}

function NotLoaded(): ReactElement {
  return (
    <StateMessage
      icon={WifiOff}
      ground="waitingRow"
      title="This did not load"
      hint="Check your connection, then try again."
      // A page remembers a failed import, and after an upgrade the script has another name.
      action={{ label: "Try again", onPress: () => window.location.reload() }}
    />
  )
}

export function deferredScreen(
  name: string,
  group: string,
  importGroup: () => Promise<Screens>,
): ComponentType {
  importers.set(group, importGroup)
  return function DeferredScreen(props): ReactElement {
    const [settled, setSettled] = useState(name in screens)
    useEffect(() => void loadGroup(group).then(() => setSettled(true)), [])
    const Screen = screens[name]
    if (Screen) return <Screen {...props} />
    return <Page>{settled ? <NotLoaded /> : <Loading />}</Page>
  }
}
