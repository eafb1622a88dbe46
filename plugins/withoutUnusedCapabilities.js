const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins")

/**
 * Removes what two libraries add whether or not it is used. Alerts are displayed locally, so the
 * push entitlement would only stop a free Apple team from signing. The only background task is a
 * live location, so the `fetch` mode would only invite questions in review.
 */
module.exports = function withoutUnusedCapabilities(config) {
  const withoutPush = withEntitlementsPlist(config, (project) => {
    delete project.modResults["aps-environment"]
    return project
  })
  return withInfoPlist(withoutPush, (project) => {
    const modes = project.modResults.UIBackgroundModes ?? []
    project.modResults.UIBackgroundModes = modes.filter((mode) => mode !== "fetch")
    return project
  })
}
