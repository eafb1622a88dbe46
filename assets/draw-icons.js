// Draws the app's icons from mark.json. Run it with `node assets/draw-icons.js <path to Chromium>`.
const path = require("node:path")

const { chromium } = require("@playwright/test")

const mark = require("./mark.json")

const NAVY = "#26567B"

const ICONS = {
  icon: { size: 1024, corners: 0 },
  favicon: { size: 96, corners: 22 },
  // Android crops an adaptive icon to its middle two thirds.
  "icon-foreground": { size: 1024, margin: 22 },
  "icon-notification": { size: 96, margin: -10, ink: "#FFFFFF" },
}

function svg({ size, corners, margin = 0, ink }) {
  const span = 96 + 2 * margin
  const ground =
    corners === undefined ? "" : `<rect width="96" height="96" rx="${corners}" fill="${NAVY}"/>`
  const strokes = mark.map(({ path: d, colour }) => `<path d="${d}" stroke="${ink ?? colour}"/>`)
  return `<svg width="${size}" height="${size}" viewBox="${-margin} ${-margin} ${span} ${span}"
    fill="none" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"
    style="display: block">${ground}${strokes.join("")}</svg>`
}

async function main() {
  const browser = await chromium.launch({ executablePath: process.argv[2] })
  const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } })
  for (const [name, icon] of Object.entries(ICONS)) {
    await page.setContent(svg(icon))
    const file = path.join(__dirname, `${name}.png`)
    await page.locator("svg").screenshot({ path: file, omitBackground: icon.corners !== 0 })
  }
  await browser.close()
}

main()
