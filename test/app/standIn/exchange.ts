import { request } from "node:http"

interface Exchanged {
  status: number
  headers: Record<string, any>
  text: string
}

/** One HTTP request through Node itself: a phone's Jest preset has no working fetch. */
export function exchange(url: string, method: string, headers: object = {}, body?: string) {
  const length = { "content-length": Buffer.byteLength(body ?? "") }
  return new Promise<Exchanged>((resolve, reject) => {
    request(url, { method, headers: { ...headers, ...length }, agent: false }, (response) => {
      let text = ""
      response.setEncoding("utf8")
      response.on("data", (part) => (text += part))
      response.on("end", () =>
        resolve({ status: response.statusCode!, headers: response.headers, text }),
      )
    })
      .on("error", reject)
      .end(body)
  })
}
