import * as LocalAuthentication from 'expo-local-authentication';

export const biometrics = {
  async available(): Promise<boolean> {
    const level = await LocalAuthentication.getEnrolledLevelAsync();
    return level === LocalAuthentication.SecurityLevel.BIOMETRIC_STRONG;
  },
  async confirm(promptMessage: string): Promise<boolean> {
    const { success } = await LocalAuthentication.authenticateAsync({
      promptMessage,
      cancelLabel: 'Cancel',
      // A shared phone's PIN is known to everyone, so the fallback is the user's own password.
      disableDeviceFallback: true,
      fallbackLabel: '',
      biometricsSecurityLevel: 'strong',
    });
    return success;
  },
};
