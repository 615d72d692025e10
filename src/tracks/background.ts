// SEAM: not built yet.
export function receiveTrackFixes(): void {}
