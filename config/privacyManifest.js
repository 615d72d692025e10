const COLLECTED = [
  "EmailAddress",
  "Name",
  "PhoneNumber",
  "Health",
  "UserID",
  "PreciseLocation",
  "PurchaseHistory",
  "PhotosorVideos",
  "OtherUserContent",
];

/** Apple's "required reason" APIs that React Native and Expo's modules call, with each reason's code. */
const ACCESSED = {
  UserDefaults: ["CA92.1"],
  FileTimestamp: ["C617.1", "3B52.1"],
  DiskSpace: ["E174.1"],
  SystemBootTime: ["35F9.1"],
};

module.exports = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: COLLECTED.map((type) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
    NSPrivacyCollectedDataTypeLinked: true,
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(ACCESSED).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};
