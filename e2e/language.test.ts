import { expect, test } from "vitest";

import { sos } from "@/i18n/fr/sos";

import { openApp } from "./support/open-app";

test("Acceptance check 12: Language", async () => {
  const { page, openTab, reloadAt } = await openApp();
  const press = (name) => page.getByRole("button", { name, exact: true }).last().click();
  const labelsOn = async (tabs, drawerScreens, back) => {
    const labels = new Set();
    const read = async () => {
      for (const line of (await page.locator("body").innerText()).split("\n")) {
        if (/\p{L}{4}/u.test(line)) labels.add(line.trim());
      }
    };
    for (const tab of tabs) {
      await openTab(tab);
      await read();
    }
    for (const name of drawerScreens) {
      await press("Menu");
      await press(name);
      await page.getByRole("heading", { name, exact: true }).waitFor();
      await read();
      await press(back);
    }
    return labels;
  };

  const english = await labelsOn(
    ["Map", "Library", "Group", "Settings"],
    ["Offline maps", "Vehicle", "SOS contacts", "Account"],
    "Back",
  );
  await page.getByText("Français").click();
  await page.getByText("Mode nuit").waitFor();
  const french = await labelsOn(
    ["Carte", "Bibliothèque", "Groupe", "Réglages"],
    ["Cartes hors ligne", "Véhicule", "Contacts SOS", "Compte"],
    "Retour",
  );

  const sameInBoth = /^(English|Español|Français|Português|Deutsch|Auto|Menu|Import GPX|Off Road GPS)$|made.up/i;
  expect([...english]).toEqual(
    expect.arrayContaining(["Sign in to ride together", "Take the map with you", "Send code"]),
  );
  expect([...french].filter((label) => english.has(label) && !sameInBoth.test(label))).toEqual([]);

  await reloadAt("/settings");
  await page.getByText("Mode nuit").waitFor();
});

test("a problem found at start-up is told in the chosen language", async () => {
  const { page } = await openApp({ path: "/settings" });
  await page.getByText("Français").click();
  await page.getByText("Mode nuit").waitFor();
  await page.evaluate(() => localStorage.setItem("sos", "damaged"));
  await page.reload();
  expect(await page.getByRole("alert").innerText()).toContain(sos.contacts.unreadable);
});
