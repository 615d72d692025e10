import { PHOTO_FILES } from "@/logbook/photos";
import { getServices } from "@/services";
import { useAccount } from "@/services/session";
import { attachmentPath } from "@/sync";
import { unique } from "@core/collections";
import { useQuery } from "@tanstack/react-query";

/** A record's photos, and any on this phone whose name was lost to another phone's edit. */
export function usePhotoNames(recordId: string | undefined, named: string[] = []): string[] {
  const { data: files = [] } = useQuery({
    queryKey: [PHOTO_FILES, useAccount()?.uid, recordId],
    queryFn: () => (recordId ? getServices().files.list(attachmentPath(recordId, "")) : []),
  });
  return unique([...named, ...files.filter((name) => name.endsWith(".jpg"))]);
}
