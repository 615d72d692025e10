import { SECTIONS } from "@/reports/sections";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import type { SectionId } from "@core/records";
import type { ReactNode } from "react";

interface Props {
  id: SectionId;
  aside?: string;
  children: ReactNode;
}

export function SectionCard({ id, aside, children }: Props) {
  const { title, icon } = SECTIONS[id];
  return (
    <Card role="region" aria-label={title} style={{ gap: SPACE.md }}>
      <Row spread wrap>
        <Row style={layout.shrink}>
          <Icon name={icon} color="accent" />
          <Text variant="heading" style={layout.shrink}>
            {title}
          </Text>
        </Row>
        {aside !== undefined && (
          <Text variant="small" color="muted">
            {aside}
          </Text>
        )}
      </Row>
      {children}
    </Card>
  );
}
