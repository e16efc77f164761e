import "react-native-gesture-handler/jestSetup";
import { afterEach, jest } from "@jest/globals";
import { act, cleanupAsync, configure } from "@testing-library/react-native/pure";
import { Toast } from "toastify-react-native";

configure({ asyncUtilTimeout: 15_000 });

// The library's own hook comes after this one. It first yields to timers, which would update the screens.
afterEach(async () => {
  // A toast's timer outlives its host.
  await act(async () => Toast.hide());
  await cleanupAsync();
});

// Node has these and a phone's engine does not.
for (const missing of [
  "PluralRules",
  "RelativeTimeFormat",
  "ListFormat",
  "Locale",
  "supportedValuesOf",
]) {
  delete Intl[missing];
}

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/lib/module/mock"),
);
// Reanimated's own mock lacks or stubs these, which react-native-sortables needs.
jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  isSharedValue: (held) => held?.value !== undefined,
  isWorkletFunction: () => false,
  LayoutAnimationConfig: ({ children }) => children,
  makeMutable: (value) => ({
    value,
    modify(change) {
      this.value = change(this.value);
    },
  }),
  useAnimatedRef: () => jest.requireActual("react").useRef(null),
  useFrameCallback: () => ({ setActive() {} }),
}));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));
jest.mock("@rnmapbox/maps", () => ({
  ...Object.fromEntries(
    ["MapView", "Camera", "MarkerView", "PointAnnotation", "ShapeSource"]
      .concat(["CircleLayer", "FillLayer", "LineLayer", "SymbolLayer"])
      .map((name) => [name, name]),
  ),
  setAccessToken: jest.fn(async (token) => token),
  setTelemetryEnabled: jest.fn(),
}));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
// The bundler makes assets of these two.
jest.mock("pdfjs-dist/legacy/build/pdf.min.mjs", () => 1);
jest.mock("pdfjs-dist/legacy/build/pdf.worker.min.mjs", () => 2);
