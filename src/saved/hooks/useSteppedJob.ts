import { yieldToScreen } from "@/saved/importing";
import { currentUid } from "@/services/session";
import { confirm } from "@/ui/Confirm";
import { ImportError } from "@core/exchange";
import { useIsMutating, useMutation } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef, useState } from "react";

const JOB_KEY = ["steppedJob"];
const IF_STOPPED = {
  import: "What has been saved stays. Import the file again to add the rest.",
  export: "No file will be made.",
};

/** Reports the share done. It throws once the user has stopped the job, or its account has left. */
export type BeforeStep = (share: number) => Promise<void>;

export function useIsJobRunning(): boolean {
  return useIsMutating({ mutationKey: JOB_KEY }) > 0;
}

/** A long import or export, with its progress. Closing its sheet stops it, after asking. */
export function useSteppedJob<Result, Input = void>(
  verb: keyof typeof IF_STOPPED,
  run: (input: Input, beforeStep: BeforeStep) => Promise<Result>,
) {
  const navigation = useNavigation();
  const [share, setShare] = useState(0);
  const isStopped = useRef(false);
  const job = useMutation({
    mutationKey: JOB_KEY,
    mutationFn(input: Input) {
      const uid = currentUid();
      isStopped.current = false;
      setShare(0);
      return run(input, async (done) => {
        await yieldToScreen();
        if (isStopped.current || currentUid() !== uid)
          throw new ImportError(`The ${verb} was stopped.`);
        setShare(Math.round(done * 100) / 100);
      });
    },
    gcTime: 0,
  });

  usePreventRemove(job.isPending, async ({ data }) => {
    isStopped.current = await confirm({
      title: `Stop ${verb}ing?`,
      message: IF_STOPPED[verb],
      confirmLabel: "Stop",
      cancelLabel: `Keep ${verb}ing`,
    });
    if (isStopped.current) navigation.dispatch(data.action);
  });

  function onCancel() {
    isStopped.current = true;
  }
  return { job, progress: { share, onCancel } };
}
