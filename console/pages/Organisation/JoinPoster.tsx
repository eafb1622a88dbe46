import type { ReactElement } from "react"
import { createPortal } from "react-dom"

import { QrCode } from "@/components/Team/QrCode"
import { SERVER_URL } from "@/config/server"
import { FONTS } from "@/tamagui.config"
import type { Organisation } from "@core/contract/orgs"
import { joinLink } from "@core/rules/joinCode"

const POSTER_STYLE = `
.poster { display: none; }
@media print {
  body > :not(.poster) { display: none !important; }
  .poster { display: flex; flex-direction: column; align-items: center; gap: 5mm; padding: 10mm;
    font: 16pt/1.4 ${FONTS.body}; text-align: center; overflow-wrap: anywhere; }
  .poster h1, .poster b { margin: 0; font: 30pt/1.2 ${FONTS.heading}; }
  .poster b { letter-spacing: 4pt; }
  .poster p { margin: 0; }
}`

interface JoinPosterProps {
  org: Organisation
}

/** Unseen on screen. While it is mounted, printing the page prints this poster and nothing else. */
export function JoinPoster({ org: { name, joinCode } }: JoinPosterProps): ReactElement {
  return createPortal(
    <div className="poster">
      <style>{POSTER_STYLE}</style>
      <h1>Join {name}</h1>
      <p>Scan this with your phone's camera, then sign in with your email.</p>
      <QrCode text={joinLink(SERVER_URL, joinCode)} label="QR code on the poster" size={440} />
      <p>Or open {SERVER_URL} and enter the join code</p>
      <b>{joinCode}</b>
    </div>,
    document.body,
  )
}
