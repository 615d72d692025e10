import type { LanguageModel } from "ai";

/** Opens the provider's model. Never a bare name, which the `ai` package would send to its own gateway. */
export type Model = () => Promise<Exclude<LanguageModel, string>>;
