import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { expect, test } from "vitest";

test("the native projects have what the stores and the newest systems require", async () => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ["node_modules/expo/bin/cli", "config", "--type", "introspect", "--json"],
    { env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
  );
  const { ios, android } = JSON.parse(stdout)._internal.modResults;
  expect(ios.infoPlist).toHaveProperty("UIApplicationSceneManifest");
  expect(ios.infoPlist.NSMotionUsageDescription).toContain("Shelftrail");
  const [activity] = android.manifest.manifest.application[0].activity;
  expect(activity.$["android:configChanges"]).toMatch(/orientation.*fontScale\|density/);
});
