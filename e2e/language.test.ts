import { expect, test } from "vitest";

import { openApp } from "./support/open-app";

test("Acceptance check 12: Language", async () => {
  const { page, openTab } = await openApp();
  const labelsOn = async (tabs) => {
    const labels = new Set();
    for (const tab of tabs) {
      await openTab(tab);
      for (const line of (await page.locator("body").innerText()).split("\n")) {
        if (/\p{L}{4}/u.test(line)) labels.add(line.trim());
      }
    }
    return labels;
  };

  const english = await labelsOn(["Map", "Library", "Settings"]);
  await page.getByText("Français").click();
  await page.getByText("Mode nuit").waitFor();
  const french = await labelsOn(["Carte", "Bibliothèque", "Réglages"]);

  const sameInBoth = /^(English|Español|Français|Português|Deutsch|Auto|Menu|Import GPX|Off Road GPS)$|made.up/i;
  expect(english.size).toBeGreaterThan(20);
  expect([...french].filter((label) => english.has(label) && !sameInBoth.test(label))).toEqual([]);

  await page.reload();
  await page.getByText("Mode nuit").waitFor();
});
