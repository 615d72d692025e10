import { PORTS } from "@dev/stack/place";
import type { StandIn } from "@dev/stack/standIn";
import { appleTokenServer } from "./appleTokens";
import { startMailServer } from "./mailServer";
import { providerPages } from "./providerPage";
import { applePrivateKey, DEV_APPLE } from "./services";

/** Plays the mail server, Apple's and Google's sign-in pages, and Apple's token server. */
export const serveAuth: StandIn = async ({ server }) => {
  const inbox = await startMailServer(PORTS.smtp);
  server.get("/mail", (_request, response) => response.json(inbox));

  const apple = appleTokenServer(DEV_APPLE);
  applePrivateKey.set(apple.privateKey);
  server.use("/apple", apple.router);
  server.get("/apple/grants/:user", ({ params }, response) =>
    response.json(apple.hasGrant(params.user)),
  );
  server.use("/oauth", providerPages(apple.issueCode));
};
