import { pickFile, readFile } from "@/saved/importing";
import { type ImportedIds, rememberImport, undoImport } from "@/saved/importUndo";
import { readOpenedFile, useOpenedUri } from "@/saved/openedFile";
import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useId } from "react";
import { type BeforeStep, useIsJobRunning, useSteppedJob } from "./useSteppedJob";

interface Importer<Plan> {
  fileName: string;
  /** The user's choices in the preview. The file is planned again when they change. */
  choices: object;
  plan(): Promise<Plan>;
  idsOf(plan: Plan): ImportedIds;
  save(plan: Plan, beforeStep: BeforeStep): Promise<void>;
}

/** Plans, saves and undoes the import of a file. */
export function useImport<Plan extends object>({
  fileName,
  choices,
  plan,
  idsOf,
  save,
}: Importer<Plan>) {
  const planning = useQuery({
    queryKey: ["importPlan", useId(), choices],
    queryFn: plan,
    gcTime: 0,
    staleTime: Infinity,
    structuralSharing: false,
    placeholderData: keepPreviousData,
  });

  // Planned afresh, since a sync or a failed try may have saved a part since the preview.
  const { job: saving, progress } = useSteppedJob<Plan>("import", async (_, beforeStep) => {
    const planned = await plan();
    rememberImport(fileName, idsOf(planned));
    await save(planned, beforeStep).catch(async (error) => {
      await planning.refetch();
      throw error;
    });
    return planned;
  });

  const undoing = useMutation({
    mutationFn: undoImport,
    async onSuccess(isUndone) {
      if (!isUndone) return;
      await planning.refetch();
      saving.reset();
    },
    gcTime: 0,
  });

  return {
    planning,
    saving,
    undoing,
    progress,
    plan: saving.data ?? planning.data,
    savedIds: saving.data && idsOf(saving.data),
    /** Whether the preview's choices can still be changed. */
    isOpen: !saving.isPending && !saving.isSuccess,
  };
}

export type ImportState = ReturnType<typeof useImport<object>>;

async function pickMarks() {
  const file = await pickFile();
  return file && readFile(file);
}

/** The Import sheet's file: one that the user chooses, or one that another app opened in Blueseam. */
export function useImportFile() {
  const [openedUri, isImporting] = [useOpenedUri(), useIsJobRunning()];
  const { mutate, reset, data, error, isPending } = useMutation({
    mutationFn: (uri: string | null) => (uri ? readOpenedFile(uri) : pickMarks()),
    gcTime: 0,
  });
  useEffect(() => {
    if (openedUri && !isImporting) mutate(openedUri);
  }, [openedUri, isImporting, mutate]);
  return { file: data, error, isReading: isPending, choose: () => mutate(null), clear: reset };
}
