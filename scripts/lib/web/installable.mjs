import { createHash } from "node:crypto"
import { readdir, readFile, writeFile } from "node:fs/promises"
import { join, sep } from "node:path"

import { build } from "esbuild"
import sharp from "sharp"

import { ROOT } from "../run.mjs"

const NAVY = "#26567B"

/** Each file, with the picture in assets/ that it is made from and its size. */
const ICONS = {
  "icon-180.png": ["icon.png", 180],
  "icon-192.png": ["icon.png", 192],
  "icon-512.png": ["icon.png", 512],
  "badge.png": ["icon-notification.png", 96],
}

const MANIFEST = {
  id: "/",
  name: "Shift Timesheet",
  short_name: "Shifts",
  description: "Shift offers, timesheets and team messages",
  lang: "en",
  start_url: "/",
  scope: "/",
  display: "standalone",
  theme_color: NAVY,
  background_color: NAVY,
  icons: ["any", "maskable"].flatMap((purpose) =>
    [192, 512].map((size) => ({
      src: `/icon-${size}.png`,
      sizes: `${size}x${size}`,
      type: "image/png",
      purpose,
    })),
  ),
}

const TAGS = `<link rel="manifest" href="/manifest.webmanifest" /><link rel="apple-touch-icon" href="/icon-180.png" />`

/** A browser fetches these only for text that needs them, and has its own font when it cannot. */
const OTHER_ALPHABETS = /-(cyrillic|greek|vietnamese|latin-ext)[\w-]*\.woff2$/

/** Writes sw.js, which lists the folder's files. Its text changes whenever one of them does. */
export async function writeServiceWorker(folder) {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true })
  const files = []
  for (const entry of entries.filter((one) => one.isFile())) {
    const path = join(entry.parentPath, entry.name)
    const url = path.slice(folder.length).replaceAll(sep, "/")
    if (OTHER_ALPHABETS.test(url) || /^\/sw\.js|\.(br|gz)$/.test(url)) continue
    // A name under static/ already holds a hash, which lets the browser's own cache supply it.
    const revision = url.startsWith("/static/")
      ? null
      : createHash("sha256")
          .update(await readFile(path))
          .digest("hex")
          .slice(0, 16)
    files.push({ url, revision })
  }
  await build({
    absWorkingDir: ROOT,
    entryPoints: ["app/serviceWorker/serviceWorker.ts"],
    outfile: join(folder, "sw.js"),
    bundle: true,
    minify: true,
    target: "es2020",
    logLevel: "error",
    define: {
      APP_FILES: JSON.stringify(files.sort((a, b) => (a.url < b.url ? -1 : 1))),
      "process.env.NODE_ENV": '"production"',
    },
  })
}

/** Gives a built site its manifest, icons and service worker. */
export async function makeInstallable(folder) {
  for (const [name, [source, size]] of Object.entries(ICONS)) {
    await sharp(join(ROOT, "assets", source))
      .resize(size)
      .toFile(join(folder, name))
  }
  await writeFile(join(folder, "manifest.webmanifest"), JSON.stringify(MANIFEST))
  const page = join(folder, "index.html")
  await writeFile(page, (await readFile(page, "utf8")).replace("</head>", `${TAGS}</head>`))
  await writeServiceWorker(folder)
}
