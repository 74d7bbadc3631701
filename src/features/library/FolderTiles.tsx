// The open folder and its subfolders, as a scrolling row of tiles.
import { Fragment, useMemo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { findById } from '../../core/arrays';
import { formatCount } from '../../core/text';
import { getFolderContents, listSubfolders } from '../../library/queries';
import type { Folder } from '../../library/schema';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles, useColors } from '../../theme/useColors';
import { Icon } from '../controls/Icon';
import { IconButton } from '../controls/IconButton';
import { INSTRUMENT_TEXT_SCALE, Text, TextScaleContext } from '../controls/Text';
import { Touchable, type LongPressAction } from '../controls/Touchable';
import { useLayout } from '../controls/useLayout';
import { useLibrary } from './useLibrary';

const TAB_WIDTH = 40;
const TAB_HEIGHT = 6;
const TAB_PATH = `M0 0H${TAB_WIDTH - TAB_HEIGHT}L${TAB_WIDTH} ${TAB_HEIGHT}H0Z`;

type TileProps = Readonly<{
  folder: Folder;
  isOpen: boolean;
  onPress: () => void;
  longPress?: LongPressAction;
}>;

function FolderTile({ folder, isOpen, onPress, longPress }: TileProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const library = useLibrary();
  const sampleCount = useMemo(
    () => getFolderContents(library, folder.id).samples.length,
    [library, folder.id],
  );
  return (
    <View>
      <Svg width={TAB_WIDTH} height={TAB_HEIGHT} aria-hidden>
        <Path d={TAB_PATH} fill={isOpen ? colors.text : colors.surface} />
      </Svg>
      <Touchable
        accessibilityLabel={`${isOpen ? 'Leave' : 'Open'} folder ${folder.name}`}
        accessibilityHint={formatCount(sampleCount, 'sample')}
        pressedColor={isOpen ? 'textSecondary' : 'surfaceActive'}
        onPress={onPress}
        longPress={longPress}
        style={[styles.tile, isOpen && styles.open]}
      >
        <View style={styles.name}>
          {isOpen && <Icon name="back" size={16} color="background" />}
          <Text
            variant="smallName"
            color={isOpen ? 'background' : 'text'}
            numberOfLines={1}
            style={styles.text}
          >
            {folder.name}
          </Text>
        </View>
        <Text variant="scale" color={isOpen ? 'background' : 'textSecondary'}>
          {sampleCount}
        </Text>
      </Touchable>
    </View>
  );
}

type FolderTilesProps = Readonly<{
  folderId: string | undefined;
  onOpen: (folderId: string | undefined) => void;
  onShowOptions?: (folder: Folder) => void;
}>;

export function FolderTiles({ folderId, onOpen, onShowOptions }: FolderTilesProps): ReactElement | null {
  const styles = useStyles();
  const { margin } = useLayout();
  const library = useLibrary();
  const openFolder = findById(library.folders, folderId);
  const folders = [...(openFolder ? [openFolder] : []), ...listSubfolders(library, folderId)];
  if (folders.length === 0) return null;
  return (
    <TextScaleContext value={INSTRUMENT_TEXT_SCALE}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.row, { paddingHorizontal: margin }]}
      >
        {folders.map((folder) => (
          <Fragment key={folder.id}>
            <FolderTile
              folder={folder}
              isOpen={folder === openFolder}
              onPress={() => onOpen(folder === openFolder ? folder.parentId : folder.id)}
              longPress={onShowOptions && { label: 'Folder options', onPress: () => onShowOptions(folder) }}
            />
            {onShowOptions && folder === openFolder && (
              <IconButton
                icon="more"
                label={`Options for folder ${folder.name}`}
                onPress={() => onShowOptions(folder)}
                style={styles.options}
              />
            )}
          </Fragment>
        ))}
      </ScrollView>
    </TextScaleContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: SPACING.xs, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  tile: {
    minWidth: 96,
    maxWidth: 180,
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  options: {
    height: 'auto',
    marginTop: TAB_HEIGHT,
    marginRight: SPACING.sm,
    backgroundColor: colors.surface,
  },
  open: { backgroundColor: colors.text },
  name: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  text: { flexShrink: 1 },
}));
