const { DAY_COLORS, FIXED_COLORS } = require("./src/theme/palette");

const kebab = (name) => name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./src/**/*.tsx"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    extend: {
      colors: Object.fromEntries([
        ...Object.entries(FIXED_COLORS).map(([name, value]) => [kebab(name), value]),
        // ThemeScope sets these variables, so no class needs a `dark:` twin.
        ...Object.keys(DAY_COLORS).map((name) => [kebab(name), `rgb(var(--${name}) / <alpha-value>)`]),
      ]),
      // Android picks a bundled weight by family name, not by font-weight.
      fontFamily: { regular: "Roboto_400Regular", strong: "Roboto_500Medium", heavy: "Roboto_700Bold" },
    },
  },
};
