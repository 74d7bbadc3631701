// Picks a destination pad of the selected kit.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PadSlot } from '../../project/schema';
import { SPACING } from '../../theme/metrics';
import { BottomSheet } from '../controls/BottomSheet';
import { Icon } from '../controls/Icon';
import { useOverlay } from '../controls/Overlay';
import { Touchable } from '../controls/Touchable';
import { useLayout } from '../controls/useLayout';
import { useOpenProject } from '../studio/useOpenProject';
import { describePad, PadFace } from './PadFace';
import { PAD_ROWS } from './padLayout';
import { useSelectedKit } from './useSelectedKit';

const PAD_HEIGHT = 68;
const LANDSCAPE_PAD_HEIGHT = 58;

type ChoiceProps = Readonly<{
  /** The pad that is being copied or moved, which cannot be chosen. */
  originId?: string;
  /** Called after the sheet has closed. */
  onChoose: (pad: PadSlot) => void;
}>;

function PadChoice({ pad, originId, onChoose }: ChoiceProps & Readonly<{ pad: PadSlot }>): ReactElement {
  const { dismiss } = useOverlay();
  const label = useOpenProject((project) => describePad(project, pad));
  return (
    <Touchable
      accessibilityLabel={label}
      isDisabled={pad.id === originId}
      onPress={() => dismiss(() => onChoose(pad))}
      style={styles.pad}
    >
      <PadFace pad={pad} tone={pad.id === originId ? 'selected' : 'resting'} />
    </Touchable>
  );
}

type PadChooserSheetProps = ChoiceProps & Readonly<{ title: string; status: string; onClose: () => void }>;

export function PadChooserSheet({ originId, onChoose, ...sheet }: PadChooserSheetProps): ReactElement {
  const kit = useSelectedKit();
  const { isLandscape, margin } = useLayout();
  return (
    <BottomSheet graphic={<Icon name="beat" size={48} />} overline={kit.name} hasAxis={false} {...sheet}>
      <View style={[styles.grid, { padding: margin }]}>
        {PAD_ROWS.map((indexes) => (
          <View
            key={indexes[0]}
            style={[styles.row, { height: isLandscape ? LANDSCAPE_PAD_HEIGHT : PAD_HEIGHT }]}
          >
            {indexes.map((index) => {
              const pad = kit.pads[index];
              return pad && <PadChoice key={index} pad={pad} originId={originId} onChoose={onChoose} />;
            })}
          </View>
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.xs },
  row: { flexDirection: 'row', gap: SPACING.xs },
  pad: { flex: 1 },
});
