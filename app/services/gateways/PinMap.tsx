import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import MapView, { Marker, PROVIDER_GOOGLE } from "react-native-maps"

import type { Point } from "@core/contract/chat"

/** About half a kilometre. */
const SPAN_DEGREES = 0.005

/** Follows the pin and takes no gestures, so that the thread scrolls over it. */
export function PinMap({ lat: latitude, lng: longitude }: Point): ReactElement {
  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      pointerEvents="none"
      toolbarEnabled={false}
      region={{ latitude, longitude, latitudeDelta: SPAN_DEGREES, longitudeDelta: SPAN_DEGREES }}
    >
      <Marker coordinate={{ latitude, longitude }} />
    </MapView>
  )
}
