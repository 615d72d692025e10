import { Text } from "@/ui/Text";

/** What a card says in place of data that cannot be had. */
export function Unavailable({ advice }: { advice: string }) {
  return (
    <Text variant="small" color="muted">
      <Text variant="smallStrong">Data unavailable.</Text> {advice}
    </Text>
  );
}
