import { cpSync } from "node:fs"
import { createRequire } from "node:module"
import { join } from "node:path"

const require = createRequire(import.meta.url)

/** Each family's name in app/tamagui.config.ts, and where its files come from. */
const FONTS = {
  Inter_400Regular: ["inter", 400],
  Inter_600SemiBold: ["inter", 600],
  Montserrat_700Bold: ["montserrat", 700],
}

/**
 * Copies the fonts into `folder`/static, and returns the CSS that declares them. Each is split by
 * script, and a browser fetches only the parts that its text needs.
 */
export function addFonts(folder, basePath) {
  return Object.entries(FONTS)
    .flatMap(([family, [name, weight]]) => {
      const { version } = require(`@fontsource/${name}/package.json`)
      return Object.entries(require(`@fontsource/${name}/unicode.json`)).map(([script, range]) => {
        const stem = `${name}-${script}-${weight}`
        const file = `static/${stem}-${version}.woff2`
        cpSync(
          require.resolve(`@fontsource/${name}/files/${stem}-normal.woff2`),
          join(folder, file),
        )
        return `@font-face{font-family:${family};font-display:swap;src:url(${basePath}/${file});unicode-range:${range}}`
      })
    })
    .join("")
}
