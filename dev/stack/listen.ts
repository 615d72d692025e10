import { LOOPBACK } from "@dev/addresses";
import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

/** Serves on loopback; with no port, on a free one. */
export async function listen(handler: RequestListener, port = 0) {
  const server = createServer(handler).listen(port, LOOPBACK);
  await once(server, "listening");
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
