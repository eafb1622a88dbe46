import type { Config } from "../config"

export interface FileStore {
  folder: string
}

export function createFileStore({ uploadsDir }: Config): FileStore {
  return { folder: uploadsDir }
}
