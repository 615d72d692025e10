import { Card } from "@/ui/Card";
import { FigureGrid } from "@/ui/FigureGrid";
import { Text } from "@/ui/Text";
import { RECORD_KINDS } from "@core/records";
import type { ArchiveManifest } from "@core/saved/archive";
import { capitalize } from "es-toolkit/string";

const COUNTED_KINDS = RECORD_KINDS.filter((kind) => kind !== "settings" && kind !== "trackChunks");

interface Props {
  title: string;
  aside: string;
  manifest: ArchiveManifest;
}

/** How many records of each kind an archive holds, and how many photos, the most first. */
export function ArchiveContents({ title, aside, manifest: { records, photos } }: Props) {
  const counts = [
    ...COUNTED_KINDS.map((kind) => ({ kind, count: records[kind] ?? 0 })),
    { kind: "photos", count: photos },
  ];
  const figures = counts
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count)
    .map(({ kind, count }) => ({
      label: capitalize(kind),
      figure: count.toLocaleString("en-US"),
      unit: "",
    }));
  return (
    <Card title={title} aside={aside} icon="folder-zip-outline">
      {figures.length > 0 ? (
        <FigureGrid figures={figures} />
      ) : (
        <Text color="muted">Settings only. There are no records.</Text>
      )}
    </Card>
  );
}
