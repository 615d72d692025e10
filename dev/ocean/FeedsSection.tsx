import { refreshManifest } from "@/ocean/manifest";
import { ListRow } from "@/ui/ListRow";
import { Toggle } from "@/ui/Toggle";
import { standIns } from "@dev/device/urls";
import { Section } from "@dev/panel/Section";
import { useMutation, useQuery } from "@tanstack/react-query";

async function readFeeds(): Promise<{ feeds: string[]; failing: string[] }> {
  return (await standIns.get("/ocean")).data;
}

async function setFailing(failing: string[]): Promise<void> {
  await standIns.post("/ocean", { failing });
  await refreshManifest();
}

export function FeedsSection() {
  const { data } = useQuery({ queryKey: ["dev-feeds"], queryFn: readFeeds, gcTime: 0 });
  const { mutate, variables, isPending, isError } = useMutation({ mutationFn: setFailing });
  if (!data) return null;
  const failing = (isError ? undefined : variables) ?? data.failing;
  return (
    <Section title={isPending ? "Feeds: switching…" : "Feeds"}>
      {data.feeds.map((id) => (
        <ListRow
          key={id}
          title={id}
          trailing={
            <Toggle
              label={`${id} feed`}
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
