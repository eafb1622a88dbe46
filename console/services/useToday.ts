import { useMembership } from "@/services/hooks/useMembership"
import { dateIn } from "@core/rules/time"

/** The organisation's date, whatever the zone of this computer. */
export function useToday(): string {
  return dateIn(new Date(), useMembership().timezone)
}
