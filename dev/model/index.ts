import type { Model } from "@functions/model/ask";
import { isModelDown } from "./outage";
import { reportScript } from "./report";
import type { Script } from "./script";
import { tripIntentScript } from "./tripIntent";

const SCRIPTS: Script<unknown>[] = [tripIntentScript, reportScript];

const NO_USAGE = {
  inputTokens: { total: 0, noCache: 0, cacheRead: 0, cacheWrite: 0 },
  outputTokens: { total: 0, text: 0, reasoning: 0 },
};

/**
 * A model that answers from scripts. It replaces only the provider: prompts, validation and
 * failures are the ones that ship.
 */
export const scriptedModel: Model = async () => {
  const [{ APICallError }, { MockLanguageModelV3 }] = await Promise.all([
    import("ai"),
    import("ai/test"),
  ]);
  return new MockLanguageModelV3({
    async doGenerate({ prompt, responseFormat }) {
      const task = responseFormat?.type === "json" && responseFormat.name;
      const script = SCRIPTS.find((candidate) => candidate.task === task);
      const [input] = prompt.flatMap((message) => (message.role === "user" ? message.content : []));
      if (isModelDown.get() || !script || input.type !== "text") {
        const message = `The scripted model is down, or has no script for ${task}.`;
        throw new APICallError({ message, url: "", requestBodyValues: {} });
      }
      return {
        content: [{ type: "text", text: JSON.stringify(script.answer(JSON.parse(input.text))) }],
        finishReason: { unified: "stop", raw: undefined },
        usage: NO_USAGE,
        warnings: [],
      };
    },
  });
};
