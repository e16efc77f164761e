import { authenticateAsync, isEnrolledAsync } from "expo-local-authentication";

export const deviceBiometrics = {
  isReady: () => isEnrolledAsync(),
  async check(promptMessage: string, cancelLabel: string) {
    return (await authenticateAsync({ promptMessage, cancelLabel, disableDeviceFallback: true }))
      .success;
  },
};

export type BiometricService = typeof deviceBiometrics;
