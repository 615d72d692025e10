import { Card } from "@/ui/Card";
import { type IconName } from "@/ui/Icon";
import { IconBadge } from "@/ui/IconBadge";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE, useIsCramped } from "@/ui/theme";
import { StyleSheet, View } from "react-native";

interface Props {
  passages: readonly { icon: IconName; title: string; text: string }[];
}

/** A card of short paragraphs, each with an icon and a title. */
export function Passages({ passages }: Props) {
  const isCramped = useIsCramped();
  return (
    <Card style={styles.card}>
      {passages.map(({ icon, title, text }) => (
        <Row key={title} gap="md" style={styles.passage}>
          {!isCramped && <IconBadge icon={icon} />}
          <View style={layout.fill}>
            <Text variant="bodyStrong" role="heading">
              {title}
            </Text>
            <Text variant="small" color="muted">
              {text}
            </Text>
          </View>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 20, padding: SPACE.lg },
  passage: { alignItems: "flex-start" },
});
