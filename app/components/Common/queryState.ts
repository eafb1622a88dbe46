import { asFailure, isRetryable, isUnreachable } from "@/services/api/failure"

/** The part of an RTK Query result that the views read. */
export interface QueryState<Data> {
  /** Not `data`, which still holds the last arguments' reply while new ones load. */
  currentData?: Data
  error?: unknown
  isFetching: boolean
  refetch: () => unknown
}

/** Saved data outlives an outage, but not the server's word that it is no longer theirs. */
export function showableData<Data>({ currentData, error }: QueryState<Data>): Data | undefined {
  return error && !isRetryable(asFailure(error)) ? undefined : currentData
}

/** A failed refresh behind saved data. The Offline banner already covers a lost connection. */
export function refreshError({ error, isFetching }: QueryState<unknown>): unknown {
  return error && !isFetching && !isUnreachable(asFailure(error)) ? error : undefined
}
