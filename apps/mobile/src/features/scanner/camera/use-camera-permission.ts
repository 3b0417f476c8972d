import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '../../../adapters/adapters-context';
import type { PermissionStatus } from '../../../adapters/permission-status';

/** Asks for the camera on mount, and reads the permission again after a visit to Settings. */
export function useCameraPermission(): PermissionStatus {
  const { camera } = useAdapters();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    void camera.requestPermission().then(setStatus);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void camera.getPermission().then(setStatus);
    });
    return () => subscription.remove();
  }, [camera]);

  return status;
}
