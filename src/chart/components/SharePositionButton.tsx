import { getServices } from "@/services";
import { IconButton } from "@/ui/Button";
import { Dialog } from "@/ui/Dialog";
import { List } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { showToast } from "@/ui/Toast";
import { formatPosition } from "@core/format/navigation";
import type { LatLon } from "@core/geo";
import { useState } from "react";

interface Props {
  point: LatLon;
  /** The place's name, which leads a shared message. */
  name?: string;
}

/** The button beside a position that copies it or shares it as text. */
export function SharePositionButton(props: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        kind="soft"
        icon="export-variant"
        label="Copy or share position"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ShareDialog {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ShareDialog({ point, name, onClose }: Props & { onClose(): void }) {
  const [failure, setFailure] = useState<string>();
  const position = formatPosition(point);
  const notations = {
    "Copy degrees and minutes": position,
    "Copy decimal degrees": `${point.lat.toFixed(5)}, ${point.lon.toFixed(5)}`,
  };
  const message = name ? `${name}: ${position}` : position;
  const { sharing } = getServices();

  const copy = (text: string) =>
    sharing.copyText(text).then(
      () => {
        onClose();
        showToast("Position copied");
      },
      () => setFailure("The position could not be copied. Try again."),
    );
  // iOS presents the share sheet from the dialog, which therefore has to outlast it.
  const share = () =>
    sharing
      .shareText(message)
      .then(onClose, () => setFailure("The position could not be shared. Try again."));

  return (
    <Dialog title="Position" onClose={onClose}>
      <List>
        {Object.entries(notations).map(([title, text]) => (
          <ListRow
            key={title}
            icon="content-copy"
            title={title}
            detail={text}
            trailing={null}
            onPress={() => copy(text)}
          />
        ))}
        <ListRow
          icon="export-variant"
          title="Share"
          detail={message}
          trailing={null}
          onPress={share}
        />
      </List>
      {failure && <Notice tone="error">{failure}</Notice>}
    </Dialog>
  );
}
