import type { ReactElement } from "react"
import Lock from "lucide-react-native/icons/lock"

import { StateMessage } from "@/components/Common/StateMessage"
import type { Membership } from "@core/contract/members"

import { useAddress } from "../navigation/address"

interface ManagersOnlyPageProps {
  /** The organisations that they do manage. */
  managed: Membership[]
}

export function ManagersOnlyPage({ managed: [own] }: ManagersOnlyPageProps): ReactElement {
  const { go } = useAddress()
  if (own) {
    return (
      <StateMessage
        icon={Lock}
        title="You do not manage this organisation"
        hint="Its rates, schedule and payroll are open only to its managers."
        action={{
          label: `Open ${own.orgName}`,
          onPress: () => go({ page: "", params: { org: own.orgId } }),
        }}
      />
    )
  }
  return (
    <StateMessage
      icon={Lock}
      title="This web app is for managers"
      hint="It holds rates and payroll. Your offers, rota, timesheets and messages are in the app."
      action={{ label: "Go to the app", onPress: () => window.location.assign("/") }}
    />
  )
}
