import { useImperativeHandle, useState, type ReactNode } from 'react';
import { Pressable, Text, View } from 'react-native';
import type { Camera, CameraViewProps } from '../../../apps/mobile/src/adapters/camera';
import {
  createThemedStyles,
  lightTheme,
  radius,
  sizes,
  spacing,
  typography,
} from '../../../apps/mobile/src/shared/theme';
import { SAMPLE_BARCODES } from '../samples/sample-barcodes';
import { SAMPLE_DATE_LABELS } from '../samples/sample-date-labels';
import { getPreviewPermission, requestPreviewPermission } from './preview-permission';

/** The widths of the alternating bars and spaces of the drawn barcode, in modules. */
const BAR_WIDTHS = Array.from(
  '11132111222221214111132132111111111413121213311232113211111',
  Number,
);

function SampleButton({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Pressable role="button" aria-label={`Sample: ${name}`} style={styles.button} onPress={onPress}>
      <Text style={styles.buttonText}>{name}</Text>
    </Pressable>
  );
}

function BarcodeDrawing(): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.barcode}>
      {BAR_WIDTHS.map((width, index) => (
        <View key={index} style={[{ flex: width }, index % 2 === 0 && styles.bar]} />
      ))}
    </View>
  );
}

/** A barcode button reports that code. A date label button selects what the next picture shows. */
function PreviewCameraView({ ref, isTorchOn, onBarcodeScanned }: CameraViewProps): ReactNode {
  const styles = useStyles();
  const [dateLabel, setDateLabel] = useState<{ name: string; text: string }>(SAMPLE_DATE_LABELS[0]);
  useImperativeHandle(ref, () => ({ takePicture: () => Promise.resolve(dateLabel.name) }));

  return (
    <View style={styles.scene}>
      <View style={[styles.label, !isTorchOn && styles.unlit]}>
        {onBarcodeScanned ? <BarcodeDrawing /> : <Text style={styles.print}>{dateLabel.text}</Text>}
      </View>
      <View style={styles.buttons}>
        {onBarcodeScanned
          ? SAMPLE_BARCODES.map(({ name, ...barcode }) => (
              <SampleButton key={name} name={name} onPress={() => onBarcodeScanned(barcode)} />
            ))
          : SAMPLE_DATE_LABELS.map((sample) => (
              <SampleButton
                key={sample.name}
                name={sample.name}
                onPress={() => setDateLabel(sample)}
              />
            ))}
      </View>
    </View>
  );
}

export const previewCamera: Camera = {
  getPermission: () => getPreviewPermission('camera'),
  requestPermission: () => requestPreviewPermission('camera'),
  CameraView: PreviewCameraView,
};

const useStyles = createThemedStyles((colors) => ({
  scene: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: lightTheme.colors.onSurface,
  },
  label: {
    padding: spacing.lg,
    borderRadius: radius.chip,
    backgroundColor: lightTheme.colors.surface,
  },
  unlit: { backgroundColor: lightTheme.colors.outlineVariant },
  barcode: { flexDirection: 'row', width: 150, height: 56 },
  bar: { backgroundColor: lightTheme.colors.onSurface },
  print: {
    ...typography.label,
    fontFamily: 'monospace',
    textAlign: 'center',
    color: lightTheme.colors.onSurface,
  },
  buttons: {
    position: 'absolute',
    bottom: spacing.sm,
    insetInline: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  button: {
    height: sizes.checkbox,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.cameraOverlay,
  },
  buttonText: { ...typography.tab, color: colors.onCamera },
}));
