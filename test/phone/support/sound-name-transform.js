const { basename } = require("node:path");

// jest-expo gives every asset the id 1. A sound's name in its place lets a test see which was played.
module.exports = { process: (_, file) => ({ code: `module.exports = ${JSON.stringify(basename(file, ".wav"))};` }) };
