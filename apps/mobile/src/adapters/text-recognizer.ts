import TextRecognition, { type TextLine } from '@react-native-ml-kit/text-recognition';
import { isRunningInExpoGo } from 'expo';

type TextRecognitionResult =
  { status: 'recognized'; lines: Pick<TextLine, 'text' | 'frame'>[] } | { status: 'notAvailable' };

export interface TextRecognizer {
  /** Reads the image at `uri` on the device, without a connection. */
  recognizeText: (uri: string) => Promise<TextRecognitionResult>;
}

export const textRecognizer: TextRecognizer = {
  recognizeText: async (uri) => {
    // Expo Go does not contain the ML Kit native module.
    if (isRunningInExpoGo()) return { status: 'notAvailable' };
    const { blocks } = await TextRecognition.recognize(uri);
    const lines = blocks
      .flatMap((block) => block.lines)
      .map(({ text, frame }) => ({ text, frame }));
    return { status: 'recognized', lines };
  },
};
