import { SETUP_STEPS, type SetupStep } from "@/services/storedStates";
import { IconButton } from "@/ui/Button";
import { layout, Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { MAX_TEXT_SCALE, Text } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles, TOUCH } from "@/ui/theme";
import { useAndroidBack } from "@/ui/useAndroidBack";
import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

interface Props extends Pick<ComponentProps<typeof Screen>, "footer" | "scrollRef" | "children"> {
  step: SetupStep;
  title: string;
  /** Stays in view under the title. */
  search?: ReactNode;
  onBack?(): void;
}

/** A page of the setup, under its progress and its way back. */
export function StepPage({ step, title, search, onBack, ...page }: Props) {
  const styles = useStyles();
  const number = SETUP_STEPS.indexOf(step) + 1;
  const header = (
    <View style={styles.header}>
      <Row accessible role="img" aria-label={`Step ${number} of ${SETUP_STEPS.length}`} gap="xs">
        {SETUP_STEPS.map((name, index) => (
          <View key={name} style={[styles.bar, index < number && styles.reached]} />
        ))}
      </Row>
      <Row gap="xs" style={styles.title}>
        {onBack && <BackButton onPress={onBack} />}
        <Text variant="title" maxFontSizeMultiplier={MAX_TEXT_SCALE.title} style={layout.fill}>
          {title}
        </Text>
      </Row>
      {search}
    </View>
  );
  return <Screen kind="page" title={header} {...page} />;
}

function BackButton({ onPress }: { onPress(): void }) {
  useAndroidBack(onPress);
  return <IconButton label="Back" icon="arrow-left" style={useStyles().back} onPress={onPress} />;
}

const useStyles = themedStyles((palette) => ({
  header: { gap: SPACE.sm },
  bar: { flex: 1, height: 4, borderRadius: RADIUS.round, backgroundColor: palette.gap },
  reached: { backgroundColor: palette.accent },
  title: { minHeight: TOUCH.least },
  back: { marginLeft: -SPACE.sm },
}));
