const fs = require('node:fs');
const path = require('node:path');

/** Returns CHROMIUM_PATH, or the Chromium on PATH. Without either, Playwright uses the browser that it installed. */
function findChromiumPath() {
  const candidates = process.env.PATH.split(path.delimiter).map((directory) => path.join(directory, 'chromium'));
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => fs.existsSync(candidate));
}

module.exports = { findChromiumPath };
