import { portById } from "@core/chart";
import { readMarks } from "@core/exchange";
import { travel } from "@core/geo";
import { choose, drawn, exported, field, row } from "./controls";
import { expect, test } from "./fixtures";

const START = { lat: 46.72, lon: -124.95 };
const north = (nm) => travel(START, 0, nm);
const expectLines = (phone, count) =>
  expect.poll(() => drawn(phone, "lines", "tracks")).toHaveLength(count);

test("a track outlasts a restart with no signal, shows its gap, and reaches a second device", async ({
  phone,
  secondPhone,
}) => {
  await phone.open({ as: "free", saved: { "dev-boat": { position: START } } });
  await phone.setSignal("off");
  await phone.button("Record track").click();
  await expect(phone.text(/collects location data .* even when the app is closed/)).toBeVisible();
  await phone.button("Continue").click();
  await phone.tab("Saved");
  await expect(phone.text(/^0\.0 nm · /)).toBeVisible();
  await phone.hook("moveBoat", north(3));
  await expect(phone.text(/^3\.0 nm · /)).toBeVisible();

  await phone.restart();
  await expectLines(phone, 1);
  for (const position of [north(4), null, north(9), north(11)])
    await phone.hook("moveBoat", position);
  await expectLines(phone, 2);
  await phone.button("Stop track").click();
  await phone.button("Stop and save").click();
  await phone.button("View").click();
  await expect(phone.page.getByRole("group", { name: "Distance: 6.0 nm" })).toBeVisible();
  await expect(phone.text(/leaves out 1 gap/)).toBeVisible();
  await phone.button("Hide from map").click();
  await expectLines(phone, 0);
  await field(phone, "Name").fill("North run");
  await phone.button("Save").click();
  await expect(phone.button("Record track")).toBeVisible();

  await phone.setSignal("on");
  await phone.restart("/logbook");
  await expect(row(phone, "North run", "Synced")).toBeVisible();
  await secondPhone.open({ as: phone.account, path: "/logbook" });
  await row(secondPhone, "North run").click();
  await expect(secondPhone.text("The distance leaves out 1 gap with no positions.")).toBeVisible();
  const [track] = (await readMarks("a.gpx", await exported(secondPhone, "Export as GPX"))).tracks;
  expect(track.segments).toHaveLength(2);
  await secondPhone.button("Show on map").click();
  await expectLines(secondPhone, 2);
  await secondPhone.tab("Logbook");
  await row(secondPhone, "North run").click();
  await secondPhone.button("Delete").click();
  await secondPhone.button("Delete track").click();
  await expectLines(secondPhone, 0);
});

test("a track starts and stops from Saved, and a denial of background location leads to Settings", async ({
  phone,
}) => {
  const { entrance } = portById("westport-wa");
  const saved = {
    "dev-boat": { position: entrance },
    "dev-background-location": { answer: "denied" },
  };
  await phone.open({ as: "free", saved });
  await phone.tab("Saved");
  await choose(phone, "Tracks");
  await phone.button("Record track").click();
  await phone.button("Continue").click();
  await expect(phone.text(/not if the app is closed/)).toBeVisible();
  await expect(phone.button("Open Settings")).toBeVisible();
  for (const position of [travel(entrance, 270, 8), entrance])
    await phone.hook("moveBoat", position);
  await phone.button("Stop track").click();
  await phone.button("Stop and save").click();
  await expect(row(phone, "\\w+ track")).toContainText("16 nm");
});
