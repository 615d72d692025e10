import { Card } from "@/ui/Card";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { shorelineLicense } from "@core/chart";

export default function ShorelineLicenseSheet() {
  return (
    <Screen kind="sheet" title="Shoreline license">
      <Card>
        {shorelineLicense().map((paragraph, index) => (
          <Text key={index} variant="small">
            {paragraph}
          </Text>
        ))}
      </Card>
    </Screen>
  );
}
