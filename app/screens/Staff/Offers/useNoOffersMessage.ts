import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business"

import type { StateMessageProps } from "@/components/Common/StateMessage"
import { useMembership } from "@/services/hooks/useMembership"

export function useNoOffersMessage(): StateMessageProps {
  const { jobRoles, orgName } = useMembership()
  return {
    icon: BriefcaseBusiness,
    title: "No offers right now",
    hint:
      jobRoles.length === 0
        ? `You have no job role yet. Offers start once a manager at ${orgName} gives you one.`
        : "New offers appear here as soon as they are sent.",
  }
}
