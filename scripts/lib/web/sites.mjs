import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs"
import { join } from "node:path"

import { ROOT } from "../run.mjs"
import { bundle } from "./bundle.mjs"
import { compress } from "./compress.mjs"
import { addFonts } from "./fonts.mjs"
import { makeInstallable } from "./installable.mjs"

export const SITES = {
  app: { entry: "index.tsx", basePath: "" },
  console: { entry: "console/index.tsx", basePath: "/console" },
}

/** public/index.html, with the tags that load this build. */
function pageFor(script, fontCss) {
  const template = readFileSync(join(ROOT, "public", "index.html"), "utf8")
  const tags = `<script defer src="${script}"></script><style>${fontCss}</style>`
  return template.replace("</head>", `${tags}</head>`)
}

/** Builds a site into `out`/`name`. A failed build leaves the last one whole. */
export async function buildSite(name, out) {
  const { version } = JSON.parse(readFileSync(join(ROOT, "package.json"), "utf8"))
  mkdirSync(out, { recursive: true })
  const staging = mkdtempSync(join(out, ".building-"))
  const folder = join(staging, name)
  try {
    const script = await bundle(SITES[name], folder, version)
    cpSync(join(ROOT, "public"), folder, { recursive: true })
    cpSync(join(ROOT, "assets", "favicon.png"), join(folder, "favicon.png"))
    writeFileSync(
      join(folder, "index.html"),
      pageFor(script, addFonts(folder, SITES[name].basePath)),
    )
    if (name === "app") await makeInstallable(folder)
    if (process.env.WEB_COMPRESS !== "off") await compress(folder)
    rmSync(join(out, name), { recursive: true, force: true })
    renameSync(folder, join(out, name))
  } finally {
    rmSync(staging, { recursive: true, force: true })
  }
}
