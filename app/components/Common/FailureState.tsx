import type { ReactElement } from "react"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import WifiOff from "lucide-react-native/icons/wifi-off"

import { asFailure, isUnreachable } from "@/services/api/failure"

import { StateMessage } from "./StateMessage"

interface FailureStateProps {
  error: unknown
  onRetry: () => void
}

export function FailureState({ error, onRetry }: FailureStateProps): ReactElement {
  const failure = asFailure(error)
  const action = { label: "Try again", onPress: onRetry }
  return isUnreachable(failure) ? (
    <StateMessage
      icon={WifiOff}
      ground="waitingRow"
      title="No connection"
      hint={failure.message}
      action={action}
    />
  ) : (
    <StateMessage
      icon={CircleAlert}
      ground="dangerGround"
      title="This did not load"
      hint={failure.message}
      action={action}
    />
  )
}
