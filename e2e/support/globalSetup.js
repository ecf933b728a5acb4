import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";
import serveStatic from "serve-handler";

const ROOT_DIRECTORY = path.join(__dirname, "../..");
const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, "dev/dist");

async function startPreviewServer() {
  if (!existsSync(PREVIEW_DIRECTORY)) {
    throw new Error("dev/dist is missing. Run: npm run export:preview");
  }
  const options = {
    public: PREVIEW_DIRECTORY,
    rewrites: [{ source: "**", destination: "/index.html" }],
  };
  const server = createServer((request, response) => serveStatic(request, response, options));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return server;
}

function waitForApiUrl(apiProcess) {
  return new Promise((resolve, reject) => {
    apiProcess.once("exit", (code) => reject(new Error(`The API exited with code ${code}`)));
    createInterface({ input: apiProcess.stdout }).on("line", (line) => {
      const apiUrl = /^API: (\S+)/.exec(line)?.[1];
      if (apiUrl) {
        resolve(apiUrl);
      } else if (line.startsWith("{")) {
        console.error(line);
      }
    });
  });
}

/** Starts the preview and a dev API with a database of its own. Returns the teardown. */
export default async function setUpServers() {
  const { readDatabaseUrl } = await import("../../backend/config.js");
  const { dropDatabase, replaceDatabaseName } =
    await import("../../backend/database/administration.js");
  const databaseName = `homestamp_e2e_${randomBytes(6).toString("hex")}`;
  const databaseUrl = replaceDatabaseName(readDatabaseUrl(), databaseName);

  const previewServer = await startPreviewServer();
  const runDirectory = await mkdtemp(path.join(tmpdir(), "homestamp-e2e-"));
  const apiProcess = spawn(process.execPath, ["dev/server.js"], {
    cwd: path.join(ROOT_DIRECTORY, "backend"),
    stdio: ["ignore", "pipe", "inherit"],
    env: {
      ...process.env,
      PORT: "0",
      DATABASE_URL: databaseUrl,
      PHOTO_DIRECTORY: path.join(runDirectory, "photos"),
      RATE_LIMIT_MULTIPLIER: "1000",
    },
  });
  const apiExit = once(apiProcess, "exit");

  async function tearDownServers() {
    previewServer.close();
    apiProcess.kill();
    await apiExit;
    await dropDatabase(databaseUrl);
    await rm(runDirectory, { recursive: true });
  }

  try {
    process.env.E2E_API_URL = await waitForApiUrl(apiProcess);
  } catch (error) {
    await tearDownServers();
    throw error;
  }
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${previewServer.address().port}`;
  process.env.E2E_RUN_DIRECTORY = runDirectory;
  return tearDownServers;
}
