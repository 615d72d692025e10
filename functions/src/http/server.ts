import { ApiError, parseOrRefuse, STATUS_OF_REFUSAL } from "@core/api/errors";
import { ping } from "@core/api/ping";
import { MINUTE_MS } from "@core/time";
import compression from "compression";
import express, { type ErrorRequestHandler, type Express, type RequestHandler } from "express";
import { rateLimit } from "express-rate-limit";
import type { Auth } from "firebase-admin/auth";
import type { Request as FunctionRequest } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";
import { callerOf } from "./callerLimit";
import { identify } from "./identify";
import { type Route, route as defineRoute } from "./route";

const PING = defineRoute(ping, async () => ({ name: "blueseam" as const }));

/** Serves the routes, each behind its endpoint's size limit, access rule, rate limit and schema. */
export function createServer(auth: Auth, routes: readonly Route[]): Express {
  const server = express();
  server.disable("x-powered-by");
  // Google's front end appends the caller's address; anything before it is the caller's own claim.
  server.set("trust proxy", 1);
  server.use(compression());
  for (const route of [PING, ...routes]) {
    const { method, path } = route.endpoint;
    server[method === "GET" ? "get" : "post"](
      path,
      admit(auth, route),
      throttle(route),
      answer(route),
    );
  }
  server.use(() => {
    throw new ApiError("not-found", "There is no such endpoint.");
  });
  server.use(refuse);
  return server;
}

function admit(auth: Auth, { endpoint }: Route): RequestHandler {
  return async (request, response, next) => {
    const bodyBytes = (request as Partial<FunctionRequest>).rawBody?.length ?? 0;
    if (Math.max(bodyBytes, request.url.length) > endpoint.maxRequestBytes) {
      const message = `The request is over the limit of ${endpoint.maxRequestBytes} bytes.`;
      throw new ApiError("too-large", message, "request");
    }
    response.locals.uid = await identify(auth, endpoint, request);
    next();
  };
}

/**
 * Applies an endpoint's rate limit, counted in each instance's memory. Limits that must be exact
 * use Firestore instead.
 */
function throttle({ endpoint }: Route): RequestHandler {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: endpoint.callsPerMinute,
    standardHeaders: true,
    legacyHeaders: false,
    keyGenerator: (request, response) => callerOf(response.locals.uid, request),
    handler: (_request, _response, next) =>
      next(new ApiError("too-many", "Too many requests. Try again in a minute.")),
  });
}

function answer({ endpoint, handle }: Route): RequestHandler {
  return async (request, response) => {
    const input = parseOrRefuse(
      endpoint.request,
      endpoint.method === "GET" ? request.query : request.body,
    );
    response.set("Cache-Control", "private, no-store");
    const result = await handle({ input, uid: response.locals.uid, request, response });
    if (response.headersSent) return;
    // Parsing drops whatever the reply's schema does not name, so nothing leaks by accident.
    const reply = endpoint.reply.parse(result);
    if (reply instanceof Uint8Array) response.type("application/zip").send(Buffer.from(reply));
    else response.json(reply);
  };
}

const refuse: ErrorRequestHandler = (error, request, response, _next) => {
  const isRefusal = error instanceof ApiError;
  if (!isRefusal) logger.error(`${request.method} ${request.path} failed`, error);
  const { code, message, field } = isRefusal
    ? error
    : new ApiError("internal", "Something went wrong on our side. Try again.");
  response
    .status(STATUS_OF_REFUSAL[code])
    .set("Cache-Control", "no-store")
    .json({ error: { code, message, field } });
};
