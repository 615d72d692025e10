import {
  fitsField,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  RECORD_KINDS,
  writableFields,
} from "@core/records";
import { mergesByParts } from "@core/records/parts";
import { NO_FLOAT_PLAN_DETAILS } from "@core/records/floatPlan";
import { catchOf, momentOf, SPOT, waypointOf } from "@tests/support/memorySync";
import { TRACK, twoDevices } from "./devices";

const DRAFTS = {
  catches: catchOf(),
  observations: { ...momentOf(), type: "debris" },
  waypoints: waypointOf("Rockpile"),
  zones: { name: "Flats", color: "red", polygon: [SPOT, SPOT, SPOT] },
  tracks: TRACK,
};

const TEXT_FIELDS = [
  ["catches", "note", "\n", MAX_NOTE_LENGTH],
  ["catches", "lure", " / ", MAX_NAME_LENGTH],
  ["observations", "note", "\n", MAX_NOTE_LENGTH],
  ["waypoints", "note", "\n", MAX_NOTE_LENGTH],
  ["waypoints", "name", " / ", MAX_NAME_LENGTH],
  ["zones", "name", " / ", MAX_NAME_LENGTH],
  ["tracks", "name", " / ", MAX_NAME_LENGTH],
] as const;

/** The tablet edits a field first and offline, and its edit arrives after the phone's. */
async function editOnBoth(kind, field, { first, older, newer }) {
  const devices = await twoDevices();
  const { phone, tablet, syncBoth } = devices;
  const [{ id }] = await phone.create(kind, [{ ...DRAFTS[kind], [field]: first }]);
  await syncBoth();
  await tablet.update(kind, id, { [field]: older });
  await phone.update(kind, id, { [field]: newer });
  await syncBoth();
  const [record, other] = [phone, tablet].map((app) => app.replica.tables[kind].records.get(id));
  expect(other).toEqual({ ...record, syncState: "synced" });
  return { ...devices, record };
}

describe.each(TEXT_FIELDS)(
  "typed into the %s' %s on two devices",
  (kind, field, between, limit) => {
    test("an older offline edit keeps the newer text beside its own", async () => {
      const { record } = await editOnBoth(kind, field, { first: "A", older: "Old", newer: "New" });
      expect(record[field]).toBe(`New${between}Old`);
    });

    test("two texts at the length limit both stay whole", async () => {
      const [older, newer] = ["o", "n"].map((letter) => letter.repeat(limit));
      const { record } = await editOnBoth(kind, field, { first: "A", older, newer });
      expect(record).toMatchObject({ [field]: older, otherTexts: [newer] });
    });
  },
);

test("every field that takes free text merges by parts", () => {
  const neverTyped = ["importedNote", "color", "importKey", "homePortId"];
  const free = RECORD_KINDS.flatMap((kind) =>
    writableFields(kind).filter((name) => fitsField(kind, name, "Any words")),
  );
  expect(free.filter((name) => !mergesByParts(name) && !neverTyped.includes(name))).toEqual([]);
});

test.each([
  ["lines added on both", "Birds", "Birds\nSlack", "Birds\nBait", "Birds\nBait\nSlack"],
  ["a first note on both", undefined, "Slack", "Bait", "Bait\nSlack"],
  ["the same words on both", "Birds", "Bait", "Bait", "Bait"],
  ["an older clearing", "Birds", undefined, "Birds and bait", "Birds and bait"],
  ["a newer clearing", "Birds", "Birds and bait", undefined, "Birds and bait"],
  ["a line removed on one", "Birds\nFog", "Birds\nFog\nSlack", "Birds", "Birds\nSlack"],
])("a note with %s", async (_, first, older, newer, merged) => {
  const { record } = await editOnBoth("catches", "note", { first, older, newer });
  expect(record.note).toBe(merged);
});

