import { sharedValue } from "@dev/stack/sharedValue";

export const isModelDown = sharedValue("model-down", false);
