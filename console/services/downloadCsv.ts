import { REQUEST_TIMEOUT_MS } from "@/config/server"
import { sendRequest } from "@/services/api/client"
import { type Failure, failureOf } from "@/services/api/failure"
import type { AppThunk } from "@/store/types"
import type { CsvDialect, DateRange } from "@core/contract/payroll"

const CSV = "text/csv"

export interface CsvRequest {
  path: string
  query: Partial<DateRange> & { dialect: CsvDialect }
  filename: string
}

/** Long enough for the browser to have started saving. */
const KEEP_BLOB_MS = 60_000

/** The file, a refusal, or nothing for whatever else answered, such as a Wi-Fi sign-in page. */
function readBody(bytes: ArrayBuffer, headers: Record<string, unknown>, status?: number): unknown {
  const type = String(headers["content-type"])
  if (status === 200) return type.startsWith(CSV) ? new Blob([bytes], { type }) : undefined
  return type.includes("json") ? JSON.parse(new TextDecoder().decode(bytes)) : undefined
}

function save(file: Blob, name: string): void {
  const href = URL.createObjectURL(file)
  Object.assign(document.createElement("a"), { href, download: name }).click()
  setTimeout(() => URL.revokeObjectURL(href), KEEP_BLOB_MS)
}

/** Saves the file only once all of it has arrived. Resolves to why not, if it was not saved. */
export function downloadCsv({
  path,
  query,
  filename,
}: CsvRequest): AppThunk<Promise<Failure | undefined>> {
  return async (dispatch) => {
    // A long file may take any time, so the limit is on silence.
    const silence = new AbortController()
    let timer: ReturnType<typeof setTimeout> | undefined
    const heard = (): void => {
      clearTimeout(timer)
      timer = setTimeout(() => silence.abort(), REQUEST_TIMEOUT_MS)
    }
    heard()
    const { data, error } = await dispatch(
      sendRequest<Blob>({
        method: "GET",
        url: path,
        params: query,
        responseType: "arraybuffer",
        transformResponse: readBody,
        timeout: 0,
        signal: silence.signal,
        onDownloadProgress: heard,
      }),
    )
    clearTimeout(timer)
    if (error) return silence.signal.aborted ? failureOf("timeout") : error
    save(data, filename)
    return undefined
  }
}
