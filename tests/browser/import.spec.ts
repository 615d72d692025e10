import { writeFileSync } from "node:fs";
import { answerDialog, field, pickFile, row } from "./controls";
import { expect, test } from "./fixtures";

const SHEET = [
  "Fishing Spot,Latitude,Longitude,Depth",
  "HALIBUT,,,",
  "Bob\x92s ledge,46.905°,124.753°,240",
  "Reef 1,46.8,124.6,180",
  "Reef 2,46.7,124.5,120",
  "Ask Dave,,,",
].join("\r\n");

test("an import is redone as west, undone, and thinned out by selection", async ({
  phone,
}, testInfo) => {
  const file = testInfo.outputPath("spots.csv");
  writeFileSync(file, SHEET, "latin1");
  const checkbox = (name) => phone.page.getByRole("checkbox", { name });
  async function previewAsWest() {
    await phone.button("Import").click();
    await pickFile(phone, file);
    await phone.page.getByRole("switch", { name: "Read as west" }).click();
  }

  await phone.open({ as: "free", path: "/saved" });
  await phone.button("Import from a file").click();
  await pickFile(phone, file);
  await expect(phone.text("Row 6: Ask Dave")).toBeVisible();
  await expect(phone.text(/was not saved as UTF-8/)).toBeVisible();
  await phone.button("Import 3 marks").click();
  await phone.button("Done").click();
  await expect(row(phone, "Reef 1")).toContainText("124°36.00′E");

  await previewAsWest();
  await expect(phone.text("Replaces 3 waypoints saved as east")).toBeVisible();
  await phone.button("Import 3 marks").click();
  await phone.button("Done").click();
  await expect(row(phone, "Reef 1")).toContainText("124°36.00′W");
  await phone.button("Undo").click();
  await answerDialog(phone, "Delete 3 marks");
  await expect(phone.text("No waypoints yet")).toBeVisible();

  await previewAsWest();
  await phone.button("Import 3 marks").click();
  await phone.button("Undo import").click();
  await answerDialog(phone, "Delete 3 marks");
  await phone.button("Import 3 marks").click();
  await phone.button("Done").click();

  await phone.button("Select").click();
  await field(phone, "Search waypoints").fill("reef");
  await expect(phone.text(/^2 waypoints/)).toBeVisible();
  await phone.button("Select all").click();
  await checkbox(/^Reef 2/).click();
  await expect(checkbox(/^Reef 1/)).toBeChecked();
  await phone.button("Delete 1 waypoint").click();
  await answerDialog(phone, "Delete");
  await expect(phone.text(/^1 waypoint/)).toBeVisible();
  await expect(row(phone, "Reef 2", "Synced")).toBeVisible();

  await phone.restart();
  await phone.tab("Saved");
  await phone.button("Import").click();
  await pickFile(phone, file);
  await phone.button("Undo the earlier import").click();
  await answerDialog(phone, "Delete 2 marks");
  await expect(phone.button("Import 3 marks")).toBeEnabled();
});
