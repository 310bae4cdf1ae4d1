// Fails unless each exported phone bundle has the real adapters and no module from dev/. It reads their source maps.
const { globSync, readFileSync } = require("node:fs");

const PLATFORMS = ["ios", "android"];
const ADAPTER_SOURCE = "/src/device/createDevice.js";

function listBundleSources(outputDirectory, platform) {
  const mapPaths = globSync(`${outputDirectory}/_expo/static/js/${platform}/*.map`);
  return mapPaths.flatMap((mapPath) => JSON.parse(readFileSync(mapPath, "utf8")).sources);
}

function assertProductionSources(sources, platform) {
  if (!sources.includes(ADAPTER_SOURCE)) throw new Error(`The ${platform} source map does not list ${ADAPTER_SOURCE}`);
  const devSources = sources.filter((source) => source.startsWith("/dev/"));
  if (devSources.length > 0) throw new Error(`The ${platform} bundle contains ${devSources.join(", ")}`);
}

const outputDirectory = process.argv[2];
for (const platform of PLATFORMS) {
  const sources = listBundleSources(outputDirectory, platform);
  assertProductionSources(sources, platform);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
