// Prints a day of Tofino's tides, for a test that runs it as the deployed functions are run.
import { portById } from "@core/chart";
import { DAY_MS } from "@core/time";
import { neapsTides } from "@functions/conditions/feeds/harmonics";

const start = Date.UTC(2027, 7, 14);
void neapsTides
  .predict(portById("tofino-bc"), { start, end: start + DAY_MS })
  .then((heights) => process.stdout.write(JSON.stringify(heights)));
