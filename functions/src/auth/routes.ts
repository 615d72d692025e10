import { APP_PATHS, appLinkInState } from "@core/account/signIn";
import {
  checkDeletion,
  deleteAccount,
  openSignInLink,
  redeemSignInCode,
  relayProviderReply,
  sendSignInCode,
} from "@core/api/account";
import { accountRoute, type Route, route } from "@functions/http/route";
import type { Platform } from "@functions/platform";
import type { Request } from "express";
import { ipKeyGenerator } from "express-rate-limit";
import { revokeAppleGrant, storeAppleGrant } from "./appleGrants";
import { openAppPage, requireAppLink } from "./appLinks";
import { type Applicant, spendCode } from "./codes";
import { isAccountDeleted, removeAccount } from "./deletion";
import { accountOfProvenEmail } from "./emailAccounts";
import { rememberPhone } from "./mailLimits";
import { sendCode } from "./sendCode";
import type { AuthServices } from "./services";

function toApplicant(
  { email, phoneKey }: { email: string; phoneKey?: string },
  request: Request,
): Applicant {
  const network = ipKeyGenerator(request.ip ?? "");
  return { email, phone: phoneKey ?? network, network };
}

export function authRoutes(platform: Platform, services: AuthServices): Route[] {
  const signInLink = (link: string) =>
    requireAppLink(services, { link, path: APP_PATHS.signIn, field: "appLink" });

  return [
    route(sendSignInCode, async ({ input, request }) => {
      await sendCode(platform, services, toApplicant(input, request), signInLink(input.appLink));
      return {};
    }),
    route(openSignInLink, async ({ input, response }) => {
      response.send(openAppPage(signInLink(input.appLink)));
    }),
    route(redeemSignInCode, async ({ input, request }) => {
      const applicant = toApplicant(input, request);
      await spendCode(platform, services.secret(), applicant, input.code);
      const uid = await accountOfProvenEmail(platform.auth, input.email);
      await rememberPhone(platform, services.secret(), applicant, uid);
      return { customToken: await platform.auth.createCustomToken(uid) };
    }),
    route(relayProviderReply, async ({ input: { code, ...reply }, response }) => {
      const link = appLinkInState(reply.state);
      requireAppLink(services, { link, path: APP_PATHS.providerReply, field: "state" });
      if (code) await storeAppleGrant(platform, services, code);
      response.redirect(303, `${link}#${new URLSearchParams(reply)}`);
    }),
    accountRoute(deleteAccount, async ({ uid }) => {
      const isRevoked = await revokeAppleGrant(platform, services, uid);
      await removeAccount(platform, uid);
      return { isAppleGrantLeft: !isRevoked };
    }),
    route(checkDeletion, async ({ input }) => ({
      isDeleted: await isAccountDeleted(platform, input.accountId),
    })),
  ];
}
