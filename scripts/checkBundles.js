// Checks the source maps of `expo export --source-maps`: each platform has a bundle, and none holds a dev or test module.
const fs = require('node:fs');
const path = require('node:path');

const PLATFORM_NAMES = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench)\//;

function listBundleSources(outputDirectory, platformName) {
  const bundleDirectory = path.join(outputDirectory, '_expo', 'static', 'js', platformName);
  const mapNames = fs.readdirSync(bundleDirectory).filter((name) => name.endsWith('.map'));
  return mapNames.flatMap((name) => JSON.parse(fs.readFileSync(path.join(bundleDirectory, name), 'utf8')).sources);
}

for (const platformName of PLATFORM_NAMES) {
  const sources = listBundleSources(process.argv[2], platformName);
  // Confirms the path format on which FORBIDDEN_SOURCE_PATTERN relies.
  if (!sources.includes('/src/App.jsx')) throw new Error(`The ${platformName} source map does not list /src/App.jsx`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`The ${platformName} bundle contains ${forbiddenSources.join(', ')}`);
  console.log(`${platformName}: ${sources.length} modules, none from dev/ or test/`);
}
