import type { StandIn } from "@dev/stack/standIn";
import { isModelDown } from "./outage";

export const serveModel: StandIn = async ({ server }) => {
  server.post("/model", ({ body }, response) => {
    isModelDown.set(body.down);
    response.json(body);
  });
};
