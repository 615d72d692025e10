import { retryPhotos, useUploadFailure } from "@/logbook/photoSync";
import { useUnsentPhotoCount } from "@/logbook/unsentPhotos";
import { skipBackoff } from "@/services/backoff";
import { Notice } from "@/ui/Notice";
import { counted } from "@core/format/units";
import type { Catch, Observation } from "@core/records";

const TRY_AGAIN = {
  label: "Try again",
  onPress() {
    skipBackoff();
    void retryPhotos();
  },
};

/** Says that some of a record's photos are only on this phone, and why. */
export function UnsentPhotosNotice({ record }: { record: Catch | Observation }) {
  const count = useUnsentPhotoCount(record);
  const failure = useUploadFailure();
  if (count === 0) return null;
  return (
    <Notice
      tone={failure ? "error" : "info"}
      lead={`${counted(count, "photo")} not synced yet.`}
      action={failure ? TRY_AGAIN : undefined}
    >
      {failure ?? "Photos go while the app is open and has a signal."}
    </Notice>
  );
}
