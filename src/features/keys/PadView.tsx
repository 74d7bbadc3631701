// Keys while it plays the selected pad chromatically.
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { PAD_PARAMETERS } from '../../mixer/parameterTargets';
import { findKitOfPad, getPadName, getSourceName } from '../../project/lookups';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { SourceWaveform } from '../beat/SourceWaveform';
import { ChoiceSheet } from '../controls/ChoiceSheet';
import { useLayout } from '../controls/useLayout';
import { StudioScreen } from '../studio/StudioScreen';
import { useNoteRecording } from '../studio/useNoteRecording';
import { useSelectStripOnFocus } from '../studio/useSelectStripOnFocus';
import { useDerivedProjectData, useOpenProject } from '../studio/useOpenProject';
import { KnobGrid } from './KnobGrid';
import { PlayingSurface } from './PlayingSurface';

const { gainDb, pan, attackMs, releaseMs } = PAD_PARAMETERS;
const KNOB_IDS = [gainDb.id, pan.id, attackMs.id, releaseMs.id];

export function PadView({ padId, selector }: Readonly<{ padId: string; selector: ReactNode }>): ReactElement {
  const styles = useStyles();
  const { session } = useRuntime();
  const { isLandscape } = useLayout();
  const record = useNoteRecording(padId);
  useSelectStripOnFocus(padId);
  const name = useOpenProject((project) => getSourceName(project, padId));
  const choices = useDerivedProjectData((project) =>
    (findKitOfPad(project, padId)?.pads ?? [])
      .filter((pad) => pad.sampleId !== undefined)
      .map((pad) => ({ value: pad.id, label: getPadName(project, pad), note: `Pad ${pad.index + 1}` })),
  );
  const [isChoosing, setIsChoosing] = useState(false);
  const hasSound = choices.some(({ value }) => value === padId);
  return (
    <StudioScreen
      title={name}
      status={hasSound ? 'C4 is the pad’s own pitch' : 'Empty. Tap the title for another'}
      onTitlePress={() => setIsChoosing(true)}
      selector={!isLandscape && selector}
      record={record}
    >
      <PlayingSurface
        sourceId={padId}
        sourceRow={selector}
        graphs={
          <View style={styles.graph}>
            <SourceWaveform sourceId={padId} color="text" style={styles.waveform} />
          </View>
        }
        knobs={<KnobGrid targetId={padId} parameterIds={KNOB_IDS} />}
      />
      {isChoosing && (
        <ChoiceSheet
          overline="Play on the keys"
          title="Pad"
          status={choices.length === 0 ? 'This kit has no sounds yet' : undefined}
          choices={choices}
          value={padId}
          onChange={(value) => session.select({ padId: value })}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </StudioScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  graph: { flex: 1, padding: SPACING.lg, justifyContent: 'center', backgroundColor: colors.surface },
  waveform: { flex: 1, maxHeight: 160 },
}));
