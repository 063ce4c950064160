import { expect, test } from "vitest";

import { openApp } from "./support/open-app";
import { button, START } from "./support/ride";

test("Acceptance check 11: SOS, where there is no SMS", async () => {
  const app = await openApp({ position: START });
  const { page } = app;
  await button(app, "Menu").click();
  await button(app, "SOS contacts").click();
  await button(app, "Add a contact").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Sam");
  await page.getByRole("textbox", { name: "Phone number" }).fill("07700 900123");
  await button(app, "Save").click();
  await button(app, "Back").click();
  await button(app, "SOS").click();

  await page.getByText(/^SOS – need help at 38\.50000,-109\.60000 \(±5 m\) .* https:/).waitFor();
  await page.getByText("Sam: +44 7700 900123").waitFor();
  const footerTop = (await page.getByText("This device can't send a text message").boundingBox())!.y;
  const essentials = [page.getByText("does not replace"), button(app, "Call 999"), page.getByText(/^38\.50000,/)];
  for (const essential of essentials) {
    const { y, height } = (await essential.boundingBox())!;
    expect(y + height).toBeLessThan(footerTop);
  }
});
