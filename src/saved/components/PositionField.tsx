import { FormField, type TextBinding } from "@/ui/FormField";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { isAtSea, nearestPort } from "@core/chart";
import type { LatLon } from "@core/geo";
import { formatPosition, formatRangeAndBearing } from "@core/navigationText";
import { typedPositionSchema } from "@core/position";
import { seemsToLackWest } from "@core/saved";
import { roundPosition } from "@core/tracks";

/** Says where the typed position lies, so that a slip shows before it is saved. */
export function PositionField({ field }: { field: TextBinding }) {
  const typed = field.state.value;
  const point = typedPositionSchema.safeParse(typed).data;
  const makeWest = ({ lat, lon }: LatLon) => field.handleChange(`${lat}, ${-lon}`);

  return (
    <>
      <FormField
        field={field}
        label="Position"
        placeholder="46 54.3N 124 45.2W"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {point &&
        (seemsToLackWest(point) ? (
          <Notice
            tone="caution"
            lead="This longitude is east."
            action={{ label: "Make it west", onPress: () => makeWest(roundPosition(point)) }}
          >
            That puts it on the other side of the world.
          </Notice>
        ) : (
          <Text variant="small" color="muted">
            {describe(point, typed)}
          </Text>
        ))}
    </>
  );
}

function describe(point: LatLon, typed: string): string {
  const port = nearestPort(point);
  const reading = formatPosition(point) === typed ? "" : `${formatPosition(point)}\n`;
  return `${reading}${isAtSea(point) ? "" : "On land, "}${formatRangeAndBearing(port, point)} from ${port.name}`;
}
