import { Camera } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { prepareDecoder } from './prepareDecoder';

/** `refused` can be asked again; `blocked` can only be undone in the phone's settings. */
export type CameraAccess = 'checking' | 'ready' | 'refused' | 'blocked' | 'broken';

async function findAccess(mayAsk: boolean): Promise<CameraAccess> {
  try {
    const { granted, canAskAgain } = await (mayAsk
      ? Camera.requestCameraPermissionsAsync()
      : Camera.getCameraPermissionsAsync());
    if (!granted) return canAskAgain ? 'refused' : 'blocked';
    await prepareDecoder();
    return 'ready';
  } catch {
    return 'broken';
  }
}

interface Controls {
  access: CameraAccess;
  ask: () => void;
  reportBroken: () => void;
}

/** Asks for the camera on opening, and looks again when the user comes back from Settings. */
export function useCameraAccess(): Controls {
  const [access, setAccess] = useState<CameraAccess>('checking');

  useEffect(() => {
    void findAccess(true).then(setAccess);
  }, []);

  useEffect(() => {
    if (access !== 'blocked') return;
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'active') void findAccess(false).then(setAccess);
    });
    return () => watch.remove();
  }, [access]);

  return {
    access,
    ask: () => void findAccess(true).then(setAccess),
    reportBroken: () => setAccess('broken'),
  };
}
