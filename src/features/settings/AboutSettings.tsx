// The app's version, and the licences of the fonts and libraries that it ships.
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import licenses from '../../../assets/licenses.json';
import { version } from '../../../package.json';
import { SPACING } from '../../theme/metrics';
import { BottomSheet } from '../controls/BottomSheet';
import { PropertyLink, PropertyRow } from '../controls/PropertyList';
import { Text } from '../controls/Text';

export const APP_VERSION = version;

type LicensedWork = (typeof licenses)[number];

function LicensesSheet({ onClose }: Readonly<{ onClose: () => void }>): ReactElement {
  const [shownWork, setShownWork] = useState<LicensedWork>();
  return (
    <BottomSheet overline="About" title="Licences" status="Fonts and libraries in Tactus" onClose={onClose}>
      {licenses.map((work, index) => (
        <PropertyLink
          key={work.name}
          label={work.category === licenses[index - 1]?.category ? undefined : work.category}
          value={work.name}
          hint={work.license}
          onPress={() => setShownWork(work)}
        />
      ))}
      {shownWork && (
        <BottomSheet
          overline="Licence"
          title={shownWork.name}
          status={shownWork.license}
          onClose={() => setShownWork(undefined)}
        >
          <PropertyRow>
            <Text variant="note" color="textSecondary" selectable style={styles.text}>
              {shownWork.text}
            </Text>
          </PropertyRow>
        </BottomSheet>
      )}
    </BottomSheet>
  );
}

export function AboutSettings(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PropertyRow label="Version">
        <Text variant="value">{APP_VERSION}</Text>
      </PropertyRow>
      <PropertyLink value="Licences" onPress={() => setIsOpen(true)} />
      {isOpen && <LicensesSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ text: { paddingVertical: SPACING.md } });
