import { answeredSpecies, answerSpecies, showStep } from "@/account/setup/steps";
import { SpeciesList } from "@/preferences/components/SpeciesList";
import { setupState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import type { Port } from "@core/chart";
import { nearestRegion } from "@core/geo/regions";
import { StepPage } from "./StepPage";

export function FishStep({ port }: { port: Port }) {
  const answer = useStore(setupState, ({ speciesId }) => speciesId);
  return (
    <StepPage
      step="fish"
      title="Your fish"
      footer={<Button label="Continue" onPress={() => showStep("boat")} />}
      onBack={() => showStep("port")}
    >
      <Text color="muted">
        {`The water off ${port.name} is scored for the one you pick. You can switch on the map.`}
      </Text>
      <Card>
        <SpeciesList
          region={nearestRegion(port)}
          chosen={[answeredSpecies(port, answer)]}
          onPress={answerSpecies}
        />
      </Card>
    </StepPage>
  );
}
