// SEAM: not built yet.
export function MailSection() {
  return null;
}
