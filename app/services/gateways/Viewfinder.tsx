import { type ReactElement, useRef } from "react"
import { StyleSheet } from "react-native"
import { Camera, CameraView } from "expo-camera"

import type { LocalFile, ViewfinderProps } from "./mediaTypes"

export async function askForCamera(): Promise<boolean> {
  return (await Camera.requestCameraPermissionsAsync()).granted
}

export function Viewfinder({ facing, onReady, onError }: ViewfinderProps): ReactElement {
  const camera = useRef<CameraView>(null)

  async function takePhoto(): Promise<LocalFile> {
    const photo = await camera.current?.takePictureAsync({ exif: false })
    if (!photo) throw new Error("The camera is not running")
    return { uri: photo.uri, name: "Photo.jpg", mimeType: "image/jpeg", sizeBytes: 0 }
  }

  return (
    <CameraView
      ref={camera}
      facing={facing}
      style={StyleSheet.absoluteFill}
      onCameraReady={() => onReady(takePhoto)}
      onMountError={onError}
    />
  )
}
