// Starts and ends the recording of everything that plays into an empty pad.
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { findKitOfPad, getPad } from '../../project/lookups';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ToolButton } from '../controls/ToolButton';
import { useIsResampling } from '../studio/useIsResampling';

/** Wider than other tools, since its caption is the longest of its row. */
export const RESAMPLE_BUTTON_WIDTH = 54;

/** Set `showsResultToast` where the pads are not shown. Over the pads, its toast would cover the bottom row. */
export function ResampleButton({
  showsResultToast = false,
}: Readonly<{ showsResultToast?: boolean }>): ReactElement {
  const { padRecorder, messages, session } = useRuntime();
  const isResampling = useIsResampling();

  async function resampleOutput(): Promise<void> {
    const padId = await padRecorder.recordToPad('resample');
    if (padId === undefined || !showsResultToast) return;
    const project = session.getProject();
    messages.showToast(
      `Resampled to pad ${getPad(project, padId).index + 1} of ${findKitOfPad(project, padId)?.name}.`,
    );
  }

  return (
    <ToolButton
      label="Resample"
      caption={isResampling ? 'Finish' : 'Resample'}
      icon={isResampling ? 'stop' : 'resample'}
      isLatched={isResampling}
      style={styles.button}
      onPress={isResampling ? padRecorder.stopRecording : () => void resampleOutput()}
    />
  );
}

const styles = StyleSheet.create({ button: { flexBasis: RESAMPLE_BUTTON_WIDTH } });
