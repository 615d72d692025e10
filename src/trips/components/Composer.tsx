import { useStore } from "@/services/useStore";
import { conversation, editDraft, useDraft } from "@/trips/conversation";
import { usePlanner } from "@/trips/hooks/usePlanner";
import { IconButton } from "@/ui/Button";
import { Input } from "@/ui/Input";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { floatingLook, RADIUS, SPACE, themedStyles } from "@/ui/theme";
import { messageSchema } from "@core/api/trips";
import { Keyboard } from "react-native";

export function Composer() {
  const styles = useStyles();

  const { say } = usePlanner();
  const isWaiting = useStore(conversation, (state) => state.awaiting !== null || state.isCharting);
  const draft = useDraft();
  const message = messageSchema.safeParse(draft);

  function send() {
    if (!message.success || isWaiting) return;
    Keyboard.dismiss();
    say(message.data);
  }

  return (
    <>
      {!message.success && draft.trim() !== "" && (
        <Text variant="small" color="danger" role="alert">
          {message.error.issues[0].message}
        </Text>
      )}
      <Row style={styles.bar}>
        <Input
          aria-label="Message"
          placeholder="Name a trip, or ask"
          enterKeyHint="send"
          value={draft}
          onChangeText={editDraft}
          onSubmitEditing={send}
          style={styles.input}
        />
        <IconButton
          kind="primary"
          icon="arrow-up"
          label="Send"
          disabled={!message.success || isWaiting}
          onPress={send}
        />
      </Row>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: { ...floatingLook(palette), borderRadius: RADIUS.round, padding: SPACE.xs },
  input: { flex: 1, paddingHorizontal: SPACE.md, borderRadius: RADIUS.round },
}));
