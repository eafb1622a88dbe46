import { randomUUID } from "node:crypto"

import { press, see, type } from "@test/app/actions"
import { localFile } from "@test/app/fakeDevices"
import { standInWorld } from "@test/app/world"
import { screen, waitFor } from "@testing-library/react-native"

import { signOut } from "@/store/sessionThunks"
import { MAX_FILE_BYTES } from "@core/rules/chat"

import { barTeam, framesOf } from "./chatWorld"

const world = standInWorld()
const UPLOAD = /^POST \/uploads/
const STORED = { status: 200, body: { path: "stored" } }
const PHOTO = localFile("IMG_1.heic", "image/heic", 25_000_000)

async function attach(choice: string) {
  await press("Attach")
  await press(choice)
}

test.each(["Photo", "File", "Camera"])(
  "a picture from %s is compressed, then sent",
  async (source) => {
    const { phone } = await (await barTeam(world)).openThread()
    phone.media.pickPhoto.mockResolvedValue(PHOTO)
    phone.media.pickFile.mockResolvedValue(PHOTO)
    phone.wire.fail(STORED, UPLOAD)
    const release = phone.wire.hold(UPLOAD)
    await attach(source)
    if (source === "Camera") await press("Take photo")
    await see("293 KB")
    await type("Message", "The bar")
    await press("Send")
    await see("Uploading 0%")
    expect(phone.media.asForm.mock.calls).toEqual([
      [expect.objectContaining({ sizeBytes: 300_000 })],
    ])

    release()
    await waitFor(() =>
      expect(framesOf(phone, "message.send")).toMatchObject([
        { text: "The bar", attachment: { path: "stored" } },
      ]),
    )
  },
)

test.each([
  [localFile("film.mp4", "video/mp4", MAX_FILE_BYTES + 1), "A file can be at most 20 MB"],
  [localFile("empty.txt", "text/plain", 0), "That file is empty"],
])("%j is refused before anything is sent", async (file, message) => {
  const { phone } = await (await barTeam(world)).openThread()
  phone.media.pickFile.mockResolvedValue(file)
  await attach("File")
  await see(message)
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled()
})

test("an image that cannot be decoded goes as a file, after a word about its metadata", async () => {
  const { phone } = await (await barTeam(world)).openThread()
  phone.media.pickFile.mockResolvedValue({ ...PHOTO, sizeBytes: 2048 })
  phone.media.compress.mockRejectedValue(new Error("Cannot decode"))
  await attach("File")
  await see(/with its metadata, which may say where and when it was taken/)
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled()
  await press("Attach as a file")
  await screen.findByRole("button", { name: "Remove IMG_1.heic" })
  expect(phone.media.discard).not.toHaveBeenCalled()
})

test("a photo and a file are both kept through a restart, and go in order with the text last", async () => {
  const { openThread } = await barTeam(world)
  const { phone, kill } = await openThread()
  phone.media.pickPhoto.mockResolvedValue(PHOTO)
  phone.media.pickFile.mockResolvedValue(localFile("Rota.pdf", "application/pdf", 2048))
  await attach("Photo")
  await see("293 KB")
  await attach("File")
  await see("Rota.pdf")
  kill()

  const { store } = await openThread({ phone })
  await see("small-IMG_1.heic")
  await type("Message", "Both")
  phone.wire.fail(STORED, UPLOAD)
  await press("Send")
  await see("Waiting for the file above")
  expect(store.getState().outbox).toMatchObject([
    { file: { name: "small-IMG_1.heic" }, status: "sending" },
    { file: { name: "Rota.pdf" }, text: "Both", status: "waiting" },
  ])
})

test("a failed upload leaves a retry, under the same key", async () => {
  const { phone } = await (await barTeam(world)).openThread()
  phone.media.pickFile.mockResolvedValue(localFile("勤務表.pdf", "application/pdf", MAX_FILE_BYTES))
  const mend = phone.wire.fail("server", UPLOAD)
  await attach("File")
  await press("Send")
  await see("Not sent. The server has a problem. Try again in a moment.")
  expect(screen.getByText("勤務表.pdf")).toBeOnTheScreen()

  mend()
  phone.wire.fail(STORED, UPLOAD)
  await press("Retry")
  await waitFor(() => expect(framesOf(phone, "message.send")).toHaveLength(1))
  const { clientId } = framesOf(phone, "message.send")[0]
  const uploads = phone.wire.requests.filter(({ line }) => UPLOAD.test(line))
  expect(uploads.map(({ headers }) => headers["Idempotency-Key"])).toEqual([clientId, clientId])
})

test("a refused camera links to the settings", async () => {
  const { phone } = await (await barTeam(world)).openThread()
  phone.media.askForCamera.mockResolvedValue(false)
  await attach("Camera")
  await see("Camera access is off")
  await press("Open settings")
  expect(phone.location.openSettings).toHaveBeenCalled()
})

test("received files are fetched with the token, open in another app, and go at sign-out", async () => {
  const { ada, bo, store, openThread } = await barTeam(world)
  async function upload(fields: object) {
    const data = {
      path: randomUUID(),
      userId: bo.id,
      sizeBytes: 2048,
      createdAt: new Date(),
      ...fields,
    }
    await world.db.upload.create({ data })
    return { kind: "attachment", uploadPath: data.path }
  }
  const app = await openThread()
  const { media, socket } = app.phone
  const file = await upload({ name: "Rota.pdf" })
  const photo = await upload({ name: "Bar.jpg", imageType: "image/jpeg", width: 4, height: 3 })
  media.download.mockRejectedValueOnce(new Error("No signal"))
  socket.emit(...(await store(bo, file, photo)))

  await press("This photo did not load. Tap to try again.")
  await screen.findByRole("button", { name: "View photo Bar.jpg" })
  await press("Open Rota.pdf, 2 KB")
  await waitFor(() =>
    expect(media.open).toHaveBeenCalledWith(`file:///cache/${file.uploadPath}`, "Rota.pdf"),
  )
  expect(media.download).toHaveBeenLastCalledWith(expect.objectContaining({ token: ada.token }))

  app.store.dispatch(signOut())
  expect(media.wipe).toHaveBeenCalled()
  app.kill()
  expect(app.phone.storage.keys().filter((key) => key.includes("chat"))).toEqual([])
})
