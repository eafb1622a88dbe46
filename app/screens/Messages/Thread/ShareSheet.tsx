import { type ReactElement, useEffect, useRef, useState } from "react"
import { Platform } from "react-native"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { ChoiceChips } from "@/components/Common/ChoiceChips"
import { Notice } from "@/components/Common/Notice"
import { Sheet } from "@/components/Common/Sheet"
import { sendContent } from "@/services/chat/outbox"
import { useGateways } from "@/services/hooks/useGateways"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { SHARE_MINUTES } from "@core/rules/chat"

import { AccessOffNotice } from "./AccessOffNotice"

const LENGTHS = SHARE_MINUTES.map((minutes) => ({
  value: String(minutes),
  label: `${minutes} minutes`,
}))

interface ShareSheetProps {
  conversationId: string
  onClose: () => void
}

export function ShareSheet({ conversationId, onClose }: ShareSheetProps): ReactElement {
  const dispatch = useAppDispatch()
  const { location } = useGateways()
  const offline = useIsOffline()
  const isSharing = useAppSelector(({ share }) => share.running !== null)
  const [minutes, setMinutes] = useState(String(SHARE_MINUTES[0]))
  const [access, setAccess] = useState<"asking" | "off">()
  const shown = useRef(true)
  useEffect(() => {
    shown.current = true
    return () => void (shown.current = false)
  }, [])

  async function start(): Promise<void> {
    setAccess("asking")
    const allowed = await location.ask().catch(() => false)
    // Closing the sheet while the system asks is a change of mind.
    if (!shown.current) return
    if (!allowed) return setAccess("off")
    dispatch(sendContent(conversationId, { minutes: Number(minutes) }))
    onClose()
  }

  return (
    <Sheet
      open
      title="Share live location"
      onClose={onClose}
      footer={
        <Button
          label="Start sharing"
          busy={access === "asking"}
          disabled={offline}
          onPress={() => void start()}
        />
      }
    >
      {access === "off" && <AccessOffNotice to="Location" />}
      {offline && <Notice tone="warning" message="Sharing needs a connection." />}
      <AppText size="large">
        Everyone in this conversation sees where you are,{" "}
        {Platform.OS === "web" ? "while this page stays open" : "also while your screen is off"}.
        You can stop at any time.{isSharing && " This replaces the share that is running."}
      </AppText>
      <ChoiceChips label="For how long?" options={LENGTHS} value={minutes} onChange={setMinutes} />
    </Sheet>
  )
}
