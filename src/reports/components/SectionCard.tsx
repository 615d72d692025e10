import { SECTIONS } from "@/reports/sections";
import { Card } from "@/ui/Card";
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
    <Card
      role="region"
      aria-label={title}
      title={title}
      icon={icon}
      aside={aside}
      style={{ gap: SPACE.md }}
    >
      {children}
    </Card>
  );
}
