import { Platform } from "react-native"
import { getDocumentAsync } from "expo-document-picker"
import { File } from "expo-file-system"
import { launchImageLibraryAsync } from "expo-image-picker"
import { startActivityAsync } from "expo-intent-launcher"
import { shareAsync } from "expo-sharing"
import fc from "fast-check"

import { createMedia } from "../media"
import { photoSize } from "../mediaTypes"

/** Sizes by address. */
const mockDisk = new Map<string, number>()

jest.mock("expo-camera", () => ({}))
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }))
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn() }))
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }))
jest.mock("expo-image-picker", () => ({ launchImageLibraryAsync: jest.fn() }))
jest.mock("expo-file-system", () => {
  class Entry {
    static downloadFileAsync = jest.fn()
    uri: string
    constructor(...parts: any[]) {
      this.uri = parts.map((part) => part.uri ?? part).join("/")
    }
    get exists() {
      return mockDisk.has(this.uri)
    }
    get size() {
      return mockDisk.get(this.uri)
    }
    get contentUri() {
      return `content://${this.uri}`
    }
    type = "application/pdf"
    create() {}
    async move(to: Entry) {
      mockDisk.set(to.uri, this.size!)
      mockDisk.delete(this.uri)
    }
    delete() {
      const within = [...mockDisk.keys()].filter((uri) => uri.startsWith(this.uri))
      if (within.length === 0) throw new Error("No such file")
      within.forEach((uri) => mockDisk.delete(uri))
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: { uri: "cache" } } }
})
jest.mock("expo-image-manipulator", () => {
  const context = (size: { width: number; height: number }): object => ({
    release() {},
    resize: context,
    renderAsync: async () => ({
      ...size,
      release() {},
      async saveAsync({ format }: { format: string }) {
        const uri = `cache/ImageManipulator/${size.width}x${size.height}.${format}`
        mockDisk.set(uri, 400)
        return { uri }
      },
    }),
  })
  return {
    SaveFormat: { JPEG: "jpeg", PNG: "png" },
    ImageManipulator: { manipulate: () => context({ width: 3000, height: 4000 }) },
  }
})

const media = createMedia()
const request = { path: "abc", name: "勤務表.pdf", token: "secret", onProgress() {} } as never
const downloads = jest.mocked(File.downloadFileAsync)
const arrive = async (_: string, to: any) => (mockDisk.set(to.uri, 9), to)

beforeEach(() => {
  mockDisk.clear()
  downloads.mockReset().mockImplementation(arrive)
})

test.each([
  ["IMG.HEIC", "image/heic", "IMG.jpg", "jpeg"],
  ["Plan.v2.png", "image/png", "Plan.v2.png", "png"],
])("%s is redrawn at about three megapixels", async (name, mimeType, newName, format) => {
  expect(await media.compress({ uri: "picked", name, mimeType, sizeBytes: 5e6 })).toEqual({
    uri: `cache/ImageManipulator/1536x2048.${format}`,
    name: newName,
    mimeType: `image/${format}`,
    sizeBytes: 400,
  })
})

test("a picked file's size is read from the disk, and backing out gives nothing", async () => {
  mockDisk.set("cache/DocumentPicker/a", 77)
  const assets = [{ uri: "cache/DocumentPicker/a", name: "a.bin" }]
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets } as never)
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null })
  expect(await media.pickFile()).toMatchObject({
    sizeBytes: 77,
    mimeType: "application/octet-stream",
  })
  expect(await media.pickPhoto()).toBeNull()
})

test("a form carries the name as a field, and needs the file to be there", async () => {
  const file = { uri: "cache/a", name: "勤務表.pdf", mimeType: "application/pdf", sizeBytes: 1 }
  await expect(media.asForm(file)).rejects.toThrow("The file has gone")
  mockDisk.set(file.uri, 1)
  expect((await media.asForm(file)).getAll("name")).toEqual(["勤務表.pdf"])
})

test("a download has the token in a header, is made once, and is not kept when cut off", async () => {
  downloads.mockImplementationOnce(async (url, to) => {
    await arrive(url, to)
    throw new Error("Cut off")
  })
  await expect(media.download(request)).rejects.toThrow("Cut off")
  expect(await media.download(request)).toBe("cache/Attachments/abc/勤務表.pdf")
  await media.download(request)
  expect(downloads).toHaveBeenCalledTimes(2)
  expect(downloads.mock.lastCall).toMatchObject([
    expect.stringMatching(/\/api\/uploads\/abc$/),
    {},
    { headers: { Authorization: "Bearer secret" } },
  ])
})

test("any name gives an address that Android's java.net.URI accepts", async () => {
  const { PathUtilities } = jest.requireActual(
    "../../../../node_modules/expo-file-system/src/pathUtilities",
  )
  const everyAscii = Array.from({ length: 128 }, (_, code) => String.fromCharCode(code))
  for (const mark of everyAscii) {
    const copy = await media.download({ ...(request as any), name: `Rota${mark}1.pdf` })
    const address = PathUtilities.join("file:///cache/", copy.split("/").at(-1))
    expect(address).toMatch(/^file:\/\/\/cache\/([\w!~'()*,;:$&+=@.-]|%[\dA-F]{2})+\.pdf$/)
  }
})

test("the wipe takes the app's copies, and nothing takes the user's own files", async () => {
  await media.download(request)
  mockDisk.set("cache/Camera/shot.jpg", 1).set("photos/original.jpg", 1)
  media.discard({ uri: "photos/original.jpg" } as never)
  media.wipe()
  expect([...mockDisk.keys()]).toEqual(["photos/original.jpg"])
})

test("a long screenshot keeps its width, and no image outgrows a canvas or its own size", () => {
  expect(photoSize({ width: 1080, height: 12_000 })).toEqual({ width: 1080, height: 12_000 })
  const side = fc.integer({ min: 1, max: 40_000 })
  fc.assert(
    fc.property(side, side, (width, height) => {
      const fitted = photoSize({ width, height })
      expect((fitted.width - 1) * (fitted.height - 1)).toBeLessThan(16_000_000)
      expect(fitted.width).toBeLessThanOrEqual(Math.min(width, 16_384))
      expect(fitted.height).toBeLessThanOrEqual(Math.min(height, 16_384))
    }),
    { seed: 16 },
  )
})

test("Android shows a PDF in a viewer, and shares it only when it has none", async () => {
  const view = [
    "android.intent.action.VIEW",
    { data: "content://cache/a.pdf", type: "application/pdf", flags: 1 },
  ]
  const calls = () => [
    jest.mocked(startActivityAsync).mock.calls,
    jest.mocked(shareAsync).mock.calls.length,
  ]
  await media.open("cache/a.pdf", "a.pdf")
  expect(calls()).toEqual(Platform.OS === "android" ? [[view], 0] : [[], 1])

  jest.mocked(shareAsync).mockClear()
  jest.mocked(startActivityAsync).mockRejectedValue(new Error("No Activity found"))
  await media.open("cache/a.pdf", "a.pdf")
  expect(shareAsync).toHaveBeenCalledTimes(1)
})
