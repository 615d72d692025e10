import { withAccount } from "@/access/signInGate";
import { type ChosenFile, pickFile, readFile } from "@/saved/importing";
import { readOpenedFile, useOpenedUri } from "@/saved/openedFile";
import { useAccount } from "@/services/session";
import type { BeforeStep } from "@core/util/steps";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { useIsJobRunning, useStepProgress } from "./useSteppedJob";

type Open<Opened> = (file: ChosenFile, beforeStep: BeforeStep) => Promise<Opened>;
type Read<Opened> = (beforeStep: BeforeStep) => Promise<Opened | null>;

/** Holds what `open` makes of the file that the user chooses, and the progress of reading it. */
function useFileReading<Opened>(open: Open<Opened>) {
  const { begin, progress } = useStepProgress("Reading was stopped.");
  const { mutate, reset, data, error, isPending } = useMutation({
    mutationFn: (read: Read<Opened>) => read(begin()),
    gcTime: 0,
  });
  const choose = () =>
    mutate(async (beforeStep) => {
      const file = await pickFile();
      return file && open(file, beforeStep);
    });
  return { file: data, error, isReading: isPending, progress, choose, read: mutate, clear: reset };
}

/** A file that the user chooses after signing in. */
export function useChosenFile<Opened>(open: Open<Opened>) {
  const { file, choose, ...reading } = useFileReading(open);
  return {
    ...reading,
    file: useAccount() && file,
    choose: () => withAccount("Sign in to import your records.", choose),
  };
}

/** The Import sheet's file: one that the user chooses, or one that another app opened in Blueseam. */
export function useImportFile() {
  const [openedUri, isImporting] = [useOpenedUri(), useIsJobRunning()];
  const { read, ...reading } = useFileReading(readFile);
  useEffect(() => {
    if (openedUri && !isImporting) read((beforeStep) => readOpenedFile(openedUri, beforeStep));
  }, [openedUri, isImporting, read]);
  return reading;
}
