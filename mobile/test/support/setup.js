jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// The store tells its subscribers on the next frame, which must come before Jest tears down.
afterAll(() => new Promise(requestAnimationFrame));
