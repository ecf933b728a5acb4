const { existsSync } = require("node:fs");
const { networkInterfaces } = require("node:os");
const path = require("node:path");
const { concurrently } = require("concurrently");

const ROOT_DIRECTORY = path.join(__dirname, "..");
const API_PORT = process.env.PORT ?? "4000";
const APP_PORT = process.env.APP_PORT ?? "8081";

if (!existsSync(path.join(ROOT_DIRECTORY, "backend/node_modules"))) {
  console.error("The server's packages are missing. Run: npm ci --prefix backend");
  process.exit(1);
}

/** Share links name this address, so that a phone on the same network can open them. */
function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find(({ family, internal }) => family === "IPv4" && !internal);
  return lanAddress?.address ?? "localhost";
}

console.log(`
  App in a browser:  http://localhost:${APP_PORT}
  App on a phone:    scan the QR code below with Expo Go, on the same network
  API:               http://localhost:${API_PORT}
  Mail inbox:        http://localhost:${API_PORT}/dev/inbox
  Sample accounts:   dev/testAccounts.json, or the dev menu at the app's right edge
`);

const env = {
  PORT: API_PORT,
  EXPO_PUBLIC_API_PORT: API_PORT,
  PUBLIC_URL: process.env.PUBLIC_URL ?? `http://${getLanAddress()}:${API_PORT}`,
};
const { result } = concurrently(
  [
    { name: "api", command: "npm --silent --prefix backend run dev", env },
    // Raw mode gives Expo the terminal, which it needs for its QR code and key commands.
    { name: "app", command: `expo start ./dev --port ${APP_PORT}`, env, raw: true },
  ],
  { cwd: ROOT_DIRECTORY, killOthersOn: ["failure", "success"] },
);

result.catch(() => {
  process.exitCode = 1;
});
