import ipaddr from "ipaddr.js"

/** Whether the operator has listed this relay, by `host:port`, in PUSH_ALLOW_HOSTS. */
export function isListedRelay({ hostname, port }: URL, allowHosts: readonly string[]): boolean {
  return allowHosts.includes(`${hostname}:${port || 443}`)
}

/**
 * What can be seen to be wrong with an endpoint without resolving its name. Where a name leads is
 * checked at each connection, since that can change.
 */
export function endpointProblem(
  endpoint: string,
  allowHosts: readonly string[],
): string | undefined {
  const url = URL.parse(endpoint)
  if (url?.protocol !== "https:") return "A push endpoint must be an https: address"
  if (url.username || url.password) return "A push endpoint cannot hold a user name or password"
  if (isListedRelay(url, allowHosts)) return undefined
  const host = url.hostname.replace(/^\[|\]$|\.$/g, "")
  const isPublic = ipaddr.isValid(host)
    ? ipaddr.parse(host).range() === "unicast"
    : host.includes(".") && !host.endsWith(".localhost")
  return isPublic ? undefined : "A push endpoint must be a public address"
}
