// Exports the iOS and Android release bundles and checks that they contain no development code.
const { execFileSync } = require("node:child_process");
const { readdirSync, readFileSync, statSync } = require("node:fs");
const path = require("node:path");

const PLATFORMS = ["ios", "android"];
const OUTPUT_DIRECTORY = path.join(__dirname, "..", "dist");
const DEVELOPMENT_SOURCE = /^\/?(dev|tests|e2e|backend|node_modules\/react-native-web)\//;
const SAMPLE_BUILD_SETTINGS = {
  EXPO_PUBLIC_API_URL: "https://api.example.com",
  EXPO_PUBLIC_TERMS_URL: "https://example.com/terms",
  EXPO_PUBLIC_PRIVACY_URL: "https://example.com/privacy",
};

function exportBundles() {
  const platformOptions = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  execFileSync("npx", ["expo", "export", ...platformOptions, "--source-maps"], {
    env: { ...SAMPLE_BUILD_SETTINGS, ...process.env },
    stdio: ["ignore", "ignore", "inherit"],
  });
}

function checkBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const bundlePath = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith(".hbc")),
  );
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  if (!sources.some((source) => /^\/?src\/createApp\.js$/.test(source))) {
    throw new Error(`the ${platform} source map does not list src/createApp.js`);
  }

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${developmentSources.join(", ")}`);
  }
  const megabytes = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${megabytes} MB of bytecode, no development code`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
