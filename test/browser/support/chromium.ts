import { existsSync } from "node:fs"
import { delimiter, join } from "node:path"

const NAMES = ["chromium", "chromium-browser", "google-chrome"]

/** The browser named by CHROMIUM_PATH, or the one on PATH. Playwright's own is never downloaded. */
export function chromiumLaunchOptions() {
  const folders = (process.env.PATH ?? "").split(delimiter)
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(
    existsSync,
  )
  const executablePath = process.env.CHROMIUM_PATH ?? onPath
  if (!executablePath) throw new Error("Install Chromium, or set CHROMIUM_PATH to it.")
  return {
    executablePath,
    args: ["--use-fake-device-for-media-stream", "--disable-gpu", "--disable-quic"],
  }
}
