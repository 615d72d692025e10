export * from "./solunar";
