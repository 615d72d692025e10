export * from "./moon";
export * from "./solunar";
export * from "./sun";
