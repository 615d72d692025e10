// SEAM: not built yet.
import type { ReactNode } from "react";
export function DisclaimerGate(_props: { children: ReactNode }) {
  return _props.children;
}
