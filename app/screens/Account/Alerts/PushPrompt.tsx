import { type ReactElement, useState } from "react"

import { Notice } from "@/components/Common/Notice"
import { showToast } from "@/components/Common/Toasts"
import { USER_KEY_PREFIX } from "@/services/gateways/storage"
import { useGateways } from "@/services/hooks/useGateways"
import { useMe } from "@/services/hooks/useMe"
import { PUSH_ENDPOINT_KEY } from "@/services/live/webPush"
import { saveOrForget } from "@/services/offline/saving"
import { useAppSelector } from "@/store/hooks"
import { selectSide } from "@/store/workspaceSlice"

import { INSTALL_HINTS } from "./installHints"
import { useDevicePush } from "./useDevicePush"

const ANSWERED_KEY = `${USER_KEY_PREFIX}pushPromptAnswered`

const BENEFITS = {
  staff: {
    title: "Hear of offers first",
    message: "Get new offers and changes to your shifts, even when the app is closed.",
  },
  manager: {
    title: "Know when someone drops out",
    message: "Get replies, dropped shifts and messages, even when the app is closed.",
  },
}

interface QuestionProps {
  onAnswered: () => void
}

function Question({ onAnswered }: QuestionProps): ReactElement | null {
  const { isKnown, obstacle, endpoint, busy, problem, turn } = useDevicePush()
  const { title, message } =
    BENEFITS[useAppSelector(selectSide) === "manager" ? "manager" : "staff"]
  if (!isKnown || (endpoint && !busy && !problem)) return null
  if (obstacle === "needsInstall") {
    return (
      <Notice
        title={title}
        message={`Install the app to get alerts while it is closed. ${INSTALL_HINTS.ios}`}
        onDismiss={onAnswered}
      />
    )
  }
  if (obstacle) return null

  async function turnOn(): Promise<void> {
    if (!(await turn(true))) return
    showToast("Alerts are on for this device")
    onAnswered()
  }
  return (
    <Notice
      tone={problem ? "error" : "info"}
      title={title}
      message={problem ?? message}
      action={{ label: busy ? "Turning on…" : "Turn on alerts", onPress: () => void turnOn() }}
      onDismiss={onAnswered}
    />
  )
}

/** Asks once, where the benefit is plain. The browser's own question follows only a tap on it. */
export function PushPrompt(): ReactElement | null {
  const { push, storage } = useGateways()
  const { notificationsOn } = useMe().user
  const [answered, setAnswered] = useState(false)
  const isSettled = storage.read(ANSWERED_KEY) ?? storage.read(PUSH_ENDPOINT_KEY)
  if (!push.webPush || !notificationsOn || answered || isSettled) return null
  return (
    <Question
      onAnswered={() => {
        saveOrForget(storage, ANSWERED_KEY, true)
        setAnswered(true)
      }}
    />
  )
}
