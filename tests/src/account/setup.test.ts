import { followHomePort } from "@/account/homePort";
import { answerPort, answerSpecies, finishSetup } from "@/account/setup/steps";
import { moveState } from "@/map/camera";
import { chooseHomePort } from "@/preferences";
import { targetSpeciesId } from "@/preferences/targetSpecies";
import { resetAccountState } from "@/services/accountState";
import { storedStatesLoaded } from "@/services/storedState";
import { steeringState } from "@/services/storedStates";
import { portById } from "@core/chart";
import { boundsContain } from "@core/geo";
import { PHONE } from "@tests/support/views";

jest.useFakeTimers();

const settle = () => jest.advanceTimersByTimeAsync(0);
let stop;

async function setUp(portId, speciesId) {
  answerPort(portId);
  answerSpecies(speciesId);
  finishSetup(portById(portId));
  await settle();
}

async function moveTo(portId) {
  chooseHomePort(portId);
  await settle();
}

beforeEach(async () => {
  await storedStatesLoaded();
  resetAccountState();
  stop = followHomePort();
});
afterEach(() => stop());

test.each([
  ["destin-fl", "wahoo"],
  ["westport-wa", "albacore"],
])("after wahoo off Venice, going back and choosing %s leaves %s", (portId, speciesId) => {
  answerPort("venice-la");
  answerSpecies("wahoo");
  answerPort(portId);
  finishSetup(portById(portId));
  expect(targetSpeciesId()).toBe(speciesId);
});

test("a fish from outside the region's list is taken as answered", async () => {
  await setUp("westport-wa", "yellowtail");
  expect(targetSpeciesId()).toBe("yellowtail");
});

test("a new home port moves the map, and replaces only a fish that is not fished there", async () => {
  await setUp("westport-wa", "halibut");
  await moveTo("sitka-ak");
  expect(boundsContain(moveState.destination(PHONE as never), portById("sitka-ak"))).toBe(true);
  expect(targetSpeciesId()).toBe("halibut");
  await moveTo("venice-la");
  expect(targetSpeciesId()).toBe("yellowfin");
});

test("at the helm, the map stays with the boat", async () => {
  await setUp("westport-wa", "albacore");
  steeringState.helm = "on";
  await moveTo("newport-or");
  expect(moveState.destination).toBeNull();
});

test("a stray that was chosen stays along the coast, in setup and after it", async () => {
  answerPort("newport-or");
  answerSpecies("yellowtail");
  answerPort("westport-wa");
  finishSetup(portById("westport-wa"));
  await settle();
  await moveTo("ilwaco-wa");
  expect(targetSpeciesId()).toBe("yellowtail");
});
