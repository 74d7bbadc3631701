// The effects of a pad, track, channel, bus or the master, as a row of slots. A kit's chain is that of its bus.
import { useState, type ReactElement } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import { EFFECT_DEFINITIONS } from '../../mixer/effects/effectDefinitions';
import { getEffectName } from '../../mixer/parameterGroups';
import { useAppNavigation } from '../../navigation/routes';
import { findEffectChain } from '../../project/edits/effects';
import { MAXIMUM_EFFECTS_PER_CHAIN } from '../../project/limits';
import type { Effect } from '../../project/schema';
import { CELL_GAP, RULE_WIDTH, SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { Icon } from '../controls/Icon';
import { TILE_HEIGHT } from '../controls/SelectTile';
import { Text } from '../controls/Text';
import { Touchable } from '../controls/Touchable';
import { useOpenProject } from '../studio/useOpenProject';
import { AddEffectSheet } from './AddEffectSheet';
import { EffectActionsSheet } from './EffectActionsSheet';
import { EffectFigure } from './EffectFigure';

const SLOT_WIDTH = 80;

type EffectChainProps = Readonly<{
  /** A strip's id or a pad's. */
  ownerId: string;
  /** Inside a sheet, pass its `dismiss`, so that the sheet closes before the editor opens. */
  beforeOpen?: (openEditor: () => void) => void;
  style?: StyleProp<ViewStyle>;
}>;

type EffectSlotProps = Readonly<{ effect: Effect; onPress: () => void; onLongPress: () => void }>;

function EffectSlot({ effect, onPress, onLongPress }: EffectSlotProps): ReactElement {
  const styles = useStyles();
  const { type, params, bypass } = effect;
  return (
    <Touchable
      accessibilityLabel={getEffectName(effect) + (bypass ? ', off' : '')}
      pressedColor="surfaceActive"
      onPress={onPress}
      longPress={{ label: 'Move, bypass or remove', onPress: onLongPress }}
      style={[styles.slot, bypass && styles.outlined]}
    >
      <Text variant="button" color="textSecondary" numberOfLines={1}>
        {`${EFFECT_DEFINITIONS[type].shortLabel}${bypass ? ' off' : ''}`}
      </Text>
      <EffectFigure
        type={type}
        params={params}
        width={SLOT_WIDTH - 2 * SPACING.sm}
        height={26}
        color={bypass ? 'textDisabled' : 'text'}
      />
    </Touchable>
  );
}

export function EffectChain({
  ownerId,
  beforeOpen = (openEditor) => openEditor(),
  style,
}: EffectChainProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const effects = useOpenProject((project) => findEffectChain(project, ownerId)) ?? [];
  const [isAdding, setIsAdding] = useState(false);
  const [menuEffectId, setMenuEffectId] = useState<string>();
  const openEffect = (effectId: string): void =>
    beforeOpen(() => navigation.navigate('Effect', { effectId }));
  return (
    <View style={[styles.chain, style]}>
      {effects.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.chain}
        >
          {effects.map((effect) => (
            <EffectSlot
              key={effect.id}
              effect={effect}
              onPress={() => openEffect(effect.id)}
              onLongPress={() => setMenuEffectId(effect.id)}
            />
          ))}
        </ScrollView>
      )}
      {effects.length < MAXIMUM_EFFECTS_PER_CHAIN && (
        <Touchable
          accessibilityLabel="Add effect"
          onPress={() => setIsAdding(true)}
          style={[styles.add, styles.outlined, effects.length === 0 && styles.wideAdd]}
        >
          <Icon name="add" size={18} />
          {effects.length === 0 && (
            <Text variant="label" weight="medium">
              Add effect
            </Text>
          )}
        </Touchable>
      )}
      {isAdding && (
        <AddEffectSheet ownerId={ownerId} onAdded={openEffect} onClose={() => setIsAdding(false)} />
      )}
      {menuEffectId !== undefined && (
        <EffectActionsSheet effectId={menuEffectId} onClose={() => setMenuEffectId(undefined)} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chain: { flexDirection: 'row', gap: CELL_GAP },
  scroller: { flexGrow: 0 },
  slot: {
    width: SLOT_WIDTH,
    height: TILE_HEIGHT,
    justifyContent: 'center',
    gap: SPACING.xxs,
    paddingLeft: SPACING.sm,
    backgroundColor: colors.surfaceRaised,
  },
  outlined: { backgroundColor: 'transparent', borderWidth: RULE_WIDTH, borderColor: colors.border },
  add: {
    width: TOUCH_TARGET,
    height: TILE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  wideAdd: { flexGrow: 1 },
}));
