import { Dialog } from "@/ui/Dialog";
import { Icon } from "@/ui/Icon";
import { RADIUS, themedStyles } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { MailSection } from "@dev/auth/MailSection";
import { StoreSection } from "@dev/billing/StoreSection";
import { AlertsSection } from "@dev/conditions/AlertsSection";
import { FeedsSection } from "@dev/ocean/FeedsSection";
import { useState } from "react";
import { BoatSection } from "./BoatSection";
import { ClockSection } from "./ClockSection";
import { LoginSection } from "./LoginSection";
import { ThemeSection } from "./ThemeSection";

/** A small tab at the screen's edge that opens the test logins and switches. */
export function DevPanel() {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return (
    <>
      <Touchable
        aria-label="Dev panel"
        hitSlop={12}
        style={useStyles().tab}
        onPress={() => setIsOpen(true)}
      >
        <Icon name="wrench" color="onStrong" size={10} />
      </Touchable>
      {isOpen && (
        <Dialog title="Dev panel" onClose={close}>
          <LoginSection onSignedIn={close} />
          <MailSection />
          <BoatSection />
          <ClockSection />
          <ThemeSection />
          <StoreSection />
          <FeedsSection />
          <AlertsSection />
        </Dialog>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  tab: {
    position: "absolute",
    left: 0,
    top: "46%",
    width: 11,
    height: 44,
    justifyContent: "center",
    borderTopRightRadius: RADIUS.field,
    borderBottomRightRadius: RADIUS.field,
    backgroundColor: palette.strong,
  },
}));
