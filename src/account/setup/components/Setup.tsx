import { setupState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { portById } from "@core/chart";
import { BoatStep } from "./BoatStep";
import { FishStep } from "./FishStep";
import { PortStep } from "./PortStep";

/** Asks for the port, the fish and the boat, from wherever the last launch left off. */
export function Setup() {
  const step = useStore(setupState, (state) => state.step);
  const port = useStore(setupState, ({ portId }) => portById(portId ?? ""));
  if (!port || step === "port") return <PortStep port={port} />;
  return step === "fish" ? <FishStep port={port} /> : <BoatStep port={port} />;
}
