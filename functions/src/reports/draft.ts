import { ApiError } from "@core/api/errors";
import { type FactSheet, faultsOf, type ReportDraft } from "@core/trips/report";
import { askModel, ModelError } from "@functions/model/ask";
import * as logger from "firebase-functions/logger";
import type { Model } from "../model/ask";
import { type ReportInput, reportInput, reportTask } from "./task";

const TRIES = 2;

/** Resolves to a draft with no faults. A rejected one goes back to the model once, with the reasons. */
export async function draftReport(model: Model, sheet: FactSheet): Promise<ReportDraft> {
  const [task, input] = [reportTask(sheet), reportInput(sheet)];
  let rejected: ReportInput["rejected"];
  for (let tried = 0; tried < TRIES; tried++) {
    const draft = await askModel(model, task, { ...input, rejected }).catch(nullIfMalformed);
    const faults = draft ? faultsOf(draft, sheet) : ["The reply was not the JSON asked for"];
    if (draft && faults.length === 0) return draft;
    // What follows the colon quotes the draft, which could repeat a user's words.
    logger.warn("A report was rejected", { faults: faults.map((fault) => fault.split(":")[0]) });
    rejected = { draft, faults };
  }
  throw new ApiError("unavailable", "The assistant's draft did not stick to the data.");
}

function nullIfMalformed(error: unknown): null {
  if (error instanceof ModelError && error.failure === "malformed") return null;
  throw error;
}
