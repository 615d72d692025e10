import { z } from "zod";
import { keysOf } from "../util/collections";

export const STATUS_OF_REFUSAL = {
  invalid: 400,
  "sign-in-required": 401,
  "pro-required": 403,
  forbidden: 403,
  "not-found": 404,
  conflict: 409,
  "too-large": 413,
  "too-many": 429,
  internal: 500,
  unavailable: 503,
};
export type RefusalCode = keyof typeof STATUS_OF_REFUSAL;

export const refusalSchema = z.object({
  error: z.object({
    // A code that only a newer server knows is read as a temporary fault. Its message is still
    // shown.
    code: z.string().pipe(z.enum(keysOf(STATUS_OF_REFUSAL)).catch("internal")),
    message: z.string(),
    field: z.string().optional(),
  }),
});

/** The server's refusal: thrown by a handler, and again in the app. The message is for the user. */
export class ApiError extends Error {
  constructor(
    readonly code: RefusalCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

/** Whether the server failed, rather than refused, so that the same request may work later. */
export function isServerFault(error: unknown): boolean {
  return error instanceof ApiError && STATUS_OF_REFUSAL[error.code] >= 500;
}

/** Parses outside input, or refuses it and names the first bad field. */
export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const path = issue.code === "unrecognized_keys" ? [...issue.path, issue.keys[0]] : issue.path;
  const field = path.join(".") || "request";
  throw new ApiError("invalid", `${field}: ${issue.message}`, field);
}
