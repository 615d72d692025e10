import { judgeRestriction, readRestrictedFeet } from "@core/conditions";
import { METERS_PER_FOOT } from "@core/format/units";

test.each([
  ["Recreational: 20 / Uninspected Passenger Vessels: 16", 20],
  ["Recreational: 30 FEET IN LENGTH OR LESS WEST OF BUOY 14.", 30],
  ["Recreational: 40 FOOT. / Uninspected Passenger Vessels: ALL", 40],
  ["All vessels under 24'", 24],
  ["Recreational: ALL / Uninspected Passenger Vessels: 30", Infinity],
  ["Recreational: VESSELS SHALL NOT TRANSIT PAST BUOY 7", Infinity],
  ["Recreational: UNK / Uninspected Passenger Vessels: 26", null],
  ["Recreational: 16 FT AT THE BRIDGE, 26 FT AT THE TIPS", null],
  ["Recreational: ALL UNDER 30", null],
  ["Recreational: ALL UNDER THIRTY FEET", null],
  ["Recreational: ALL EXCEPT OVER 40 FT", null],
  ["Recreational: CLOSED FOR 14 FOOT BREAKS", null],
  ["Recreational: WEST OF BUOY 10", null],
  ["", null],
])("%j holds boats up to %s ft", (words, feet) => {
  expect(readRestrictedFeet(words)).toBe(feet);
});

test.each([
  ["26", 28, false, "Restricted up to 26 ft. Your boat is 28 ft."],
  ["26", 26, true, "Restricted up to 26 ft. That includes your 26 ft boat."],
  ["26", undefined, null, "Restricted up to 26 ft. Add your boat to compare."],
  ["ALL", 60, true, "Restricted for all recreational boats"],
  ["SEE BELOW", 28, null, "cannot tell whether that includes your 28 ft boat"],
  ["0", 28, null, "cannot tell"],
])("%j against a boat of %s ft", (words, feet, holds, said) => {
  const { holdsBoat, lead, text } = judgeRestriction(words, feet && feet * METERS_PER_FOOT);
  expect([holdsBoat, `${lead} ${text}`]).toEqual([holds, expect.stringContaining(said)]);
});
