import { type Environment, readConfig } from "../config"
import { type RunningServer, startServer } from "../server"

/** The handlers stay on, because npm passes on a Ctrl-C that the terminal has already sent. */
function stopSignal(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ["SIGTERM", "SIGINT"]) process.on(signal, () => resolve())
  })
}

/** Prints the addresses, and closes the server when the process is told to stop. */
export async function serveUntilStopped(
  server: RunningServer,
  notes: string[] = [],
): Promise<string> {
  const stopped = stopSignal()
  const { publicUrl, databaseUrl, dataDir, backupDir, smtpUrl } = server.ctx.config
  const lines = [
    "",
    `Shift Timesheet is ready on ${server.url}`,
    `  Phone app, in a browser   ${publicUrl}/`,
    `  Managers' web app         ${publicUrl}/console`,
    `  API reference             ${publicUrl}/api/docs`,
    `  Database                  ${databaseUrl ? "PostgreSQL" : `embedded, in ${dataDir}`}`,
    ...(databaseUrl ? [] : [`  Daily backups             ${backupDir}`]),
    `  Mail and sign-in codes    ${smtpUrl ? "sent by SMTP" : "printed here, as SMTP_URL is not set"}`,
    "",
    ...notes,
  ]
  console.log(lines.join("\n"))
  await stopped
  await server.close()
  return "Stopped."
}

export async function serve(env: Environment): Promise<string> {
  return serveUntilStopped(await startServer(readConfig(env)))
}
