import { keysOf } from "@core/util/collections";
import { requireSetting } from "@functions/settings";
import type { Model } from "./ask";
import { MODEL_PROVIDERS } from "./providers";

export const MODEL_SECRETS = ["MODEL_PROVIDER", "MODEL_BASE_URL", "MODEL_API_KEY", "MODEL_NAME"];

export const realModel: Model = async () => {
  const names = keysOf(MODEL_PROVIDERS);
  const provider = names.find((name) => name === requireSetting("MODEL_PROVIDER"));
  if (!provider) throw new Error(`The setting MODEL_PROVIDER must be ${names.join(" or ")}.`);
  return MODEL_PROVIDERS[provider]({
    baseURL: requireSetting("MODEL_BASE_URL"),
    apiKey: requireSetting("MODEL_API_KEY"),
    modelName: requireSetting("MODEL_NAME"),
  });
};
