import { type ReactElement, useContext } from "react"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import SearchX from "lucide-react-native/icons/search-x"
import WifiOff from "lucide-react-native/icons/wifi-off"

import { asFailure, isUnreachable } from "@/services/api/failure"

import { PageChromeContext } from "./PageChrome"
import { StateMessage } from "./StateMessage"

const UNREACHABLE = { icon: WifiOff, ground: "waitingRow", title: "No connection" } as const
const FAILED = { icon: CircleAlert, ground: "dangerGround", title: "This did not load" } as const

interface FailureStateProps {
  error: unknown
  onRetry: () => void
}

export function FailureState({ error, onRetry }: FailureStateProps): ReactElement {
  const { onBack } = useContext(PageChromeContext)
  const failure = asFailure(error)
  const isNotTheirs = failure.kind === "refused" && [403, 404].includes(failure.status ?? 0)
  if (isNotTheirs && onBack) {
    const action = { label: "Go back", onPress: onBack }
    return (
      <StateMessage icon={SearchX} title="Not available" hint={failure.message} action={action} />
    )
  }
  return (
    <StateMessage
      {...(isUnreachable(failure) ? UNREACHABLE : FAILED)}
      hint={failure.message}
      action={{ label: "Try again", onPress: onRetry }}
    />
  )
}
