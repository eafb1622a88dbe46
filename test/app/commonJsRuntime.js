const { default: Runtime } = require("jest-runtime")

/**
 * The backend's tests need Node's VM modules, and with those on Jest refuses to require() a package
 * marked `"type": "module"`. The phone presets compile every such package to CommonJS, as Metro does.
 */
module.exports = class CommonJsRuntime extends Runtime {
  unstable_shouldLoadAsEsm() {
    return false
  }
}
