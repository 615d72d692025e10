import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { MY_WATER } from "@core/species";

/** The mark beside a score that uses the angler's own ranges. */
export function MyWaterLabel() {
  return (
    <Row gap="xs">
      <Icon name="tune-variant" color="accent" size={16} />
      <Text variant="smallStrong" color="accent">
        {MY_WATER}
      </Text>
    </Row>
  );
}
