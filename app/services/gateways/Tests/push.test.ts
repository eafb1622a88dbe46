import { getPermissionsAsync, requestPermissionsAsync } from "expo-notifications"

import { createPush } from "../push"

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}))

test.each([
  ["is open", { granted: false, canAskAgain: true }, 1],
  ["was given", { granted: true, canAskAgain: true }, 0],
  ["was refused for good", { granted: false, canAskAgain: false }, 0],
])("where permission %s, reconnecting does not ask again", async (_, permission, asks) => {
  jest.mocked(requestPermissionsAsync).mockClear()
  jest.mocked(getPermissionsAsync).mockResolvedValue(permission as never)
  const push = createPush(() => "token")

  await Promise.all([push.register(), push.register()])
  expect(await push.register()).toBe("token")
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(asks)
})
