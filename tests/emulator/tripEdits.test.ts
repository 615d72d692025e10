import { editTrip } from "@core/api/tripEdits";
import { proposeTrip } from "@core/api/trips";
import { travel } from "@core/geo";
import { openRequest } from "@core/trips/planner";
import { extendEdit, placeOfStop } from "@core/trips/planner/tripEdit";
import { fetchRecord, writeRecord } from "@functions/records/store";
import { BOAT } from "@tests/support/planning";
import { call, newAccount, platform } from "@tests/support/stack";
import { randomUUID } from "node:crypto";

async function proposed() {
  const account = await newAccount();
  const request = openRequest("westport-wa", ["albacore"]);
  const { trip } = (await call(proposeTrip, { request, boat: BOAT }, account)).data;
  return {
    trip,
    places: trip.stops.map(placeOfStop),
    editOf: (wanted) => extendEdit(undefined, { id: randomUUID(), shown: trip.stops, wanted }),
    send: async (edit) => (await call(editTrip, { tripId: trip.id, edit }, account)).status,
    stored: () => fetchRecord(platform.db, account.uid, "trips", trip.id),
  };
}

test("two phones' edits merge and are scored, and one that is sent again changes nothing", async () => {
  const { trip, places, editOf, send, stored } = await proposed();
  const mine = { ...travel(places[0], 0, 0.5), name: "*My* spot" };
  const adding = editOf([...places, mine]);
  expect([await send(adding), await send(editOf(places.slice(1)))]).toEqual([200, 200]);

  const merged = await stored();
  expect(merged.stops.map(placeOfStop)).toEqual([...places.slice(1), mine]);
  expect(merged.stops.at(-1)).toMatchObject({ isOwn: true, score: expect.any(Number) });
  expect(merged.route).not.toEqual(trip.route);
  expect(merged.status).toBe("proposed");
  expect(merged.receipts.map(({ notes }) => notes.length)).toEqual([0, 1]);

  expect(await send(adding)).toBe(200);
  expect(await stored()).toEqual(merged);
});

test("an edit made at sea still lands once the trip is completed, but not on a discarded one", async () => {
  const { trip, places, editOf, send, stored } = await proposed();
  await writeRecord(platform.db, "trips", { ...trip, status: "completed" });
  expect(await send(editOf(places.slice(0, 1)))).toBe(200);
  expect(await stored()).toMatchObject({ status: "completed", stops: [{ label: places[0].name }] });

  await writeRecord(platform.db, "trips", { ...trip, status: "discarded" });
  expect(await send(editOf(places.slice(1)))).toBe(409);
  expect(await send(editOf([]))).toBe(400);
});
