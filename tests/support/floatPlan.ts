/** Float plan details in which every text is one that nothing else would hold. */
export const FLOAT_PLAN_DETAILS = {
  people: [
    { name: "Ingrid Halvorsen", phone: "360-555-0142", note: "61, takes insulin", isAboard: true },
    { name: "Tobias Okafor", phone: "", note: "", isAboard: true },
    { name: "Marisol Quintero", phone: "503-555-0177", note: "", isAboard: false },
  ],
  boatDescription: "Silver Duckworth with a teal top",
  registration: "WN 4417 RK",
  radio: "Icom on 16 and 68",
  mmsi: "338123456",
  beacon: "EPIRB 2DCC3F9A7EFFBFF",
  survivalGear: "Viking raft for six",
  vehicle: "Maroon Silverado",
  licensePlates: "C48213X and 7731-ZQ",
  parkedAt: "Nyhus Street ramp",
};
