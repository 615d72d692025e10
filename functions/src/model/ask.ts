import { ApiError } from "@core/api/errors";
import type { LanguageModel } from "ai";
import * as logger from "firebase-functions/logger";
import type { z } from "zod";

export interface ModelTask<Reply> {
  /** The name under which the provider sees the reply's schema: letters, digits and underscores. */
  name: string;
  /** The system prompt. It is fixed text: whatever a user wrote belongs in the input. */
  instructions: string;
  /**
   * The reply's schema. Providers' strict modes want every field present, so use `nullable`, never
   * `optional`.
   */
  reply: z.ZodType<Reply>;
  /** The token limit for the reply itself. Room for the model to think is added to it. */
  maxOutputTokens: number;
  /** The time limit for the whole call, its one retry included. */
  timeoutMs: number;
}

/**
 * The output tokens added for the model's thinking. With a report's own tokens, the total stays
 * under the 16,384 that older models accept.
 */
const THINKING_TOKENS = 12_000;

const FAILURES = {
  timeout: "The assistant took too long to answer.",
  busy: "The assistant is busy right now.",
  "cut-short": "The assistant's answer was cut short.",
  malformed: "The assistant's answer could not be used.",
  unreachable: "The assistant could not be reached.",
};
type Failure = keyof typeof FAILURES;

export class ModelError extends ApiError {
  constructor(readonly failure: Failure) {
    super("unavailable", FAILURES[failure]);
  }
}

/** Sends the input as JSON and resolves to a reply that fits the task's schema, or throws a `ModelError`. */
export async function askModel<Reply>(
  openModel: Model,
  task: ModelTask<Reply>,
  input: object,
): Promise<Reply> {
  const [{ generateText, Output }, model] = await Promise.all([import("ai"), openModel()]);
  const abortSignal = AbortSignal.timeout(task.timeoutMs);
  let wasCutShort = false;
  try {
    const { output } = await generateText({
      model,
      system: task.instructions,
      prompt: JSON.stringify(input),
      output: Output.object({ name: task.name, schema: task.reply }),
      maxOutputTokens: task.maxOutputTokens + THINKING_TOKENS,
      maxRetries: 1,
      abortSignal,
      onStepFinish({ finishReason }) {
        wasCutShort = finishReason === "length";
      },
    });
    return output;
  } catch (error) {
    const failure = wasCutShort ? "cut-short" : await classify(error, abortSignal);
    // The error's other fields repeat the request, and with it the user's words.
    logger.error(`The model failed at ${task.name}: ${failure}`, { cause: String(error) });
    throw new ModelError(failure);
  }
}

async function classify(error: unknown, deadline: AbortSignal): Promise<Failure> {
  if (deadline.aborted) return "timeout";
  const { APICallError, RetryError } = await import("ai");
  const last = RetryError.isInstance(error) ? error.lastError : error;
  if (!APICallError.isInstance(last) || last.statusCode === 200) return "malformed";
  return last.statusCode === 429 ? "busy" : "unreachable";
}

/** Opens the provider's model. Never a bare name, which the `ai` package would send to its own gateway. */
export type Model = () => Promise<Exclude<LanguageModel, string>>;
