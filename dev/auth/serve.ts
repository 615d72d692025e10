import { PORTS } from "@dev/stack/place";
import type { StandIn } from "@dev/stack/standIn";
import { startMailServer } from "./mailServer";
import { providerPages } from "./providerPage";

export const serveAuth: StandIn = async ({ server }) => {
  const inbox = await startMailServer(PORTS.smtp);
  server.get("/mail", (_request, response) => response.json(inbox));
  server.use("/oauth", providerPages);
};
