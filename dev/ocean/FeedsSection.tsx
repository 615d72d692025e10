import { refreshManifest } from "@/ocean/manifest";
import { ListRow } from "@/ui/ListRow";
import { Toggle } from "@/ui/Toggle";
import { standIns } from "@dev/device/urls";
import { Section } from "@dev/panel/Section";
import { useMutation, useQuery } from "@tanstack/react-query";
import { FEED_NAMES } from "./feedNames";

async function readFailing(): Promise<string[]> {
  return (await standIns.get("/ocean")).data.failing;
}

async function setFailing(failing: string[]): Promise<void> {
  await standIns.post("/ocean", { failing });
  await refreshManifest();
}

export function FeedsSection() {
  const { data } = useQuery({ queryKey: ["dev-feeds"], queryFn: readFailing, gcTime: 0 });
  const { mutate, variables, isPending, isError } = useMutation({ mutationFn: setFailing });
  const failing = (isError ? data : (variables ?? data)) ?? [];
  return (
    <Section title={isPending ? "Feeds: switching…" : "Feeds"}>
      {Object.entries(FEED_NAMES).map(([id, name]) => (
        <ListRow
          key={id}
          title={name}
          trailing={
            <Toggle
              label={`${name} feed`}
              value={!failing.includes(id)}
              onChange={(works) =>
                mutate(works ? failing.filter((other) => other !== id) : [...failing, id])
              }
            />
          }
        />
      ))}
    </Section>
  );
}
