import { queryClient } from "@/services/queries";
import { Chips } from "@/ui/Chips";
import { standIns } from "@dev/device/urls";
import { Section } from "@dev/panel/Section";
import { useMutation, useQuery } from "@tanstack/react-query";
import { type Scenario, SCENARIOS } from "./scenario";

export function AlertsSection() {
  const { data: chosen = null } = useQuery({
    queryKey: ["conditions", "scenario"],
    queryFn: async () => (await standIns.get<{ scenario: Scenario }>("/conditions")).data.scenario,
  });
  const { mutate } = useMutation({
    mutationFn: (scenario: Scenario) => standIns.post("/conditions", { scenario }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ["conditions"] }),
  });
  return (
    <Section title="Sample alerts">
      <Chips label="Sample alerts" choices={SCENARIOS} value={chosen} onChange={mutate} />
    </Section>
  );
}
