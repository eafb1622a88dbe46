import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business"

import type { StateMessageProps } from "@/components/Common/StateMessage"
import { useMembership } from "@/services/hooks/useMembership"
import { noJobRoleText } from "@/utils/noJobRoleText"

export function useNoOffersMessage(): StateMessageProps {
  const membership = useMembership()
  return {
    icon: BriefcaseBusiness,
    title: "No offers right now",
    hint: noJobRoleText(membership) ?? "New offers appear here as soon as they are sent.",
  }
}
