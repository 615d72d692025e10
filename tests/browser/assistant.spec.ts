import { exported, field, recordsOnServer } from "./controls";
import { expect, test } from "./fixtures";

test("questions leave the proposal, and its float plan is filled in and shared with no signal", async ({
  phone,
  page,
}) => {
  async function say(message) {
    await page.getByLabel("Message").fill(message);
    await phone.button("Send").click();
  }
  await phone.open({ as: "free" });
  await phone.button("Plan trip").click();
  await say("tuna tomorrow at 6");
  const card = phone.panel("Chart this trip?");
  await expect(card).toContainText("Albacore");
  for (const [chip, answer] of Object.entries({
    "Why there?": /^I rank water by FishScore/,
    "Which day is best?": /This is for .* off Westport/,
    "When is the ebb?": /^The ebb on the Grays Harbor bar/,
    "How does Ilwaco compare?": /^On \w+day, /,
  })) {
    await phone.button(chip).click();
    await expect(phone.text(answer)).toBeInViewport();
  }
  await say("is the bar open at Newport?");
  await expect(phone.text(/^The Coast Guard reported on the Yaquina Bay bar/)).toBeVisible();
  await expect(card).toContainText("Albacore · Westport");
  expect(await recordsOnServer(phone, "trips")).toHaveLength(1);
  await phone.button("Yes").click();
  await expect(page).toHaveURL(/\/report\//);

  await phone.setSignal("off");
  await phone.button("Trip plan").click();
  expect(await exported(phone, "Share stops")).toMatch(/^\d{4}-1 .*\n4\d°/m);
  await phone.button("Float plan").click();
  await expect(phone.text(/Add who is aboard/)).toBeVisible();
  await phone.button(/^Float plan details/).click();
  for (const [index, name] of ["Ingrid", "Typo", "Tobias"].entries()) {
    await phone.button("Add a person").click();
    await field(phone, `Name of person ${index + 1}`).fill(name);
  }
  await phone.button("Remove person 2").click();
  await field(phone, "Phone of person 1").fill("360");
  await field(phone, "Vehicle").fill("Maroon Silverado");
  await phone.button("Save").click();
  await expect(phone.text("Enter the whole number")).toBeVisible();
  await field(phone, "Phone of person 1").fill("360-555-0142");
  await phone.button("Save").click();
  await expect(phone.text(/2 people aboard/)).toBeVisible();
  await page.getByRole("checkbox", { name: "Tobias" }).click();
  await expect(phone.text(/1 person aboard/)).toBeVisible();

  await phone.restart(page.url());
  expect(await exported(phone, "Share float plan")).toMatch(
    /Due back.*1 person aboard:\n- Ingrid, 360-555-0142\n.*Tow vehicle: Maroon Silverado/s,
  );
});
