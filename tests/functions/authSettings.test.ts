import { LOOPBACK } from "@dev/addresses";
import { realAuthServices } from "@functions/auth/production";
import { once } from "node:events";
import { SMTPServer } from "smtp-server";

const MAIL = { to: "ann@blueseam.test", subject: "Code", text: "123456", html: "123456" };

const withSettings = (settings) => jest.replaceProperty(process, "env", settings);
afterEach(() => jest.restoreAllMocks());

test("a missing sign-in setting fails by name", async () => {
  withSettings({});
  expect(realAuthServices.secret).toThrow("SIGN_IN_SECRET");
  expect(realAuthServices.apiUrl).toThrow("BLUESEAM_API_URL");
  expect(realAuthServices.appLinkPrefixes).toThrow("APP_SCHEMES");
  await expect(realAuthServices.sendMail(MAIL)).rejects.toThrow("SMTP_URL");
});

test("links may begin only with the listed schemes", () => {
  withSettings({ APP_SCHEMES: "blueseam, blueseam-dev" });
  expect(realAuthServices.appLinkPrefixes()).toEqual(["blueseam://", "blueseam-dev://"]);
});

test("no code goes to a mail server that offers no encryption", async () => {
  const onMailFrom = jest.fn();
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onMailFrom,
  });
  const socket = smtp.listen(0, LOOPBACK);
  await once(socket, "listening");
  withSettings({
    SMTP_URL: `smtp://${LOOPBACK}:${(socket.address() as any).port}`,
    MAIL_FROM: "a@blueseam.test",
  });

  await expect(realAuthServices.sendMail(MAIL)).rejects.toMatchObject({ code: "ETLS" });
  expect(onMailFrom).not.toHaveBeenCalled();
  await new Promise<void>((resolve) => smtp.close(() => resolve()));
});
