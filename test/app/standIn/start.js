const { fork } = require("node:child_process")
const path = require("node:path")

module.exports = async () => {
  const child = fork(path.join(__dirname, "host.ts"), { execArgv: ["--import", "tsx"] })
  globalThis.standInHost = child
  process.env.STAND_IN_URL = await new Promise((resolve, reject) => {
    child.once("message", resolve)
    child.once("exit", () => reject(new Error("The stand-in API did not start")))
  })
}
