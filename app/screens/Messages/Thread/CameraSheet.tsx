import { type ReactElement, Suspense, useEffect, useState } from "react"
import { useWindowDimensions } from "react-native"
import Camera from "lucide-react-native/icons/camera"
import SwitchCamera from "lucide-react-native/icons/switch-camera"
import { XStack, YStack } from "tamagui"

import { Button } from "@/components/Common/Button"
import { IconButton } from "@/components/Common/IconButton"
import { Loading } from "@/components/Common/Loading"
import { Notice } from "@/components/Common/Notice"
import { Sheet } from "@/components/Common/Sheet"
import type { LocalFile } from "@/services/gateways/mediaTypes"
import { useGateways } from "@/services/hooks/useGateways"

import { AccessOffNotice } from "./AccessOffNotice"

interface CameraSheetProps {
  onPhoto: (photo: LocalFile) => void
  onClose: () => void
}

export function CameraSheet({ onPhoto, onClose }: CameraSheetProps): ReactElement {
  const { media } = useGateways()
  const { height } = useWindowDimensions()
  const [state, setState] = useState<"asking" | "off" | "broken" | "on" | "taking">("asking")
  const [facing, setFacing] = useState<"back" | "front">("back")
  const [shutter, setShutter] = useState<() => Promise<LocalFile>>()
  const isOn = state === "on" || state === "taking"

  useEffect(() => {
    if (state !== "asking") return
    media.askForCamera().then(
      (allowed) => setState(allowed ? "on" : "off"),
      () => setState("broken"),
    )
  }, [media, state])

  function showBroken(): void {
    setShutter(undefined)
    setState("broken")
  }

  function takePhoto(): void {
    setState("taking")
    shutter?.().then(onPhoto, showBroken)
  }

  const controls = isOn ? (
    <XStack alignItems="center" gap="$sm">
      <YStack flex={1}>
        <Button
          icon={Camera}
          label="Take photo"
          busy={state === "taking"}
          disabled={!shutter}
          onPress={takePhoto}
        />
      </YStack>
      <IconButton
        icon={SwitchCamera}
        label="Switch camera"
        onPress={() => setFacing(facing === "back" ? "front" : "back")}
      />
    </XStack>
  ) : (
    <Button kind="secondary" label="Try again" onPress={() => setState("asking")} />
  )

  return (
    <Sheet open title="Camera" onClose={onClose} footer={state !== "asking" && controls}>
      {state === "asking" && <Loading />}
      {state === "off" && <AccessOffNotice to="Camera" />}
      {state === "broken" && <Notice tone="error" message="The camera could not be used." />}
      {isOn && (
        <YStack height={height * 0.55} overflow="hidden" borderRadius="$md" backgroundColor="$ink">
          <Suspense>
            <media.Viewfinder
              facing={facing}
              onReady={(ready) => setShutter(() => ready)}
              onError={showBroken}
            />
          </Suspense>
        </YStack>
      )}
    </Sheet>
  )
}
