// The effect chain of a pad, or of a kit's bus.
import type { ReactElement } from 'react';
import { SPACING } from '../../theme/metrics';
import { BottomSheet } from '../controls/BottomSheet';
import { Icon } from '../controls/Icon';
import { useOverlay } from '../controls/Overlay';
import { PropertyRow } from '../controls/PropertyList';
import { EffectChain } from '../effects/EffectChain';

/** For use in a sheet, which closes before an effect's editor opens. */
export function EffectsRow({ ownerId }: Readonly<{ ownerId: string }>): ReactElement {
  const { dismiss } = useOverlay();
  return (
    <PropertyRow label="Effects">
      <EffectChain ownerId={ownerId} beforeOpen={dismiss} style={{ marginVertical: SPACING.xs }} />
    </PropertyRow>
  );
}

type EffectsSheetProps = Readonly<{
  ownerId: string;
  overline: string;
  title: string;
  status: string;
  onClose: () => void;
}>;

export function EffectsSheet({ ownerId, ...sheet }: EffectsSheetProps): ReactElement {
  return (
    <BottomSheet
      graphic={<Icon name="effects" size={48} />}
      {...sheet}
      footer={{ label: 'Done', note: 'Changes play at once', icon: 'check' }}
    >
      <EffectsRow ownerId={ownerId} />
    </BottomSheet>
  );
}
