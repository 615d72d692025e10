import { type ImportedIds, rememberImport, undoImport } from "@/saved/importUndo";
import { type BeforeStep, phaseOf } from "@core/util/steps";
import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { useId } from "react";
import { useSteppedJob, useStepProgress } from "./useSteppedJob";

/** The part of an import's time that planning takes. */
const PLANNING_SHARE = 0.25;

interface Importer<Plan> {
  fileName: string;
  /** The user's choices in the preview. The file is planned again when they change. */
  choices: object;
  plan(beforeStep: BeforeStep): Promise<Plan>;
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
  const checking = useStepProgress("Checking was stopped.");
  const planning = useQuery({
    queryKey: ["importPlan", useId(), choices],
    queryFn: () => plan(checking.begin()),
    retry: false,
    gcTime: 0,
    staleTime: Infinity,
    structuralSharing: false,
    placeholderData: keepPreviousData,
  });

  // Planned afresh, since a sync or a failed try may have saved a part since the preview.
  const { job: saving, progress } = useSteppedJob<Plan>("import", async (_, beforeStep) => {
    const planned = await plan(phaseOf(beforeStep, 0, PLANNING_SHARE));
    rememberImport(fileName, idsOf(planned));
    await save(planned, phaseOf(beforeStep, PLANNING_SHARE, 1)).catch(async (error) => {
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
