import Constants from "expo-constants"
import * as Location from "expo-location"
import { defineTask } from "expo-task-manager"
import { render, screen } from "@testing-library/react-native"

import { createLocation } from "../location"

jest.mock("expo-constants", () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }))
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }))
jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  PROVIDER_GOOGLE: "google",
}))
jest.mock("expo-location", () => {
  let started = false
  return {
    Accuracy: { Balanced: 3, High: 4 },
    requestForegroundPermissionsAsync: jest.fn(),
    getForegroundPermissionsAsync: jest.fn(),
    hasServicesEnabledAsync: jest.fn(),
    hasStartedLocationUpdatesAsync: async () => started,
    startLocationUpdatesAsync: jest.fn(async () => void (started = true)),
    stopLocationUpdatesAsync: jest.fn(async () => void (started = false)),
  }
})

beforeEach(() => {
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ granted: true } as never)
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true)
})

test.each([
  [true, true, true],
  [false, true, false],
  [true, false, false],
])("permission %s and services %s give access %s", async (granted, enabled, access) => {
  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue({ granted } as never)
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(enabled)
  expect(await createLocation().ask()).toBe(access)
})

test("following is one foreground service that never pauses, and stopping twice is harmless", async () => {
  const location = createLocation()
  for (const step of [location.follow, location.follow, location.stop, location.stop]) await step()
  const [taskName] = jest.mocked(defineTask).mock.lastCall!
  expect(jest.mocked(Location.startLocationUpdatesAsync).mock.calls).toMatchObject([
    [taskName, { foregroundService: {}, pausesUpdatesAutomatically: false, distanceInterval: 0 }],
  ])
  expect(jest.mocked(Location.stopLocationUpdatesAsync).mock.calls).toEqual([[taskName]])
})

test("the task hands over its newest fix, and lasts until that has been sent", async () => {
  const sent: object[] = []
  createLocation().onMove(async (point) => {
    await new Promise((later) => setTimeout(later))
    sent.push(point)
  })
  const [, task] = jest.mocked(defineTask).mock.lastCall!
  const locations = [1, 2].map((latitude) => ({ coords: { latitude, longitude: 9 } }))
  await task({ data: null, error: { message: "No fix" } } as never)
  await task({ data: { locations } } as never)
  expect(sent).toEqual([{ lat: 2, lng: 9 }])
})

test("withdrawn permission is told apart from a missing fix, and stops a share from resuming", async () => {
  const location = createLocation()
  const troubles: string[] = []
  location.onTrouble((trouble) => troubles.push(trouble))
  const [, task] = jest.mocked(defineTask).mock.lastCall!
  await task({ data: null, error: { message: "No fix" } } as never)
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue({ granted: false } as never)
  await task({ data: null, error: { message: "Denied" } } as never)
  expect(troubles).toEqual(["noFix", "denied"])
  await expect(location.follow()).rejects.toThrow("Location access is off")
})

test("there is a map only with a Maps key", () => {
  expect(createLocation().Map).toBeNull()
  Constants.expoConfig!.extra!.hasMapsKey = true
  const PinMap = createLocation().Map!
  render(<PinMap lat={51} lng={-2} />)
  const coordinate = { latitude: 51, longitude: -2 }
  expect(screen.toJSON()).toMatchObject({
    props: { provider: "google", region: coordinate },
    children: [{ props: { coordinate } }],
  })
})
