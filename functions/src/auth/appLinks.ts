import { ApiError } from "@core/api/errors";
import type { AuthServices } from "./services";

/**
 * Returns the link if it leads to `path` in our app, and refuses it otherwise, since it will carry
 * a code or token.
 */
export function requireAppLink(
  services: AuthServices,
  { link, path, field }: { link: string; path: string; field: string },
): string {
  if (services.appLinkPrefixes().some((prefix) => prefix + path === link)) return link;
  throw new ApiError("invalid", `${field}: This link does not lead to Blueseam.`, field);
}

/**
 * Opens the app with the address and code of the link's fragment. A browser never sends a fragment,
 * so the code stays out of request logs, and a mail scanner that follows the link uses nothing up.
 */
export function openAppPage(appLink: string): string {
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sign in to Blueseam</title>
<body style="font: 17px/1.4 system-ui; color: #0B1F35; max-width: 24em; margin: 20vh auto; padding: 0 24px">
<h1>Sign in to Blueseam</h1>
<p><a id="open" href="${appLink}">Open the app</a></p>
<p>If Blueseam is on another device, type in the code from the email there.</p>
<script>
  const link = document.getElementById("open");
  link.href += "?" + location.hash.slice(1);
  location.replace(link.href);
</script>
</html>`;
}
