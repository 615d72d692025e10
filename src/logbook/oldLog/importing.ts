import { homePort } from "@/preferences/ports";
import { type ChosenFile, readBytes } from "@/saved/importing";
import { currentTime } from "@/services";
import { loadRecords, readRecords } from "@/sync";
import { openOldLog, planLogImport, type SheetAnswers } from "@core/saved/oldLog";
import { type BeforeStep, phaseOf } from "@core/util/steps";

/** Opens a spreadsheet of catches. `plan` reads it by the angler's answers, and finds what is new in it. */
export async function openLogFile(file: ChosenFile, whileOpening: BeforeStep) {
  const setting = { home: homePort(), now: currentTime() };
  const readOldLog = await openOldLog(await readBytes(file), setting, whileOpening);

  async function plan(answers: SheetAnswers, beforeStep: BeforeStep) {
    await loadRecords();
    const log = await readOldLog(answers, beforeStep);
    const saved = {
      catches: readRecords("catches"),
      observations: readRecords("observations"),
      days: readRecords("days"),
    };
    return { ...(await planLogImport(log, saved, phaseOf(beforeStep, 1, 1))), log };
  }
  return { name: file.name, plan };
}

export type LogFile = Awaited<ReturnType<typeof openLogFile>>;
