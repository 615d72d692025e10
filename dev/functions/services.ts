import { devAuthServices } from "@dev/auth/services";
import { devBillingServices } from "@dev/billing/services";
import { devConditionsServices } from "@dev/conditions/services";
import { scriptedModel } from "@dev/model";
import type { ServerServices } from "@functions/routes";

export const devServices: ServerServices = {
  auth: devAuthServices,
  billing: devBillingServices,
  conditions: devConditionsServices,
  model: scriptedModel,
  operatorKey: () => "the-operator-key-for-development-only",
};
