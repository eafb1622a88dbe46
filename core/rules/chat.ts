export const MAX_MESSAGE_LENGTH = 4000
export const MAX_CONVERSATION_SIZE = 5000

const MAX_FILE_MB = 20
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024
export const FILE_TOO_LARGE = `A file can be at most ${MAX_FILE_MB} MB`
export const FILE_EMPTY = "That file is empty"

export const SHARE_MINUTES = [15, 30, 60] as const
const MAX_SHARE_MINUTES = 60

/** A thread counts as open for this long after the app last said so. */
export const OPEN_FOR_MS = 20_000

/** Higher than any message's `seq`. */
export const LAST_SEQ = 2 ** 31 - 1

export const DELETED_USER = "Deleted user"

const PREVIEW_LENGTH = 80
const MAX_NAME_LENGTH = 200
const MAX_EXTENSION_LENGTH = 12

/** What stands in for a message that has no content of its own to show. */
export const MESSAGE_NOTES = {
  takeover: "Took over this conversation",
  deleted: "Message deleted",
  removed: "Message removed by a manager",
  hidden: "Message hidden",
} as const

export type NoteKind = keyof typeof MESSAGE_NOTES

export function isNoteKind(kind: string): kind is NoteKind {
  return kind in MESSAGE_NOTES
}

export interface Previewable {
  kind: "text" | "attachment" | "location" | NoteKind
  text: string | null
  attachment: { kind: "image" | "file"; name: string } | null
}

function firstCharacters(text: string, count: number): string {
  return [...text].slice(0, count).join("")
}

/** A message on one short line, for the conversation list and for alerts. */
export function previewOf({ kind, text, attachment }: Previewable): string {
  if (isNoteKind(kind)) return MESSAGE_NOTES[kind]
  const line = text?.replace(/\s+/g, " ")
  if (line) {
    const start = firstCharacters(line, PREVIEW_LENGTH)
    return start === line ? line : `${start}…`
  }
  if (kind === "location") return "Live location"
  if (!attachment) return "Attachment removed"
  return attachment.kind === "image" ? "Photo" : attachment.name
}

/**
 * A file's name, in any script, without what would make it a path, hide its real extension (the
 * direction overrides) or stop a device from saving it.
 */
export function safeFileName(given: string, maxLength = MAX_NAME_LENGTH): string {
  const name = given
    .replace(/[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu, "")
    .replace(/[/\\]/g, "_")
    .trim()
  if (/^\.*$/.test(name)) return "file"
  if ([...name].length <= maxLength) return name
  const extension = new RegExp(`\\.[^.]{1,${MAX_EXTENSION_LENGTH}}$`, "u").exec(name)?.[0] ?? ""
  return firstCharacters(name, maxLength - [...extension].length) + extension
}

/** When a share that starts `now` ends: as asked, but never more than an hour on. */
export function shareEnd(now: Date, asked: { minutes?: number; expiresAt?: Date }): Date {
  const after = (minutes: number): number => now.getTime() + minutes * 60_000
  const end = asked.expiresAt?.getTime() ?? after(asked.minutes ?? SHARE_MINUTES[0])
  return new Date(Math.min(end, after(MAX_SHARE_MINUTES)))
}
