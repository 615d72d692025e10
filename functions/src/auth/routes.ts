import {
  checkDeletion,
  deleteAccount,
  openSignInLink,
  redeemSignInCode,
  relayProviderReply,
  sendSignInCode,
  syncUser,
} from "@core/api/account";
import { APP_PATHS, appLinkInState } from "@core/signIn";
import { accountRoute, type Route, route } from "@functions/http/route";
import type { Platform } from "@functions/platform";
import { ipKeyGenerator } from "express-rate-limit";
import { openAppPage, requireAppLink } from "./appLinks";
import { spendCode } from "./codes";
import { isAccountDeleted, removeAccount } from "./deletion";
import { accountOfProvenEmail } from "./emailAccounts";
import { sendCode } from "./sendCode";
import type { AuthServices } from "./services";
import { mergeUser } from "./user";

export function authRoutes(platform: Platform, services: AuthServices): Route[] {
  const signInLink = (link: string) =>
    requireAppLink(services, { link, path: APP_PATHS.signIn, field: "appLink" });

  return [
    route(sendSignInCode, async ({ input, request }) => {
      await sendCode(platform, services, {
        email: input.email,
        caller: ipKeyGenerator(request.ip ?? ""),
        appLink: signInLink(input.appLink),
      });
      return {};
    }),
    route(openSignInLink, async ({ input, response }) => {
      response.send(openAppPage(signInLink(input.appLink)));
    }),
    route(redeemSignInCode, async ({ input }) => {
      await spendCode(platform, services.secret(), input);
      const uid = await accountOfProvenEmail(platform.auth, input.email);
      return { customToken: await platform.auth.createCustomToken(uid) };
    }),
    route(relayProviderReply, async ({ input, response }) => {
      const link = appLinkInState(input.state);
      requireAppLink(services, { link, path: APP_PATHS.providerReply, field: "state" });
      response.redirect(303, `${link}#${new URLSearchParams(input)}`);
    }),
    accountRoute(syncUser, async ({ uid, input }) => ({
      user: await mergeUser(platform, uid, input),
    })),
    accountRoute(deleteAccount, async ({ uid }) => {
      await removeAccount(platform, uid);
      return {};
    }),
    route(checkDeletion, async ({ input }) => ({
      isDeleted: await isAccountDeleted(platform, input.accountId),
    })),
  ];
}
