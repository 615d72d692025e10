import { explainError } from "@/services/api";
import { useAccount } from "@/services/session";
import { themeState } from "@/services/storedStates";
import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { Button } from "@/ui/Button";
import { Chips } from "@/ui/Chips";
import { Dialog } from "@/ui/Dialog";
import { Icon } from "@/ui/Icon";
import { chooseTheme, RADIUS, themedStyles, THEMES } from "@/ui/theme";
import { showToast } from "@/ui/Toast";
import { Touchable } from "@/ui/Touchable";
import { DAY_MS, formatDayAndClock, HOUR_MS, PACIFIC_ZONE } from "@core/time";
import { MailSection } from "@dev/auth/MailSection";
import { StoreSection } from "@dev/billing/StoreSection";
import { AlertsSection } from "@dev/conditions/AlertsSection";
import { signInAs } from "@dev/device/auth";
import { wakeForCheck } from "@dev/device/backgroundCheck";
import { clockState, setClockOffset } from "@dev/device/clock";
import { TEST_PLANS, testUid } from "@dev/logins";
import { FeedsSection } from "@dev/ocean/FeedsSection";
import { exposeToTests } from "@dev/testHooks";
import { upperFirst } from "es-toolkit/string";
import { useState } from "react";
import { BoatSection } from "./BoatSection";
import { DriveSection } from "./DriveSection";
import { Section } from "./Section";

const LOGINS = TEST_PLANS.map((plan) => ({
  value: testUid(plan),
  label: upperFirst(plan),
}));

const OFFSETS = [
  { label: "Real", value: 0 },
  { label: "+12 h", value: 12 * HOUR_MS },
  { label: "+4 days", value: 4 * DAY_MS },
  { label: "+15 days", value: 15 * DAY_MS },
];

exposeToTests({ chooseTheme });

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
          <DriveSection />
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

function LoginSection({ onSignedIn }: { onSignedIn(): void }) {
  return (
    <Section title="Sign in as a test user">
      <Chips
        label="Test user"
        choices={LOGINS}
        value={useAccount()?.uid ?? null}
        onChange={(uid) => signInAs(uid).then(onSignedIn)}
      />
    </Section>
  );
}

/** Shows any screen in any theme, without the trip to Account. */
function ThemeSection() {
  const { choice } = useStore(themeState);
  return (
    <Section title="Theme">
      <Chips label="Theme" choices={THEMES} value={choice} onChange={chooseTheme} />
    </Section>
  );
}

function ClockSection() {
  return (
    <Section title={`Clock: ${formatDayAndClock(useNow(), PACIFIC_ZONE)} Pacific`}>
      <Chips
        label="Clock"
        choices={OFFSETS}
        value={useStore(clockState).offsetMs}
        onChange={setClockOffset}
      />
      <Button
        kind="soft"
        label="Run the background check"
        onPress={() =>
          wakeForCheck()
            .then((didRun) => (didRun ? "Checked." : "No trip or day is watched."), explainError)
            .then(showToast)
        }
      />
    </Section>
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
