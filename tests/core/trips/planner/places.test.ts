import { portById } from "@core/chart";
import { matchPlace, matchPort } from "@core/trips/planner";

test.each([
  ["rockpile", "Stonewall Bank", "westport-wa", true],
  ["rockpile", "Stonewall Bank", "hatteras-nc", false],
  ["rockpile", "Stonewall Bank", "san-diego-ca", false],
  ["the point", "The Point", "hatteras-nc", true],
  ["the point", "The Point", "westport-wa", false],
])("whether “%s” can mean %s at %s: %s", (text, name, portId, isMeant) => {
  const { found, candidates = [found] }: any = matchPlace(text, [], portById(portId));
  expect(candidates.some((place) => place.name === name)).toBe(isMeant);
});

test.each([
  ["Charleston", "westport-wa", "charleston-or"],
  ["Charleston", "miami-fl", "charleston-sc"],
  ["Charleston", "kailua-kona-hi", undefined],
  ["Charleston, SC", "westport-wa", "charleston-sc"],
  ["Hatteras", "westport-wa", "hatteras-nc"],
])("“%s” at %s is the port %s", (text, portId, meant) => {
  const { found }: any = matchPort(text, portById(portId));
  expect(found?.id).toBe(meant);
});
