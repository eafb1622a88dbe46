import { readFileSync } from "node:fs"
import { basename, join } from "node:path"

import { ROOT } from "../run.mjs"

/** The entry script and all that it imports at once, the entry first. */
function firstScripts({ outputs }, entry) {
  const scripts = new Set(Object.keys(outputs).filter((file) => outputs[file].entryPoint === entry))
  for (const script of scripts) {
    for (const { path, kind } of outputs[script].imports) {
      if (kind === "import-statement") scripts.add(path)
    }
  }
  return [...scripts]
}

/** public/index.html, with the tags that load this build. */
export function pageFor({ entry, basePath }, metafile) {
  const [main, ...shared] = firstScripts(metafile, entry).map(
    (file) => `${basePath}/static/${basename(file)}`,
  )
  const tags = [
    `<script type="module" src="${main}"></script>`,
    // A browser would otherwise learn of these only once the entry has arrived.
    ...shared.map((href) => `<link rel="modulepreload" href="${href}" />`),
  ]
  const template = readFileSync(join(ROOT, "public", "index.html"), "utf8")
  return template.replace("</head>", `${tags.join("")}</head>`)
}
