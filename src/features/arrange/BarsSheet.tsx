// A range of bars, and the edits that act on it across all channels.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../core/text';
import {
  copyBars,
  deleteBars,
  insertBars,
  moveBars,
  setLoopRange,
  type BarRange,
} from '../../project/edits/bars';
import type { Project } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ActionList } from '../controls/ActionList';
import { BottomSheet } from '../controls/BottomSheet';
import { PropertyBreak, PropertyRow } from '../controls/PropertyList';
import { useUndoToast } from '../studio/useUndoToast';
import { BarField } from './BarField';
import { SongFigure } from './SongFigure';

export function BarsSheet({
  initialRange,
  onClose,
}: Readonly<{ initialRange: BarRange; onClose: () => void }>): ReactElement {
  const { session } = useRuntime();
  const showUndoToast = useUndoToast();
  const [range, setRange] = useState(initialRange);
  const [chosenBar, setChosenBar] = useState<number>();
  const { startBar, endBar } = range;
  const toBar = chosenBar ?? endBar;
  const countText = formatCount(endBar - startBar, 'bar');
  const canMove = toBar < startBar || toBar > endBar;

  const applyToRange =
    (edit: (project: Project, edited: BarRange, bar: number) => void, result: string) => (): void => {
      if (session.applyEdit((project) => edit(project, range, toBar)).isApplied)
        showUndoToast(`${countText} ${result}`);
    };

  return (
    <BottomSheet
      overline="All channels and automation"
      title={endBar - startBar > 1 ? `Bars ${startBar + 1}–${endBar}` : `Bar ${endBar}`}
      status={countText}
      graphic={<SongFigure width={76} />}
      onClose={onClose}
    >
      <PropertyRow label="Range">
        <View style={styles.fields}>
          <BarField
            label="First bar"
            isWholeBars
            bar={startBar}
            onCommit={(bar) => setRange({ startBar: bar, endBar: Math.max(endBar, bar + 1) })}
          />
          <BarField
            label="Last bar"
            isWholeBars
            hasDivider
            bar={endBar - 1}
            onCommit={(bar) => setRange({ startBar: Math.min(startBar, bar), endBar: bar + 1 })}
          />
        </View>
      </PropertyRow>
      <ActionList
        items={[
          { icon: 'loop', label: 'Loop these bars', onPress: applyToRange(setLoopRange, 'looped') },
          {
            icon: 'add',
            label: 'Insert empty bars',
            note: `${countText} before bar ${startBar + 1}`,
            onPress: applyToRange(insertBars, 'inserted'),
          },
          {
            icon: 'delete',
            label: 'Delete bars',
            note: 'Closes the gap',
            onPress: applyToRange(deleteBars, 'deleted'),
          },
        ]}
      />
      <PropertyBreak />
      <PropertyRow label="Place">
        <View style={styles.fields}>
          <BarField label="Before bar" isWholeBars bar={toBar} onCommit={setChosenBar} />
        </View>
      </PropertyRow>
      <ActionList
        items={[
          {
            icon: 'duplicate',
            label: 'Copy there',
            note: 'Later bars make room',
            onPress: applyToRange(copyBars, 'copied'),
          },
          {
            icon: 'arrow',
            label: 'Move there',
            note: canMove ? 'Closes the gap' : 'They are there already',
            isDisabled: !canMove,
            onPress: applyToRange(moveBars, 'moved'),
          },
        ]}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ fields: { flexDirection: 'row' } });
