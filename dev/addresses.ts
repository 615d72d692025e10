/** The "demo-" prefix keeps Firebase's tools away from any real project. */
export const PROJECT_ID = "demo-blueseam";
export const LOOPBACK = "127.0.0.1";
export const DEFAULT_APP_PORT = 8081;

/** A stack's ports. It takes eleven in a row, so several stacks can run side by side. */
export function portsFrom(app: number) {
  return {
    app,
    functions: app + 1,
    auth: app + 2,
    firestore: app + 3,
    standIns: app + 4,
    smtp: app + 5,
    firestoreSocket: app + 6,
    hub: app + 7,
    logging: app + 8,
    eventarc: app + 9,
    tasks: app + 10,
  };
}

export function urlsFrom(host: string, appPort: number) {
  const ports = portsFrom(appPort);
  const functions = `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`;
  return {
    app: `http://${host}:${ports.app}`,
    api: `${functions}/api`,
    tiles: `${functions}/tiles`,
    auth: `http://${host}:${ports.auth}`,
    standIns: `http://${host}:${ports.standIns}`,
  };
}
