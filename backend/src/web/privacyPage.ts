import { Router } from "express"

import type { Config } from "../config"
import { PRIVACY_SECTIONS, type PrivacySection } from "./privacyText"

const STYLE = `
  body { margin: 0; color: #1e1f1f; font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
  header { background: #26567b; color: #fff; border-radius: 0 0 10px 10px }
  h1, main { box-sizing: border-box; max-width: 45rem; margin: 0 auto; padding: 1rem }
  h1 { font-size: 1.25rem }
  h2 { margin: 2rem 0 0.5rem; font-size: 1.125rem }
  dt { margin-top: 0.75rem; font-weight: 600 }
  dd { margin: 0 }
  a { color: #26567b }
  main > a { display: inline-block; padding: 0.75rem 1.5rem 0.75rem 0 }`

function escaped(text: string): string {
  return text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`)
}

function sectionHtml({ title, paragraphs = [], entries = [] }: PrivacySection): string {
  const list = entries.map(([term, detail]) => `<dt>${term}</dt><dd>${detail}</dd>`).join("")
  const text = paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join("")
  return `<h2>${title}</h2>${text}${list && `<dl>${list}</dl>`}`
}

function pageHtml(operatorName: Config["operatorName"]): string {
  const operator = operatorName
    ? `This service is run by <bdi>${escaped(operatorName)}</bdi>, the operator.`
    : "This service is run by its operator, whom your manager can name."
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Privacy · Shift Timesheet</title>
<link rel="icon" href="/favicon.png">
<style>${STYLE}</style>
</head>
<body>
<header><h1>Privacy in Shift Timesheet</h1></header>
<main>
<p>${operator} It is used to offer shifts, record hours and send team messages. It has no advertising, analytics or tracking, and sets no cookies.</p>
${PRIVACY_SECTIONS.map(sectionHtml).join("\n")}
<a href="/">Back to the app</a><a href="/delete-account">Delete your account</a>
</main>
</body>
</html>`
}

/** Serves /privacy, which needs no script or sign-in, or sends readers to the operator's own policy. */
export function privacyPage({ operatorName, privacyUrl }: Config): Router {
  const html = pageHtml(operatorName)
  return Router().get("/privacy", (_request, response) => {
    response.setHeader("Cache-Control", "no-cache")
    if (privacyUrl) response.redirect(privacyUrl)
    else response.type("html").send(html)
  })
}
