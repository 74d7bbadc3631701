// The saved and factory kits. A tap adds one to the open project.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FACTORY_KITS } from '../../instruments/kits/factoryKits';
import { searchByName, sortByName } from '../../library/queries';
import { useShowPads } from '../../navigation/routes';
import { addKit } from '../../project/edits/kits';
import type { KitTemplate } from '../../project/schema';
import { useRuntime, useSession } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { ActionRow } from '../controls/ActionList';
import { BusyBars } from '../controls/BusyBars';
import { IconButton } from '../controls/IconButton';
import { PropertyBreak, PropertyList, PropertyRow } from '../controls/PropertyList';
import { Text } from '../controls/Text';
import { describeKit } from '../pads/KitSheet';
import type { LibraryItem } from './ItemActions';
import { useLibrary } from './useLibrary';

type KitListProps = Readonly<{ query: string; onShowOptions: (item: LibraryItem) => void }>;

export function KitList({ query, onShowOptions }: KitListProps): ReactElement {
  const { session, factorySounds, messages } = useRuntime();
  const showPads = useShowPads();
  const { kits } = useLibrary();
  const hasProject = useSession(({ project }) => project !== undefined);
  const [loadingKitId, setLoadingKitId] = useState<string>();
  const savedHint =
    kits.length === 0 ? 'Save a kit from the title of Pads.' : 'Tap one to add it to the project.';

  function addToProject(template: KitTemplate): void {
    const result = session.applyEdit((project) => addKit(project, template));
    if (!result.isApplied) return;
    session.select({ kitId: result.value });
    showPads();
  }

  async function addFactoryKit(kitId: string): Promise<void> {
    setLoadingKitId(kitId);
    const template = await messages.reportRejection(
      factorySounds.loadKit(kitId),
      'That kit could not be loaded.',
    );
    setLoadingKitId(undefined);
    if (template) addToProject(template);
  }

  return (
    <PropertyList>
      <PropertyRow label="Saved">
        <Text variant="note" color="textSecondary">
          {savedHint}
        </Text>
      </PropertyRow>
      {searchByName(sortByName(kits), query).map((kit) => (
        <View key={kit.id} style={styles.savedKit}>
          <ActionRow
            icon="beat"
            label={kit.name}
            note={describeKit(kit)}
            trailing={<View style={styles.optionsSpace} />}
            onPress={() => addToProject(kit)}
          />
          <IconButton
            icon="more"
            label={`Options for ${kit.name}`}
            onPress={() => onShowOptions({ kind: 'kit', id: kit.id, name: kit.name })}
            style={styles.options}
          />
        </View>
      ))}
      <PropertyBreak />
      <PropertyRow label="Factory">
        <Text variant="note" color="textSecondary">
          {hasProject ? 'Tap one to add it to the project.' : 'Open a project to add one.'}
        </Text>
      </PropertyRow>
      {searchByName(FACTORY_KITS, query).map(({ id, name, description }) => (
        <ActionRow
          key={id}
          icon="beat"
          label={name}
          note={description}
          isDisabled={!hasProject || loadingKitId !== undefined}
          trailing={loadingKitId === id && <BusyBars />}
          onPress={() => void addFactoryKit(id)}
        />
      ))}
    </PropertyList>
  );
}

const styles = StyleSheet.create({
  savedKit: { justifyContent: 'center' },
  optionsSpace: { width: SPACING.xxl },
  options: { position: 'absolute', right: SPACING.xs },
});
