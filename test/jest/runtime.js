const { createRequire } = require("node:module")
const vm = require("node:vm")

const { default: Runtime } = require("jest-runtime")

// In Node's default sandbox every read of a global, such as `Object`, calls into C++. Jest has no
// setting for the plain kind of sandbox, and it loads this file before it makes one.
const { createContext } = vm
vm.createContext = (sandbox = vm.constants.DONT_CONTEXTIFY, options) =>
  createContext(sandbox, options)

/**
 * Packages that hold no state of a test's, and are slow to start. Each worker loads them once,
 * outside the sandbox. PGlite then also compiles its WebAssembly only once.
 */
const LOADED_ONCE = /^@electric-sql\//

/** By file name. A worker runs many test files, and each would compile the same modules again. */
const scripts = new Map()

module.exports = class CachingRuntime extends Runtime {
  /** Every project compiles ES modules to CommonJS, as Metro and the server's build do. */
  unstable_shouldLoadAsEsm() {
    return false
  }

  requireModuleOrMock(from, name) {
    return LOADED_ONCE.test(name)
      ? createRequire(from)(name)
      : super.requireModuleOrMock(from, name)
  }

  createScriptFromCode(source, filename) {
    const key = `${this._config.id} ${filename}`
    if (scripts.get(key)?.source !== source) {
      const script = new vm.Script(this.wrapCodeInModuleWrapper(source), { filename })
      scripts.set(key, { source, script })
    }
    return scripts.get(key).script
  }
}
