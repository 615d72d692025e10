import { MINUTE_MS } from "@core/time";
import { expect, test } from "./fixtures";

test.afterEach(async ({ phone }) => {
  await phone.standIn("/model", { down: false });
  await phone.standIn("/conditions", { scenario: "quiet" });
  await phone.hook("setClockOffset", 0);
});

test("with the model down the pickers still plan, and a free user sees warnings above Yes", async ({
  phone,
  page,
}) => {
  await phone.standIn("/model", { down: true });
  await phone.standIn("/conditions", { scenario: "warning" });
  await phone.open({ as: "free", path: "/plan" });

  await page.getByLabel("Message").fill("tuna tomorrow");
  await phone.button("Send").click();
  await expect(
    phone.text(/could not be reached. You can still choose from the list/),
  ).toBeVisible();
  await expect(page.getByLabel("Message")).toHaveValue("tuna tomorrow");

  await phone.button("Find stops").click();
  await expect(phone.panel("Chart this trip?")).toContainText(
    /Gale Warning.*bar restricted.*NoYes$/i,
  );
  await expect(phone.button("Yes")).toBeInViewport({ ratio: 1 });
  await expect(phone.text(/^ ?NWS Gale Warning$/)).toBeInViewport({ ratio: 1 });

  await test.step("a warning that is issued after Yes reaches the charted trip", async () => {
    await phone.standIn("/conditions", { scenario: "quiet" });
    await phone.button("No").click();
    await phone.button("Find stops").click();
    await phone.button("Yes").click();
    await expect(page).toHaveURL(/\/report\//);

    await phone.standIn("/conditions", { scenario: "warning" });
    await phone.hook("setClockOffset", 11 * MINUTE_MS);
    await phone.restart(`/trip/${page.url().split("/").pop()}`);
    await expect(phone.text(/from Westport: NWS Gale Warning\./)).toBeVisible();
    await expect(page.getByRole("region").filter({ hasText: "last checked" })).toContainText(
      "bar restricted",
    );
  });
});
