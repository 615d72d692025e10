import { listen } from "@dev/stack/listen";
import { PORTS } from "@dev/stack/place";
import { checkPrerequisites } from "@dev/stack/prerequisites";

afterEach(() => jest.restoreAllMocks());

test("a missing program gets one line that names it", async () => {
  jest.replaceProperty(process, "env", { ...process.env, PATH: __dirname });
  await expect(checkPrerequisites()).rejects.toThrow(/^Java is not installed\..*$/);
});

test("a busy port gets one line that names it, and the way round it", async () => {
  const server = await listen(() => {});
  jest.replaceProperty(PORTS, "app", Number(new URL(server.url).port));
  await expect(checkPrerequisites().finally(server.close)).rejects.toThrow(
    `Port ${PORTS.app} is busy. Stop what is using it, or set BLUESEAM_PORT.`,
  );
});
