import { Card } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { ToggleRow } from "@/ui/Toggle";
import type { Marks } from "@core/exchange";
import { counted } from "@core/format/units";
import { type ImportChoices, seemsToLackWest } from "@core/saved";
import { useMemo } from "react";

interface Props {
  marks: Marks;
  choices: ImportChoices;
  onChange(choices: ImportChoices): void;
}

/** Switches for how to read a file's unsigned longitudes and its routes, if it has any. */
export function ImportOptions({ marks, choices, onChange }: Props) {
  const eastCount = useMemo(() => marks.waypoints.filter(seemsToLackWest).length, [marks]);
  if (eastCount === 0 && marks.routes.length === 0) return null;

  const option = (name: keyof ImportChoices, title: string, detail?: string) => (
    <ToggleRow
      label={title}
      detail={detail}
      value={choices[name]}
      onChange={(on) => onChange({ ...choices, [name]: on })}
    />
  );
  return (
    <Card>
      {eastCount > 0 && (
        <>
          <Notice
            tone="caution"
            lead={`${counted(eastCount, "longitude")} with no W or minus sign.`}
          >
            As written, that is the other side of the world.
          </Notice>
          {option("addsWest", "Read as west")}
        </>
      )}
      {marks.routes.length > 0 &&
        option(
          "keepsRoutesWhole",
          "Keep routes as tracks",
          "Otherwise each of their points becomes a waypoint",
        )}
    </Card>
  );
}
