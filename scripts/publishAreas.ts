import { refusalSchema } from "@core/api/errors";
import { publishLegalAreas } from "@core/api/legalAreas";
import type { LegalData } from "@core/chart/legalSchemas";
import axios, { type AxiosError } from "axios";
import { parseArgs } from "node:util";
import { readAreaFolder } from "./chart/areaFolder";
import { CommandError, runCommand } from "./command";

const USAGE =
  "Usage: BLUESEAM_API_URL=… OPERATOR_KEY=… npm run areas:publish -- FOLDER\n" +
  "       npm run areas:publish -- FOLDER --check";

function summarize({ areas, fathomLines, borders, reefs, nonBindingIds }: LegalData): string {
  const closed = areas.filter(({ status }) => status === "closed").length;
  return [
    `Closed areas: ${closed}`,
    `Restricted areas: ${areas.length - closed}`,
    `Stretches of fathom lines: ${fathomLines.length}`,
    `Borders: ${borders.length}`,
    `Groups of reefs: ${reefs.length}`,
    `Left out, as they do not bind anglers: ${nonBindingIds.join(", ") || "none"}`,
  ].join("\n");
}

async function sendAreas(data: LegalData, apiUrl: string, key: string): Promise<string> {
  const { path, timeoutMs, reply } = publishLegalAreas;
  const options = { headers: { Authorization: `Bearer ${key}` }, timeout: timeoutMs };
  const response = await axios
    .post(path, { data }, { ...options, baseURL: apiUrl })
    .catch((error: AxiosError) => {
      const refusal = refusalSchema.safeParse(error.response?.data).data?.error;
      throw new CommandError(
        refusal
          ? `The server refused: ${refusal.message}`
          : `Blueseam's server did not answer at ${apiUrl}: ${error.message || error.code}.`,
      );
    });
  const version = reply.safeParse(response.data).data?.version;
  if (!version) throw new CommandError(`${apiUrl} is not Blueseam's server.`);
  return version;
}

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { check: { type: "boolean" } },
  });
  if (positionals.length !== 1) throw new CommandError(USAGE);
  const data = readAreaFolder(positionals[0]);
  console.log(summarize(data));
  if (values.check) return;

  const apiUrl = process.env.BLUESEAM_API_URL;
  const key = process.env.OPERATOR_KEY;
  if (!apiUrl || !key) throw new CommandError(`Nothing was published.\n${USAGE}`);
  console.log(`Published version ${await sendAreas(data, apiUrl, key)}.`);
});
