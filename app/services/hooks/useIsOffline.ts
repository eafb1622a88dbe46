import { selectIsOffline } from "@/store/connectionSlice"
import { useAppSelector } from "@/store/hooks"

/** True while the device has no link, or the server cannot be reached over it. */
export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline)
}
