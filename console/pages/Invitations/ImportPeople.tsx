import { type ReactElement, useMemo, useRef, useState } from "react"
import FileUp from "lucide-react-native/icons/file-up"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Field } from "@/components/Common/Field"
import { Loading } from "@/components/Common/Loading"
import { Notice } from "@/components/Common/Notice"
import { Section } from "@/components/Common/Section"
import { useInvitePeopleMutation } from "@/services/api/invitationsApi"
import { useMembership } from "@/services/hooks/useMembership"
import { useSettledText } from "@/services/hooks/useSettledText"
import type { ListRow } from "@core/contract/invitations"
import { MAX_LIST_BYTES } from "@core/rules/invitations"
import { counted } from "@core/rules/text"

import { useUnsaved } from "../../navigation/unsaved"
import { ListPreviewTable } from "./ListPreviewTable"
import { useListPreview } from "./useListPreview"

const people = (count: number): string => counted(count, "person", "people")

function summaryOf(rows: ListRow[]): string {
  const count = (status: ListRow["status"]): number =>
    rows.filter((row) => row.status === status).length
  return [
    `${people(count("ready"))} ready`,
    count("problem") > 0 && `${counted(count("problem"), "row")} to mend, which will be left out`,
    count("known") > 0 && `${count("known")} already in the team, invited or listed`,
  ]
    .filter(Boolean)
    .join(" · ")
}

/** Invites many people from pasted rows or a file, after a preview of how each row was read. */
export function ImportPeople(): ReactElement {
  const { orgId } = useMembership()
  const picker = useRef<HTMLInputElement>(null)
  const [typed, setTyped] = useState("")
  const [file, setFile] = useState<File>()
  const [invited, setInvited] = useState<number>()
  const [invite, inviting] = useInvitePeopleMutation()

  const settled = useSettledText(typed)
  const pasted = useMemo(() => (settled.trim() ? new Blob([settled]) : undefined), [settled])
  const { preview, failure, isReading, readAgain } = useListPreview(
    orgId,
    file ?? (typed ? pasted : undefined),
  )
  const ready = preview?.rows.filter(({ status }) => status === "ready") ?? []
  useUnsaved(!file && ready.length > 0)

  function change(text: string, chosen?: File): void {
    setTyped(text)
    setFile(chosen)
    setInvited(undefined)
    inviting.reset()
  }

  async function chooseFile(input: HTMLInputElement): Promise<void> {
    const [chosen] = input.files ?? []
    if (!chosen) return
    // A copy is kept, because a browser will not read a file again once it has changed on disk.
    const copy =
      chosen.size > MAX_LIST_BYTES ? chosen : new File([await chosen.arrayBuffer()], chosen.name)
    input.value = ""
    change(typed, copy)
  }

  async function send(): Promise<void> {
    const { data } = await invite({ params: { id: orgId }, body: { people: ready } })
    if (!data) return
    // Rows that need mending stay on the page, so that nobody is forgotten.
    if (preview?.rows.some(({ status }) => status === "problem")) readAgain()
    else change("")
    setInvited(data.items.length)
  }

  return (
    <Section title="Invite from a list">
      <AppText tone="quiet">
        One person to a row, with their email and any of name, phone, job roles and payroll ID.
        Nothing is sent until you have seen how it was read.
      </AppText>
      {!file && (
        <Field
          multiline
          label="Paste rows"
          placeholder="Copy them from a spreadsheet, with or without the header"
          spellCheck={false}
          value={typed}
          onChangeText={(text) => change(text)}
        />
      )}
      <XStack flexWrap="wrap" alignItems="center" gap="$md">
        <Button
          compact
          kind="secondary"
          icon={FileUp}
          label={file ? "Choose another file" : "Choose a CSV or .xlsx file"}
          onPress={() => picker.current?.click()}
        />
        {file && (
          <>
            <AppText bold>{file.name}</AppText>
            <Button compact kind="link" label="Remove" onPress={() => change(typed)} />
          </>
        )}
        <input
          ref={picker}
          hidden
          type="file"
          aria-label="List of people"
          accept=".csv,.tsv,.txt,.xlsx"
          onChange={({ target }) => void chooseFile(target)}
        />
      </XStack>
      {invited !== undefined && (
        <Notice
          title={`${people(invited)} invited`}
          message="Their emails go out in turn. Each person is listed under Not joined yet until they join."
          onDismiss={() => setInvited(undefined)}
        />
      )}
      {isReading && <Loading />}
      <FailureNotice error={failure} about="The list could not be read" onRetry={readAgain} />
      {preview && (
        <YStack gap="$md">
          {preview.notes.length > 0 && <Notice tone="warning" message={preview.notes.join("\n")} />}
          <XStack flexWrap="wrap" alignItems="center" gap="$md">
            <Button
              compact
              label={`Invite ${people(ready.length)}`}
              disabled={ready.length === 0 || settled !== typed}
              busy={inviting.isLoading}
              onPress={() => void send()}
            />
            <AppText role="status">{summaryOf(preview.rows)}</AppText>
          </XStack>
          <FailureNotice error={inviting.error} onRetry={() => void send()} />
          <ListPreviewTable rows={preview.rows} />
        </YStack>
      )}
    </Section>
  )
}
