import type { Model } from "./ask";

interface Connection {
  baseURL: string;
  apiKey: string;
  modelName: string;
}

/**
 * Renames the adapter's `max_tokens`, which OpenAI has replaced and its reasoning models refuse.
 */
function renameTokenLimit({ max_tokens, ...body }: Record<string, unknown>) {
  return { ...body, max_completion_tokens: max_tokens };
}

/** The protocols that a deployment can choose between. */
export const MODEL_PROVIDERS = {
  async anthropic({ modelName, ...connection }) {
    const { createAnthropic } = await import("@ai-sdk/anthropic");
    return createAnthropic(connection)(modelName);
  },
  async "openai-compatible"({ modelName, ...connection }) {
    const { createOpenAICompatible } = await import("@ai-sdk/openai-compatible");
    const settings = { ...connection, name: "model", supportsStructuredOutputs: true };
    return createOpenAICompatible({ ...settings, transformRequestBody: renameTokenLimit })(
      modelName,
    );
  },
} satisfies Record<string, (connection: Connection) => ReturnType<Model>>;
