import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useAdapters } from '../../../adapters/adapters-context';
import { Button } from '../../../components/button';
import { EmptyState } from '../../../components/empty-state';
import { Screen } from '../../../components/screen';
import { spacing } from '../../../shared/theme';
import { useCameraPermission } from './use-camera-permission';
import { Viewfinder, type ViewfinderProps } from './viewfinder';

/** The content of one step. The camera keeps running when the step changes. */
export interface CameraStep extends ViewfinderProps {
  /** Shown below the camera picture. */
  panel: ReactNode;
  footer: ReactNode;
}

interface CameraScreenProps {
  header: ReactNode;
  step: CameraStep;
  /** The button that continues without the camera. */
  fallbackAction: ReactNode;
  /** Shown below the header in every state. */
  children?: ReactNode;
}

export function CameraScreen({
  header,
  step,
  fallbackAction,
  children,
}: CameraScreenProps): ReactNode {
  const { systemSettings } = useAdapters();
  const permission = useCameraPermission();
  const [hasMountError, setHasMountError] = useState(false);
  const { panel, footer, ...viewfinderProps } = step;

  if (permission === 'denied') {
    return (
      <Screen header={header}>
        {children}
        <EmptyState
          mood="searching"
          title="Crisper needs your camera"
          message="Allow it in Settings to scan barcodes and dates instead of typing them."
        >
          <Button
            label="Settings"
            icon={Settings}
            onPress={() => void systemSettings.openSettings()}
          />
          {fallbackAction}
        </EmptyState>
      </Screen>
    );
  }

  if (hasMountError) {
    return (
      <Screen header={header}>
        {children}
        <EmptyState
          mood="worried"
          title="The camera didn't start"
          message="Another app may be using it."
        >
          <Button label="Retry" onPress={() => setHasMountError(false)} />
          {fallbackAction}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={header} footer={footer} layout="fill">
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {children}
        <Viewfinder
          {...viewfinderProps}
          hasPermission={permission === 'granted'}
          onMountError={() => setHasMountError(true)}
        />
        {panel}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
