import type { WebPageProps } from "@/services/webPage";
import { WebView } from "react-native-webview";

export function DeviceWebPage({ url, label, onMessage, onLoadError }: WebPageProps) {
  return (
    <WebView
      accessibilityLabel={label}
      source={{ uri: url }}
      // One account's cookies must not carry over to the next.
      incognito
      nestedScrollEnabled
      startInLoadingState
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onLoadError}
      onContentProcessDidTerminate={onLoadError}
      onRenderProcessGone={onLoadError}
    />
  );
}
