const { getDefaultConfig } = require("expo/metro-config");
const { withNativeWind } = require("nativewind/metro");

// A rem of 16 makes a class the same size on the phone as in the browser: h-14 is 56 dp.
module.exports = withNativeWind(getDefaultConfig(__dirname), { input: "./src/theme/global.css", inlineRem: 16 });
