// The factory kits. Choosing one swaps the sounds under the tracks, so it can be compared while the beat plays.
import { useState, type ReactElement } from 'react';
import { FACTORY_KITS } from '../../instruments/kits/factoryKits';
import { swapKit } from '../../project/edits/kits';
import { getKit } from '../../project/lookups';
import { useRuntime } from '../../runtime/RuntimeContext';
import { ActionRow } from '../controls/ActionList';
import { BottomSheet } from '../controls/BottomSheet';
import { Icon } from '../controls/Icon';
import { useOpenProject } from '../studio/useOpenProject';

type FactoryKitSheetProps = Readonly<{ kitId: string; onClose: () => void }>;

export function FactoryKitSheet({ kitId, onClose }: FactoryKitSheetProps): ReactElement {
  const { session, factorySounds, messages } = useRuntime();
  const kitName = useOpenProject((project) => getKit(project, kitId).name);
  const [loadingKitId, setLoadingKitId] = useState<string>();

  async function loadKit(factoryKitId: string): Promise<void> {
    setLoadingKitId(factoryKitId);
    const template = await messages.reportRejection(
      factorySounds.loadKit(factoryKitId),
      'That kit could not be loaded.',
    );
    setLoadingKitId(undefined);
    if (template) session.applyEdit((project) => swapKit(project, kitId, template));
  }

  return (
    <BottomSheet
      graphic={<Icon name="beat" size={48} />}
      overline="Factory kits"
      title={kitName}
      status="Your steps stay as they are"
      footer={{ label: 'Done', note: 'Changes play at once', icon: 'check' }}
      onClose={onClose}
    >
      {FACTORY_KITS.map(({ id, name, description }) => (
        <ActionRow
          key={id}
          label={name}
          note={description}
          isSelected={name === kitName}
          isDisabled={loadingKitId !== undefined && loadingKitId !== id}
          isBusy={loadingKitId === id}
          onPress={() => loadKit(id)}
        />
      ))}
    </BottomSheet>
  );
}
