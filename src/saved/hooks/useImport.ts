import { type PickedFile, pickFile, planFor, savePlan } from "@/saved/importing";
import { rememberImport, undoImport } from "@/saved/importUndo";
import { readOpenedFile, useOpenedUri } from "@/saved/openedFile";
import { confirm } from "@/ui/Confirm";
import { type ImportChoices, plannedIds } from "@core/saved";
import { keepPreviousData, useIsMutating, useMutation, useQuery } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useId, useRef, useState } from "react";

const SAVING_KEY = ["saveImport"];

function useIsImporting(): boolean {
  return useIsMutating({ mutationKey: SAVING_KEY }) > 0;
}

/** Plans, saves and undoes the import of a file. Closing the sheet stops a save, after asking. */
export function useImport({ name, marks }: PickedFile, choices: ImportChoices) {
  const navigation = useNavigation();
  const [share, setShare] = useState(0);
  const isStopped = useRef(false);
  const planning = useQuery({
    queryKey: ["importPlan", useId(), choices],
    queryFn: () => planFor(marks, choices),
    gcTime: 0,
    staleTime: Infinity,
    structuralSharing: false,
    placeholderData: keepPreviousData,
  });

  const saving = useMutation({
    mutationKey: SAVING_KEY,
    // Planned afresh, since a sync or a failed try may have saved a part since the preview.
    async mutationFn(color: string) {
      const plan = await planFor(marks, choices);
      rememberImport(name, plannedIds(plan));
      await savePlan(plan, color, (done) => {
        setShare(Math.round(done * 100) / 100);
        return !isStopped.current;
      });
      return plan;
    },
    gcTime: 0,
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

  usePreventRemove(saving.isPending, async ({ data }) => {
    isStopped.current = await confirm({
      title: "Stop importing?",
      message: "What has been saved stays. Import the file again to add the rest.",
      confirmLabel: "Stop",
      cancelLabel: "Keep importing",
    });
    if (isStopped.current) navigation.dispatch(data.action);
  });

  return { planning, saving, undoing, share };
}

/** The Import sheet's file: one that the user chooses, or one that another app opened in Blueseam. */
export function useImportFile() {
  const [openedUri, isImporting] = [useOpenedUri(), useIsImporting()];
  const { mutate, reset, data, error, isPending } = useMutation({
    mutationFn: (uri: string | null) => (uri ? readOpenedFile(uri) : pickFile()),
    gcTime: 0,
  });
  useEffect(() => {
    if (openedUri && !isImporting) mutate(openedUri);
  }, [openedUri, isImporting, mutate]);
  return { file: data, error, isReading: isPending, choose: () => mutate(null), clear: reset };
}
