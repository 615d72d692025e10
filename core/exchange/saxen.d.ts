// saxen ships no types. These are the parts of it that we use.
declare module "saxen" {
  export class Parser {
    on(
      event: "openTag" | "closeTag" | "text" | "cdata" | "comment" | "attention",
      listener: (text: string) => void,
    ): this;
    on(event: "error", listener: (error: Error) => void): this;
    write(xml: string): this;
    end(): Error | null;
  }
}
