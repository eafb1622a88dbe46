import { useAppSelector } from "@/store/hooks"
import { selectMe } from "@/store/workspaceSlice"
import type { Me } from "@core/contract/account"

export function useMe(): Me {
  const me = useAppSelector(selectMe)
  if (!me) throw new Error("useMe is for screens that are shown only once signed in")
  return me
}
