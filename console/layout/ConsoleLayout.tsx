import { type ReactElement, type ReactNode, useEffect, useRef } from "react"

import { BackButton } from "@/components/Common/BackButton"
import { Heading } from "@/components/Common/Heading"
import { OfflineBanner } from "@/components/Common/OfflineBanner"
import { PageChromeContext } from "@/components/Common/PageChrome"
import type { Membership } from "@core/contract/members"

import { useAddress } from "../navigation/address"
import { SideMenu } from "./SideMenu"

interface ConsoleLayoutProps {
  managed: Membership[]
  /** The organisation that is open, if any. */
  orgId?: string
  title: string
  children: ReactNode
}

/** The frame of every signed-in page. */
export function ConsoleLayout({
  managed,
  orgId,
  title,
  children,
}: ConsoleLayoutProps): ReactElement {
  const main = useRef<HTMLElement>(null)
  useEffect(() => {
    document.title = `${title} · Shift Timesheet`
    main.current?.scrollTo(0, 0)
    return () => void (document.title = "Shift Timesheet")
  }, [title])
  const focusPage = (): void => main.current?.focus({ preventScroll: true })
  const { goBack: onBack } = useAddress()

  return (
    <div className="layout">
      <a
        className="skip"
        href="#page"
        onClick={(event) => {
          event.preventDefault()
          focusPage()
        }}
      >
        Skip to the page
      </a>
      <SideMenu managed={managed} orgId={orgId} onOpened={focusPage} />
      <main id="page" className="main" ref={main} tabIndex={-1}>
        <OfflineBanner />
        <div className="title-bar">
          <PageChromeContext value={{ title, onBack }}>
            <BackButton colour="bar" />
          </PageChromeContext>
          <Heading level={1} size="large" flex={1}>
            {title}
          </Heading>
        </div>
        <div className="content">{children}</div>
      </main>
    </div>
  )
}
