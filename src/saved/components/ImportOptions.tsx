import { Card } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { ToggleRow } from "@/ui/Toggle";
import { counted } from "@core/format/units";
import type { ImportChoices } from "@core/saved";

interface Props {
  eastCount: number;
  hasRoutes: boolean;
  choices: ImportChoices;
  onChange(choices: ImportChoices): void;
}

/** Switches for how to read a file's unsigned longitudes and its routes, if it has any. */
export function ImportOptions({ eastCount, hasRoutes, choices, onChange }: Props) {
  if (eastCount === 0 && !hasRoutes) return null;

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
      {hasRoutes &&
        option(
          "keepsRoutesWhole",
          "Keep routes as tracks",
          "Otherwise each of their points becomes a waypoint",
        )}
    </Card>
  );
}
