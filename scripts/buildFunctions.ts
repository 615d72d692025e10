import { buildSync } from "esbuild";
import { FUNCTIONS_BUNDLE } from "./functionsBundle";

buildSync({ ...FUNCTIONS_BUNDLE, logLevel: "info" });
