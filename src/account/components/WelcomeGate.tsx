// SEAM: not built yet.
import type { ReactNode } from "react";
export function WelcomeGate(_props: { children: ReactNode }) {
  return _props.children;
}
