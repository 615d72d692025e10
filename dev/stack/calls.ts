import type { Endpoint } from "@core/api/endpoint";
import type { Route } from "@functions/http/route";
import { createServer } from "@functions/http/server";
import axios from "axios";
import express, { json, urlencoded } from "express";
import type { Auth } from "firebase-admin/auth";
import { listen } from "./listen";
import type { TestAccount } from "./testAccounts";

/** Resolves to `{ status, data, headers }` whatever the status. A guest has no account. */
export const callerAt =
  (baseURL: string) =>
  (endpoint: Endpoint, input: unknown = {}, account?: TestAccount, headers = {}) =>
    axios({
      baseURL,
      url: endpoint.path,
      method: endpoint.method,
      [endpoint.method === "GET" ? "params" : "data"]: input,
      headers: { ...(account && { Authorization: `Bearer ${account.idToken}` }), ...headers },
      responseType: endpoint.replyType === "bytes" ? "arraybuffer" : "json",
      maxRedirects: 0,
      timeout: 120_000,
      validateStatus: null,
    });

/** Serves routes from this process, as one instance of the function does. */
export function serveInProcess(auth: Auth, routes: readonly Route[]) {
  // Cloud Functions parses bodies, and keeps the raw bytes, before our server sees a request.
  const parsing = {
    limit: "32mb",
    verify: (request: object, _response: object, rawBody: Buffer) =>
      Object.assign(request, { rawBody }),
  };
  return listen(express().use(json(parsing), urlencoded(parsing), createServer(auth, routes)));
}
