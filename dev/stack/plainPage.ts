/** A stand-in's web page. Neither argument is escaped. */
export const plainPage = (title: string, body: string) =>
  `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">
  <title>${title}</title><body style="font: 17px system-ui; margin: 24px; background: white">
  <h1>${title}</h1>${body}`;
