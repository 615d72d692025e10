declare module "@cornerstonejs/codec-openjpeg/decodewasmjs" {
  export interface OpenJpeg {
    J2KDecoder: new () => {
      getEncodedBuffer(length: number): Uint8Array;
      decode(): void;
      getFrameInfo(): { bitsPerSample: number };
      getDecodedBuffer(): Uint8Array;
      delete(): void;
    };
  }

  export default function load(options: { print(line: string): void }): Promise<OpenJpeg>;
}
