import { DeviceWebPage } from "@/services/device/DeviceWebPage";
import type { WebPageProps } from "@/services/webPage";
import { useEffect, useRef } from "react";
import { Platform } from "react-native";

function Frame({ url, label, onMessage }: WebPageProps) {
  const frame = useRef<HTMLIFrameElement>(null);
  useEffect(() => {
    const listener = ({ source, data }: MessageEvent) => {
      if (source === frame.current?.contentWindow) onMessage(data);
    };
    window.addEventListener("message", listener);
    return () => window.removeEventListener("message", listener);
  }, [onMessage]);
  return <iframe ref={frame} src={url} title={label} style={{ flex: 1, border: 0 }} />;
}

export const DevWebPage = Platform.OS === "web" ? Frame : DeviceWebPage;
