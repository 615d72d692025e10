export * from "./csv";
export * from "./dayRange";
export * from "./entries";
export * from "./forms";
export * from "./names";
export * from "./readings";
export * from "./spots";
export * from "./whatWorked";
