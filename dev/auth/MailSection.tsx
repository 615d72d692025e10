import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { standIns } from "@dev/device/urls";
import { Section } from "@dev/panel/Section";
import { useQuery } from "@tanstack/react-query";
import { openURL } from "expo-linking";
import type { ReceivedMail } from "./mailServer";

const SHOWN = 3;

export function MailSection() {
  const { data: inbox = [] } = useQuery({
    queryKey: ["dev-mail"],
    queryFn: async () => (await standIns.get<ReceivedMail[]>("/mail")).data,
    refetchInterval: 2000,
  });
  return (
    <Section title="Mail (tap one to follow its link)">
      {inbox.length === 0 && <Text variant="small">Sign-in codes arrive here.</Text>}
      {inbox.slice(0, SHOWN).map(({ to, subject, link }) => (
        <ListRow key={link} title={subject} detail={to} onPress={() => openURL(link)} />
      ))}
    </Section>
  );
}
