import type { ReactElement } from 'react';
import { Linking, ScrollView, StyleSheet } from 'react-native';
import { EmptyState, LoadingState } from '@/components';
import { useScreenShowing } from '@/services';
import { useCameraAccess } from './useCameraAccess';
import { Viewfinder } from './Viewfinder';

interface Props {
  paused: boolean;
  onCode: (code: string) => void;
}

/** The viewfinder or, when the camera cannot be used, the reason and the way out. */
export function CameraPanel(props: Props): ReactElement | null {
  const { access, ask, reportBroken } = useCameraAccess();
  const showing = useScreenShowing();

  if (access === 'checking') return <LoadingState label="Starting the camera" />;
  // A screen under another, or under the lock, stays mounted, and would keep the camera running.
  if (access === 'ready') return showing ? <Viewfinder {...props} onBroken={reportBroken} /> : null;

  return (
    <ScrollView contentContainerStyle={styles.fill}>
      {access === 'broken' ? (
        <EmptyState
          icon="camera-outline"
          tone="amber"
          title="The camera did not start"
          message="Another app may be using it. Try again, or type its number below."
          action={{ label: 'Try again', onPress: ask }}
        />
      ) : (
        <EmptyState
          icon="camera-outline"
          title="Camera access is off"
          message="The camera only reads the barcode on a tube; no picture is kept. Allow it, or type its number below."
          action={
            access === 'blocked'
              ? { label: 'Open settings', onPress: () => void Linking.openSettings() }
              : { label: 'Allow camera', onPress: ask }
          }
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
