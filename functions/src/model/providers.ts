import type { Model } from "./model";

interface Connection {
  baseURL: string;
  apiKey: string;
  modelName: string;
}

/** The protocols that a deployment can choose between. */
export const PROVIDERS = {
  async anthropic({ modelName, ...connection }) {
    const { createAnthropic } = await import("@ai-sdk/anthropic");
    return createAnthropic(connection)(modelName);
  },
  async "openai-compatible"({ modelName, ...connection }) {
    const { createOpenAICompatible } = await import("@ai-sdk/openai-compatible");
    const settings = { ...connection, name: "model", supportsStructuredOutputs: true };
    return createOpenAICompatible(settings)(modelName);
  },
} satisfies Record<string, (connection: Connection) => ReturnType<Model>>;
