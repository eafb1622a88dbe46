import { Component, type ReactNode } from "react"
import CircleAlert from "lucide-react-native/icons/circle-alert"

import { Page } from "./Page"
import { StateMessage } from "./StateMessage"

interface ErrorBoundaryProps {
  /** Clears whatever may have caused the fault, before the next try. */
  onReset?: () => void
  children: ReactNode
}

interface ErrorBoundaryState {
  failed: boolean
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { failed: false }

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { failed: true }
  }

  private readonly retry = (): void => {
    this.props.onReset?.()
    this.setState({ failed: false })
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children
    return (
      <Page title="Shift Timesheet">
        <StateMessage
          icon={CircleAlert}
          ground="dangerGround"
          title="Something went wrong"
          hint="This screen could not be shown. Everything that you have sent is safe."
          action={{ label: "Try again", onPress: this.retry }}
        />
      </Page>
    )
  }
}
