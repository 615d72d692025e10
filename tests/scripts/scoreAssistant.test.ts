import { questionSchema } from "@core/trips/planner/question";
import { startModelProvider } from "@tests/support/modelProvider";
import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { applyLabel, gradeModel, readLabelledMessages } from "../../scripts/assistant/scoring";

// The provider here plays back set readings. These tests check the scoring, and score no model.
jest.mock("firebase-functions/logger");

const MESSAGES = readLabelledMessages();
const labelOf = (text) => MESSAGES.find(({ message }) => message === text);

let provider;
beforeAll(async () => (provider = await startModelProvider()));
afterAll(() => provider.close());

test("a hundred different messages cover every topic, and each label reads as it says", async () => {
  expect(new Set(MESSAGES.map(({ message }) => message)).size).toBe(100);
  const topics = MESSAGES.flatMap(({ reading }) => reading.question?.topic ?? []);
  expect(new Set(topics)).toEqual(new Set(questionSchema.shape.topic.options));
  const turnedBack = [];
  for (const labelled of MESSAGES)
    if ((await applyLabel(labelled)).reply) turnedBack.push(labelled);
  expect(turnedBack).toEqual(MESSAGES.filter(({ reading }) => reading.unclear));
});

const EBB = labelOf("when is the ebb?").reading.question;
test.each([
  ["how about sunday?", { time: "05:30" }, []],
  ["salmon instead", { species: ["coho", "chinook"] }, []],
  ["when is the ebb?", { question: { ...EBB, ports: ["Westport WA"], dates: ["2027-08-21"] } }, []],
  [
    "when is the ebb?",
    { question: { ...EBB, dates: ["2027-08-22"] } },
    [/^dates is \["2027-08-22"\]/],
  ],
  ["when is the ebb?", { question: { ...EBB, ports: ["Ilwaco"] } }, [/^portId is "ilwaco-wa"/]],
  ["when is the ebb?", { question: null }, [/^action is "plan", not "answer ebb"/]],
  ["how about sunday?", { date: "2027-08-23" }, [/^departure is/]],
  ["is it safe", { unclear: "topic" }, [/^text is/]],
  ["is it safe", { unclear: "whatever" }, [/^no reading \(malformed\)/]],
])("%j read with %j has these faults: %j", async (message, changes, faults) => {
  provider.play({ ...labelOf(message).reading, ...changes });
  const [grade] = await gradeModel(provider.model("anthropic"), [labelOf(message)]);
  expect(grade.faults).toEqual(faults.map((fault) => expect.stringMatching(fault)));
});

describe("the command", () => {
  function run(settings = {}) {
    const env = {
      ...process.env,
      MODEL_PROVIDER: "openai-compatible",
      MODEL_BASE_URL: provider.connection.baseURL,
      MODEL_API_KEY: provider.connection.apiKey,
      MODEL_NAME: "playback",
      ...settings,
    };
    const args = ["--import", "tsx", "scripts/scoreAssistant.ts"];
    return promisify(execFile)(process.execPath, args, { env }).catch((failure) => failure);
  }
  const missing = (isMissed) => (input) => {
    const { reading } = labelOf(input.message);
    return isMissed(input.message) ? { ...reading, question: null } : reading;
  };

  test("scores the configured model, and lists its misses", async () => {
    provider.play(missing((message) => message === "whens slack"));
    const { code, stdout } = await run();
    expect(stdout).toMatch(
      /^Missed "whens slack": action is "plan".*Questions, ebb: 7 of 8.*playback: 99 of 100\n$/s,
    );
    expect([code, provider.requests.length]).toEqual([undefined, 100]);
  }, 120_000);

  test("fails a model that misses over a tenth", async () => {
    provider.play(missing(() => true));
    expect(await run()).toMatchObject({
      code: 1,
      stdout: expect.stringContaining("playback: 49 of 100"),
    });
  }, 120_000);

  test("names a missing setting", async () => {
    expect(await run({ MODEL_NAME: "" })).toMatchObject({
      code: 1,
      stderr: expect.stringContaining("The setting MODEL_NAME is missing."),
    });
  }, 120_000);
});
