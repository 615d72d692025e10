/** A web page inside the app. It fills its parent. */
export interface WebPageProps {
  url: string;
  /** For screen readers. */
  label: string;
  /** Text that the page posted to the app. */
  onMessage(text: string): void;
  onLoadError(): void;
}
