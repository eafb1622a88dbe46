import type { BrowserAppGateway, InstallPlatform } from "./browserApp"
import { createListeners } from "./listeners"

const IDLE_AFTER_MS = 3000
const RELOADED_FOR_KEY = "shift-timesheet.reloadedFor"

interface InstallPrompt extends Event {
  prompt(): Promise<unknown>
}

function installPlatform(): InstallPlatform | undefined {
  if (window.matchMedia("(display-mode: standalone)").matches) return undefined
  const { userAgent, maxTouchPoints } = navigator
  // An iPad calls itself a Mac.
  if (/iPhone|iPad/.test(userAgent) || (/Macintosh/.test(userAgent) && maxTouchPoints > 1))
    return "ios"
  return /Android/.test(userAgent) ? "android" : "computer"
}

/** Watches for typing and tapping, and gives `isInUse`. */
function watchUse(): () => boolean {
  const typedIn = new WeakSet<EventTarget>()
  let lastUsed = -Infinity
  for (const type of ["pointerdown", "keydown", "input"]) {
    const onUse = ({ target }: Event): void => {
      lastUsed = performance.now()
      if (type === "input" && target) typedIn.add(target)
    }
    window.addEventListener(type, onUse, { capture: true, passive: true })
  }
  const showsTypedText = (field: HTMLInputElement): boolean =>
    typedIn.has(field) &&
    field.value !== "" &&
    field.offsetParent !== null &&
    getComputedStyle(field).visibility !== "hidden"
  return () =>
    performance.now() - lastUsed < IDLE_AFTER_MS ||
    // A search can be typed again, and might otherwise hold an old release for days.
    [
      ...document.querySelectorAll<HTMLInputElement>("textarea, input:not([enterkeyhint=search])"),
    ].some(showsTypedText) ||
    // Every form with unsaved changes, on show or not, objects to this event.
    !window.dispatchEvent(new Event("beforeunload", { cancelable: true }))
}

export function createBrowserApp(): BrowserAppGateway {
  // Browsers offer service workers only over HTTPS, or from their own machine.
  const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker
  const isPhoneApp = !window.location.pathname.startsWith("/console")
  const newRelease = createListeners<void>()
  let serverRuns: string | undefined
  let installPrompt: InstallPrompt | undefined

  let hadWorker = Boolean(workers?.controller)
  workers?.addEventListener("controllerchange", () => {
    if (hadWorker) newRelease.emit()
    hadWorker = true
  })
  window.addEventListener(
    "beforeinstallprompt",
    (event) => (installPrompt = event as InstallPrompt),
  )

  /** With no signal there is nothing to do: the next connection looks again. */
  async function updateWorker(): Promise<ServiceWorkerRegistration | undefined> {
    try {
      const registration = await workers?.getRegistration()
      if (!isPhoneApp) return undefined
      return await (registration ? registration.update() : workers?.register("/sw.js"))
    } catch {
      return undefined
    }
  }
  // Caching the other screens waits until the first has been drawn.
  if (!hadWorker) setTimeout(() => void updateWorker(), 1000)

  return {
    installPlatform,
    async offerInstall() {
      const offer = installPrompt
      installPrompt = undefined
      await offer?.prompt()
      return offer !== undefined
    },
    async lookForRelease(serverRelease) {
      serverRuns = serverRelease ?? serverRuns
      const registration = await updateWorker()
      const workerWillSay = hadWorker && Boolean(registration?.installing ?? registration?.waiting)
      // One try for each release, so that a node that is behind the others causes no loop.
      if (
        serverRelease &&
        !workerWillSay &&
        sessionStorage.getItem(RELOADED_FOR_KEY) !== serverRelease
      ) {
        newRelease.emit()
      }
    },
    onNewRelease: newRelease.add,
    isInUse: watchUse(),
    reload() {
      if (serverRuns) sessionStorage.setItem(RELOADED_FOR_KEY, serverRuns)
      window.location.reload()
    },
  }
}
