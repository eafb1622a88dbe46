import type { Mail } from "./mail.gateway"

export interface MailLink {
  label: string
  url: string
}

/** Plain text, of which nothing becomes markup, with an optional link under it. */
export type Paragraph = string | { text?: string; link: MailLink }

export interface MailDraft {
  to: string
  subject: string
  /** Shown large, above the paragraphs. */
  code?: string
  paragraphs: Paragraph[]
  unsubscribeUrl?: string
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
}

function asText(paragraph: Paragraph): string {
  if (typeof paragraph === "string") return paragraph
  const { text, link } = paragraph
  return [text, `${link.label}: ${link.url}`].filter(Boolean).join("\n")
}

function asHtml(paragraph: Paragraph): string {
  const { text = "", link } = typeof paragraph === "string" ? { text: paragraph } : paragraph
  const lines = text ? escapeHtml(text).split("\n") : []
  if (link) {
    lines.push(
      `<a href="${escapeHtml(link.url)}" style="color:#376E89">${escapeHtml(link.label)}</a>`,
    )
  }
  return `<p>${lines.join("<br>\n")}</p>`
}

/** The same words as text and as HTML, with no images. */
export function renderMail({ to, subject, code, paragraphs, unsubscribeUrl }: MailDraft): Mail {
  const html = [
    `<!doctype html><html lang="en">`,
    `<body style="font:16px/1.5 Arial,sans-serif;color:#1E1F1F">`,
    `<p style="font-weight:bold;color:#26567B">Shift Timesheet</p>`,
    ...(code ? [`<p style="font:bold 32px monospace;letter-spacing:4px">${code}</p>`] : []),
    ...paragraphs.map(asHtml),
    `</body></html>`,
  ]
  return {
    to,
    subject: subject.replace(/\s+/g, " "),
    text: [...(code ? [code] : []), ...paragraphs.map(asText)].join("\n\n"),
    html: html.join("\n"),
    ...(unsubscribeUrl && { unsubscribeUrl }),
  }
}
