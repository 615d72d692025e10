import { planFor, savePlan } from "@/saved/importing";
import { confirm } from "@/ui/Confirm";
import type { Marks } from "@core/exchange";
import type { ImportChoices } from "@core/saved";
import { keepPreviousData, useMutation, useQuery } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useId, useRef, useState } from "react";

/** The plan for a file that has been read, and the saving of it. Closing the sheet stops that. */
export function useImport(marks: Marks, choices: ImportChoices) {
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
    // Planned afresh, since a sync or a failed try may have saved a part since the preview.
    async mutationFn(color: string) {
      const plan = await planFor(marks, choices);
      await savePlan(plan, color, (done) => {
        setShare(Math.round(done * 100) / 100);
        return !isStopped.current;
      });
      return plan;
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

  return { planning, saving, share };
}
