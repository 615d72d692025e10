import { z } from "zod";
import { entitlementSchema } from "../entitlement";
import { defineEndpoint } from "./endpoint";

export const getEntitlement = defineEndpoint({
  method: "GET",
  path: "/entitlement",
  access: "account",
  request: z.strictObject({}),
  reply: z.object({ entitlement: entitlementSchema.nullable() }),
});
