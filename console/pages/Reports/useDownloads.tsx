import { type ReactElement, useState } from "react"
import Download from "lucide-react-native/icons/download"

import { Button } from "@/components/Common/Button"
import { Notice } from "@/components/Common/Notice"
import type { Failure } from "@/services/api/failure"
import { useAppDispatch } from "@/store/hooks"
import { type CsvDialect, csvDialect, type DateRange } from "@core/contract/payroll"

import { Dropdown } from "../../components/Dropdown"
import { useAddress } from "../../navigation/address"
import { downloadCsv } from "../../services/downloadCsv"

const DIALECTS: { value: CsvDialect; label: string }[] = [
  { value: "comma", label: "Commas, with decimal points (12.50)" },
  { value: "semicolon", label: "Semicolons, with decimal commas (12,50)" },
]

interface DownloadButton {
  label: string
  accessibilityLabel?: string
  kind: "primary" | "secondary" | "link"
  path: string
  range?: DateRange
  filename: string
}

interface Downloads {
  formatPicker: ReactElement
  buttonFor: (file: DownloadButton) => ReactElement
  failureNotice: ReactElement | undefined
}

/** The parts of a page that saves payroll files. The chosen format lives in the address. */
export function useDownloads(): Downloads {
  const dispatch = useAppDispatch()
  const { params, amend } = useAddress()
  const dialect = csvDialect.catch("comma").parse(params.dialect)
  const [busy, setBusy] = useState<string[]>([])
  const [failure, setFailure] = useState<Failure>()

  async function download({ path, range, filename }: DownloadButton): Promise<void> {
    setBusy((paths) => [...paths, path])
    setFailure(undefined)
    const failed = await dispatch(downloadCsv({ path, query: { ...range, dialect }, filename }))
    if (failed) setFailure(failed)
    setBusy((paths) => paths.filter((other) => other !== path))
  }

  return {
    formatPicker: (
      <Dropdown
        label="File format"
        options={DIALECTS}
        value={dialect}
        onChange={(value) => amend({ params: { dialect: value } })}
      />
    ),
    buttonFor: (file) => (
      <Button
        compact
        icon={Download}
        kind={file.kind}
        label={file.label}
        accessibilityLabel={file.accessibilityLabel}
        busy={busy.includes(file.path)}
        onPress={() => void download(file)}
      />
    ),
    failureNotice: failure && (
      <Notice tone="error" title="Nothing was saved" message={failure.message} />
    ),
  }
}
