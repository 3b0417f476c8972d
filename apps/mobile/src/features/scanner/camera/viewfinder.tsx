import { useIsFocused } from 'expo-router';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useAdapters } from '../../../adapters/adapters-context';
import type { CameraViewProps } from '../../../adapters/camera';
import { Text } from '../../../components/text';
import { Touchable } from '../../../components/touchable';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../../shared/theme';
import { GuideFrame } from './guide-frame';

const MIN_HEIGHT = 220;

export interface ViewfinderProps {
  /** What to point the camera at, or what is in progress. */
  hint: string;
  isBusy: boolean;
  cameraRef?: CameraViewProps['ref'];
  onBarcodeScanned?: CameraViewProps['onBarcodeScanned'];
}

interface CameraAccessProps {
  hasPermission: boolean;
  onMountError: () => void;
}

export function Viewfinder({
  hint,
  isBusy,
  cameraRef,
  hasPermission,
  ...cameraProps
}: ViewfinderProps & CameraAccessProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { CameraView } = useAdapters().camera;
  // A screen below another one stays mounted, and would keep the camera and the torch on.
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.viewfinder}>
      {hasPermission && isFocused && (
        <CameraView ref={cameraRef} isTorchOn={isTorchOn} {...cameraProps} />
      )}
      <GuideFrame />
      <View style={styles.toolbar}>
        <View aria-live="polite" style={styles.hint}>
          {isBusy && <ActivityIndicator aria-hidden color={colors.onCamera} />}
          <Text
            variant="label"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.hintText}
          >
            {hint}
          </Text>
        </View>
        <Touchable
          role="switch"
          aria-label="Torch"
          aria-checked={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
          style={[styles.torch, isTorchOn && styles.activeTorch]}
        >
          <Flashlight
            size={sizes.icon}
            color={isTorchOn ? colors.cameraBackground : colors.onCamera}
          />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewfinder: {
    flexGrow: 1,
    minHeight: MIN_HEIGHT,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.cameraBackground,
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.md,
  },
  hint: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.cameraOverlay,
  },
  hintText: { color: colors.onCamera },
  torch: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.cameraOverlay,
  },
  activeTorch: { backgroundColor: colors.onCamera },
}));
