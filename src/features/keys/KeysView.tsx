// The Keys tab of an open project: the instrument switcher, over an instrument, a pad or the empty state.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findById } from '../../core/arrays';
import { getFirstPreset } from '../../instruments/presets/presetCatalog';
import { getSynthPart } from '../../instruments/synthParts';
import { getSourceName } from '../../project/lookups';
import { useRuntime, useSelection } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { EmptyState } from '../controls/EmptyState';
import { IconButton } from '../controls/IconButton';
import { SegmentedControl } from '../controls/SegmentedControl';
import { StudioScreen } from '../studio/StudioScreen';
import { useOpenProject } from '../studio/useOpenProject';
import { AddInstrumentSheet } from './AddInstrumentSheet';
import { InstrumentView } from './InstrumentView';
import { PadView } from './PadView';
import { SoundThumbnail } from './SoundCanvas';
import { drawMorph, type Drawing, type Frame } from './soundDrawings';

function drawEmptyFigure(frame: Frame): Drawing {
  const { sound } = getFirstPreset('hybrid');
  return { line: drawMorph(frame, getSynthPart(sound, 'a'), getSynthPart(sound, 'b'), 0).thinLines ?? '' };
}

export function KeysView(): ReactElement {
  const { session } = useRuntime();
  const instruments = useOpenProject((project) => project.instruments);
  const instrument = findById(
    instruments,
    useSelection((selection) => selection.instrumentId),
  );
  const padId = useSelection((selection) => selection.padId) ?? '';
  const padName = useOpenProject((project) => getSourceName(project, padId));
  const [isPlayingPad, setIsPlayingPad] = useState(false);
  const [isAdding, setIsAdding] = useState(false);
  const showAddInstrument = (): void => setIsAdding(true);

  function selectSource(sourceId: string): void {
    setIsPlayingPad(sourceId === padId);
    if (sourceId !== padId) session.select({ instrumentId: sourceId });
  }

  const selector = (
    <View style={styles.switcher}>
      <SegmentedControl
        label="Instrument"
        choices={[
          ...instruments.map(({ id, name }) => ({ value: id, label: name })),
          { value: padId, label: `Pad: ${padName}` },
        ]}
        value={isPlayingPad ? padId : instrument?.id}
        onChange={selectSource}
        style={styles.names}
      />
      <IconButton icon="add" label="Add instrument" onPress={showAddInstrument} style={styles.add} />
    </View>
  );

  function renderSource(): ReactElement {
    if (isPlayingPad) return <PadView key={padId} padId={padId} selector={selector} />;
    if (instrument) return <InstrumentView key={instrument.id} instrument={instrument} selector={selector} />;
    return (
      <StudioScreen title="Keys" status="No instruments yet">
        <EmptyState
          figure={<SoundThumbnail width={280} height={150} draw={drawEmptyFigure} />}
          title="Find a sound"
          message="Add a bass, a piano or a synth, then play it and record it into your pattern."
          action={{
            label: 'Add instrument',
            note: 'Nine engines',
            icon: 'add',
            onPress: showAddInstrument,
            secondary: { label: 'Play a pad', icon: 'beat', onPress: () => setIsPlayingPad(true) },
          }}
        />
      </StudioScreen>
    );
  }

  return (
    <>
      {renderSource()}
      {isAdding && (
        <AddInstrumentSheet onAdded={() => setIsPlayingPad(false)} onClose={() => setIsAdding(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center' },
  names: { flex: 1 },
  add: { marginRight: -SPACING.sm },
});
