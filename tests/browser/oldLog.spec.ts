import { uploadPhoto } from "@core/api/photos";
import { syncRecords } from "@core/api/sync";
import { URLS } from "@dev/stack/place";
import { catchOf } from "@tests/support/memorySync";
import { randomUUID } from "node:crypto";
import {
  answerDialog,
  choose,
  close,
  field,
  pickFile,
  picture,
  recordsOnServer,
  row,
} from "./controls";
import { expect, test } from "./fixtures";

const LOG = [
  "Petrel 2024",
  "Date;Time;Fish;Weight;Lat;Long;Gear used;Angler",
  "7/8/24;6:30 am;King;22,5;46 54.3 N;124 45.0 W;Herring;Sue",
  "7/8/24;;Cabezon;big;;;;Tom",
  "7/41/24;;Silver;7;;;;",
  "Total;;;29,5;;;;",
].join("\r\n");

test("an old log is questioned, corrected, imported once with its gaps, and undone", async ({
  phone,
}) => {
  async function preview() {
    await phone.button("Import a log").click();
    await pickFile(phone, "log.csv", LOG);
    await expect(phone.text("Answer 2 questions first.")).toBeVisible();
    await expect(phone.button(/^Import \d/)).toHaveCount(0);
    await choose(phone, "Jul 8, 2024");
    await choose(phone, "22,5 lb");
  }

  await phone.open({ as: "free", path: "/logbook" });
  await phone.setSignal("off");
  await preview();
  await phone.button(/^Gear used → Added to the note/).click();
  await choose(phone, "Lure");
  await expect(phone.button(/^Gear used → Lure/)).toBeVisible();
  await expect(phone.text(/^Row 5: "7\/41\/24" is not a date/)).toBeVisible();
  await phone.button("Import 2 catches").click();
  await phone.button("Done").click();

  await field(phone, "Search the logbook").fill("cabezon");
  await row(phone, "Cabezon").click();
  await expect(phone.text(/Jul 8, 2024 · Time not recorded/)).toBeVisible();
  await expect(phone.text("Weight: big\nAngler: Tom")).toBeVisible();
  await expect(phone.text("Position not recorded")).toBeVisible();
  await close(phone);

  await preview();
  await expect(phone.text(/^Nothing new/).first()).toBeVisible();
  await phone.button("Undo the earlier import").click();
  await answerDialog(phone, "Delete 2 records");
  await expect(phone.button("Import 2 catches")).toBeVisible();
});

test("everything is exported, imported into another account with no signal, and synced", async ({
  phone,
  secondPhone,
}) => {
  await phone.open({ as: "free", path: "/account" });
  const post = ({ path }, data) =>
    phone.page.request.post(URLS.api + path, {
      headers: { Authorization: `Bearer ${phone.account.idToken}` },
      data,
      failOnStatusCode: true,
    });
  // Another phone logs a catch, and sends one of its two photos.
  const address = { kind: "catches", id: randomUUID() };
  const edits = [
    {
      writer: "tablet",
      number: 1,
      action: "create",
      fields: catchOf({ photos: ["a.jpg", "b.jpg"] }),
    },
  ];
  await post(syncRecords, { changes: [{ ...address, edits, isDeleted: false }], cursor: {} });
  const jpeg = (await phone.page.screenshot({ type: "jpeg" })).toString("base64");
  await post(uploadPhoto, { ...address, name: "a.jpg", jpeg });

  await phone.button("Export everything").click();
  await phone.button("Make the file").click();
  await expect(phone.text("1 photo missing")).toBeVisible();
  const download = phone.page.waitForEvent("download");
  await phone.button("Save or send the file").click();

  await secondPhone.open({ as: "free", path: "/account" });
  await secondPhone.setSignal("off");
  await secondPhone.button("Import everything").click();
  await pickFile(secondPhone, await (await download).path());
  await secondPhone.button("Import").click();
  await expect(secondPhone.text("1 record and 1 photo imported.")).toBeVisible();

  await secondPhone.setSignal("on");
  await secondPhone.restart(`/catch/${address.id}`);
  await expect(picture(secondPhone, "Photo 1")).toBeVisible();
  await expect(picture(secondPhone, "Synced")).toBeVisible();
  expect(await recordsOnServer(secondPhone, "catches")).toMatchObject([
    { userId: secondPhone.account.uid },
  ]);
});
