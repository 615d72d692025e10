import { travel } from "@core/geo";
import { answerDialog, choose, close, field, row } from "./controls";
import { expect, test } from "./fixtures";

const START = { lat: 46.72, lon: -124.95 };
const FIRST_NAME = "Out to the Rockpile with Kim, along the color change";
const SECOND_NAME = "Saturday's troll from the bar to the warm water";

test("a second device is warned about a track that is recording, and loses neither name", async ({
  phone,
  secondPhone,
}) => {
  await phone.open({ as: "free", saved: { "dev-boat": { position: START } } });
  await phone.button("Record track").click();
  await phone.button("Continue").click();
  await expect(phone.button("Stop track")).toBeVisible();
  await phone.hook("moveBoat", travel(START, 0, 2));
  await phone.tab("Logbook");
  await row(phone, ".* track", "Synced").click();

  await secondPhone.open({ as: phone.account, path: "/saved" });
  await choose(secondPhone, "Tracks");
  await expect(row(secondPhone, ".* track")).toBeVisible();
  await secondPhone.button(/^Export/).click();
  await secondPhone.button(/1 track/).click();
  await expect(secondPhone.text(/Nothing to export yet/)).toBeVisible();
  await close(secondPhone);
  await row(secondPhone, ".* track").click();
  await expect(secondPhone.text(/Another phone is recording this track/)).toBeVisible();
  await secondPhone.button("Delete").click();
  await expect(secondPhone.text(/Deleting it stops the recording/)).toBeVisible();
  await answerDialog(secondPhone, "Cancel");

  await field(phone, "Name").fill(FIRST_NAME);
  await phone.button("Save").click();
  await expect(row(phone, FIRST_NAME, "Synced")).toBeVisible();
  await field(secondPhone, "Name").fill(SECOND_NAME);
  await secondPhone.button("Save").click();
  await row(secondPhone, SECOND_NAME, "Synced").click();
  await expect(secondPhone.text(FIRST_NAME)).toBeVisible();
  await secondPhone.button("Discard").click();
  await answerDialog(secondPhone, "Discard text");
  await expect(secondPhone.text(FIRST_NAME)).toBeHidden();
});
