import { Card } from "@/ui/Card";
import { Icon, type IconName } from "@/ui/Icon";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles } from "@/ui/theme";
import { View } from "react-native";

interface Props {
  passages: readonly { icon: IconName; title: string; text: string }[];
}

/** Reading matter, as short titled paragraphs on one card. */
export function Passages({ passages }: Props) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {passages.map(({ icon, title, text }) => (
        <Row key={title} gap="md" style={styles.passage}>
          <View style={styles.badge}>
            <Icon name={icon} color="accent" />
          </View>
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

const useStyles = themedStyles((palette) => ({
  card: { gap: 20, padding: SPACE.lg },
  passage: { alignItems: "flex-start" },
  badge: { padding: SPACE.sm, borderRadius: RADIUS.round, backgroundColor: palette.accentSoft },
}));
