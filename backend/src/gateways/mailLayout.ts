import type { Mail } from "./mail.gateway"

export interface MailDraft {
  to: string
  subject: string
  /** Shown large, above the paragraphs. */
  code?: string
  /** Plain text. Nothing in it becomes markup. */
  paragraphs: string[]
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
}

/** The same words as text and as HTML, with no images and no links of its own. */
export function renderMail({ to, subject, code, paragraphs }: MailDraft): Mail {
  const html = [
    `<!doctype html><html lang="en">`,
    `<body style="font:16px/1.5 Arial,sans-serif;color:#1E1F1F">`,
    `<p style="font-weight:bold;color:#26567B">Shift Timesheet</p>`,
    ...(code ? [`<p style="font:bold 32px monospace;letter-spacing:4px">${code}</p>`] : []),
    ...paragraphs.map((text) => `<p>${escapeHtml(text).replace(/\n/g, "<br>\n")}</p>`),
    `</body></html>`,
  ]
  return {
    to,
    subject: subject.replace(/\s+/g, " "),
    text: [...(code ? [code] : []), ...paragraphs].join("\n\n"),
    html: html.join("\n"),
  }
}
