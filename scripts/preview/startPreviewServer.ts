import { spawn } from "node:child_process";
import { once } from "node:events";
import { type AddressInfo, createServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

const STARTUP_TIMEOUT_MS = 120_000;
export const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  BROWSER: "none",
  // Turns off file watching, so that an edit does not reload the page during a run.
  CI: "1",
};

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  server.close();
  return port;
}

/** Runs `npm run dev` on a free port, and returns its URL. The server ends with this process. */
export async function startPreviewServer(expoArguments: string[] = []): Promise<string> {
  const port = await findFreePort();
  const server = spawn("npm", ["run", "dev", "--", "--port", String(port), ...expoArguments], {
    env: EXPO_ENVIRONMENT,
    stdio: ["ignore", "ignore", "inherit"],
    // Its own process group, so that one signal reaches npm, Expo and Metro's workers.
    detached: true,
  });
  server.unref();
  process.on("exit", () => server.exitCode === null && process.kill(-(server.pid as number)));
  process.on("SIGINT", () => process.exit(130));

  const url = `http://localhost:${port}`;
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (
    !(await fetch(url).then(
      (response) => response.ok,
      () => false,
    ))
  ) {
    if (server.exitCode !== null || Date.now() > deadlineMs)
      throw new Error(`The preview server did not start at ${url}`);
    await sleep(500);
  }
  return url;
}