describe("settings changed on two devices", () => {
  const [cool, warm] = [12, 16].map((low) => ({ temperature: { low, high: low + 3 } }));

  /** The tablet saves first. The phone makes its saves offline, and syncs last. */
  async function saveOnBoth(field, first, onTablet, onPhone) {
    const { server, phone, tablet, syncBoth } = await twoDevices();
    const id = phone.list("catches")[0].userId;
    const save = (app, value) => app.upsert("settings", { id }, { [field]: value });
    if (first) await save(phone, first).then(syncBoth);
    await save(tablet, onTablet);
    await tablet.sync(server.send);
    for (const value of onPhone) await save(phone, value);
    await syncBoth();
    expect(tablet.list("settings")).toEqual(phone.list("settings"));
    return phone.list("settings")[0][field];
  }

  test.each<[string, any, any, any[], any]>([
    ["a species each", {}, { coho: cool }, [{ albacore: warm }], { coho: cool, albacore: warm }],
    ["no record yet", null, { coho: cool }, [{ albacore: warm }], { coho: cool, albacore: warm }],
    ["the same species", {}, { coho: cool }, [{ coho: warm }], { coho: warm }],
    ["an earlier reset", { coho: cool }, {}, [{ coho: cool, albacore: warm }], { albacore: warm }],
    ["a later reset", { coho: cool }, { coho: cool, albacore: warm }, [{}], { albacore: warm }],
    [
      "several offline saves",
      { coho: cool },
      { coho: warm },
      [
        { coho: cool, mahi: warm },
        { coho: cool, albacore: cool },
        { coho: cool, albacore: warm },
      ],
      { coho: warm, albacore: warm },
    ],
  ])("merge My water by species, with %s", async (_, first, onTablet, onPhone, merged) => {
    expect(await saveOnBoth("myWater", first, onTablet, onPhone)).toEqual(merged);
  });

  test.each([null, NO_FLOAT_PLAN_DETAILS])("merge a float plan by its details", async (first) => {
    const plan = (details) => ({ ...NO_FLOAT_PLAN_DETAILS, ...details });
    const [radio, truck] = [{ radio: "VHF 16" }, { vehicle: "Gray truck" }];
    expect(await saveOnBoth("floatPlan", first, plan(radio), [plan(truck)])).toEqual(
      plan({ ...radio, ...truck }),
    );
  });
});

test("one device's edits replace its text exactly, even when replies are lost", async () => {
  const { server, phone, tablet, id, syncBoth } = await twoDevices({ note: "Birds" });
  const loseReply = (request) => server.send(request).then(() => Promise.reject(new Error("lost")));
  await phone.update("catches", id, { note: "Bait\nFog" });
  await expect(phone.sync(loseReply)).rejects.toThrow("lost");
  const note = "Fog\n\n  Slack\nFog";
  for (const typed of ["Sla", note]) await phone.update("catches", id, { note: typed });
  await syncBoth();
  expect(tablet.list("catches")[0].note).toBe(note);
});

test("text that arrives while a form is open survives its save", async () => {
  const { phone, tablet, id, syncBoth } = await twoDevices({ note: "Birds" });
  const [seen] = phone.list("catches");
  await tablet.update("catches", id, { note: "Bait" });
  await syncBoth();
  await phone.update("catches", id, { note: "Slack" }, seen);
  await syncBoth();
  expect(tablet.list("catches")[0].note).toBe("Bait\nSlack");
});

test("an earlier app's edit replaces a note that it has seen, and no other", async () => {
  const { server, phone, id } = await twoDevices({ note: "Birds" });
  const sendNote = (number, note, cursor) => {
    const edits = [{ writer: "earlier", number, fields: { note } }];
    return server.send({ changes: [{ kind: "catches", id, edits, isDeleted: false }], cursor });
  };
  const { cursor } = await server.send({ changes: [], cursor: {} });
  await phone.update("catches", id, { note: "Bait" });
  await phone.sync(server.send);
  const merged = await sendNote(1, "Slack", cursor);
  expect(merged.copies[0].fields.note).toBe("Bait\nSlack");
  expect((await sendNote(2, "Fog", merged.cursor)).copies[0].fields.note).toBe("Fog");
});

test("a text that did not fit can be discarded", async () => {
  const [older, newer] = ["o", "n"].map((letter) => letter.repeat(MAX_NAME_LENGTH));
  const edited = await editOnBoth("zones", "name", { first: "A", older, newer });
  await edited.phone.update("zones", edited.record.id, { otherTexts: [] });
  await edited.syncBoth();
  expect(edited.tablet.list("zones")).toMatchObject([{ name: older, otherTexts: [] }]);
});

test("photos merge as adds and removes", async () => {
  const { record } = await editOnBoth("catches", "photos", {
    first: ["a.jpg", "b.jpg"],
    older: ["a.jpg", "b.jpg", "c.jpg"],
    newer: ["b.jpg", "d.jpg"],
  });
  expect(record.photos).toEqual(["b.jpg", "d.jpg", "c.jpg"]);
});
