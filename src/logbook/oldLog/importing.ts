import { homePort } from "@/preferences/ports";
import { type ChosenFile, readBytes, yieldToScreen } from "@/saved/importing";
import { currentTime } from "@/services";
import { loadRecords, readRecords } from "@/sync";
import { openOldLog, planLogImport, type SheetAnswers } from "@core/saved/oldLog";

/** Opens a spreadsheet of catches. `plan` reads it by the angler's answers, and finds what is new in it. */
export async function openLogFile(file: ChosenFile) {
  const readOldLog = await openOldLog(await readBytes(file), {
    home: homePort(),
    now: currentTime(),
    pause: yieldToScreen,
  });

  async function plan(answers: SheetAnswers) {
    await loadRecords();
    await yieldToScreen();
    const log = await readOldLog(answers);
    const saved = {
      catches: readRecords("catches"),
      observations: readRecords("observations"),
      days: readRecords("days"),
    };
    return { ...planLogImport(log, saved), log };
  }
  return { name: file.name, plan };
}

export type LogFile = Awaited<ReturnType<typeof openLogFile>>;
