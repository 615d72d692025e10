import type { Endpoint } from "@core/api/endpoint";
import type { Request, Response } from "express";
import type { z } from "zod";

export interface Call<Input = unknown> {
  input: Input;
  /** The caller, from the verified ID token and never from the request's body. Null for a guest. */
  uid: string | null;
  request: Request;
  /** For setting headers. A handler may also send its own reply, such as a redirect. */
  response: Response;
}

export interface Route {
  endpoint: Endpoint;
  handle(call: Call): Promise<unknown>;
}

export function route<In extends z.ZodType, Out extends z.ZodType>(
  endpoint: Endpoint<In, Out>,
  handle: (call: Call<z.output<In>>) => Promise<z.input<Out>>,
): Route {
  return { endpoint, handle };
}

/** A route whose endpoint admits no guests, so its handler always has a uid. */
export function accountRoute<In extends z.ZodType, Out extends z.ZodType>(
  endpoint: Endpoint<In, Out>,
  handle: (call: Call<z.output<In>> & { uid: string }) => Promise<z.input<Out>>,
): Route {
  if (endpoint.access !== "account") throw new Error(`${endpoint.path} admits guests.`);
  return { endpoint, handle };
}
