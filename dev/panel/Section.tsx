import { Divider } from "@/ui/Card";
import { Text } from "@/ui/Text";
import type { ReactNode } from "react";

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <>
      <Divider />
      <Text variant="smallStrong" color="muted">
        {title}
      </Text>
      {children}
    </>
  );
}
