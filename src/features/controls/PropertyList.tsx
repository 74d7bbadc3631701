// A form whose labels and values hang on one vertical axis. It spans the full width of its screen or sheet.
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { FORM_ROW_HEIGHT, RULE_WIDTH, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { Icon } from './Icon';
import { Text, TextScaleContext } from './Text';
import { Touchable } from './Touchable';
import { COMPACT_AXIS, useLayout } from './useLayout';

const TICK_LENGTH = 5;

type AxisRowProps = Readonly<{
  /** Left of the axis, aligned to it. */
  leading?: ReactNode;
  /** Draws a tick on the axis at this y. */
  tickTop?: number;
  children?: ReactNode;
}>;

/** The layout under every row: something left of the axis, and content from the axis to the margin. */
export function AxisRow({ leading, tickTop, children }: AxisRowProps): ReactElement {
  const styles = useStyles();
  const { axis, margin } = useLayout();
  return (
    <View style={styles.row}>
      <View style={[styles.leading, { width: axis }]}>
        {leading}
        {tickTop !== undefined && <View style={[styles.tick, { top: tickTop }]} />}
      </View>
      <View style={[styles.content, { paddingRight: margin }]}>{children}</View>
    </View>
  );
}

/** A drawing of at most 76 points left of the axis. It shrinks with the axis, and its text does not scale. */
export function AxisGraphic({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={useLayout().hasLargeText && styles.smallGraphic}>
      <TextScaleContext value={1}>{children}</TextScaleContext>
    </View>
  );
}

/** Scrolls, and runs its axis down to the footer. */
export function PropertyList({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  const styles = useStyles();
  const { axis } = useLayout();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.list}>
      {children}
      <View style={[styles.axisEnd, { marginLeft: axis }]} />
    </ScrollView>
  );
}

type PropertyRowProps = Readonly<{ label?: string; children: ReactNode }>;

export function PropertyRow({ label, children }: PropertyRowProps): ReactElement {
  const styles = useStyles();
  const { hasLargeText, axis } = useLayout();
  // The button variant has less tracking, so that 11 letters fit left of a compact axis.
  const labelVariant = axis === COMPACT_AXIS ? 'button' : 'label';
  const labelText = label !== undefined && (
    <Text
      variant={labelVariant}
      color="textSecondary"
      style={hasLargeText ? styles.stackedLabel : styles.label}
    >
      {label}
    </Text>
  );
  return (
    <AxisRow
      leading={!hasLargeText && <View style={styles.value}>{labelText}</View>}
      tickTop={label === undefined ? undefined : FORM_ROW_HEIGHT / 2}
    >
      {hasLargeText && labelText}
      <View style={styles.value}>{children}</View>
    </AxisRow>
  );
}

/** A gap in the axis between two groups of rows. */
export function PropertyBreak({ height = SPACING.md }: Readonly<{ height?: number }>): ReactElement {
  return <View style={{ height }} />;
}

type PropertyLinkProps = Readonly<{
  label?: string;
  value: string;
  /** Capitals before the chevron, such as "Library". */
  hint?: string;
  onPress: () => void;
  isDisabled?: boolean;
}>;

/** A row that shows a value and opens something to change it. */
export function PropertyLink({ label, value, hint, onPress, isDisabled }: PropertyLinkProps): ReactElement {
  const styles = useStyles();
  const { hasLargeText } = useLayout();
  return (
    <PropertyRow label={label}>
      <Touchable
        accessibilityLabel={label ? `${label}, ${value}` : value}
        onPress={onPress}
        isDisabled={isDisabled}
        style={styles.link}
      >
        <View style={[styles.linkText, !hasLargeText && styles.inlineText]}>
          <Text
            variant="item"
            color={isDisabled ? 'textDisabled' : 'text'}
            numberOfLines={hasLargeText ? undefined : 2}
            style={!hasLargeText && styles.linkValue}
          >
            {value}
          </Text>
          {hint !== undefined && (
            <Text variant="label" color="textSecondary">
              {hint}
            </Text>
          )}
        </View>
        <Icon name="next" size={16} color="textSecondary" />
      </Touchable>
    </PropertyRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  smallGraphic: { transform: [{ scale: 0.66 }], transformOrigin: 'right' },
  list: { flexGrow: 1 },
  axisEnd: { flexGrow: 1, minHeight: SPACING.md, width: RULE_WIDTH, backgroundColor: colors.border },
  row: { flexDirection: 'row' },
  leading: { alignItems: 'flex-end', paddingRight: SPACING.md },
  tick: {
    position: 'absolute',
    right: 0,
    width: TICK_LENGTH,
    height: RULE_WIDTH,
    backgroundColor: colors.border,
  },
  content: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: SPACING.lg - RULE_WIDTH,
    borderLeftWidth: RULE_WIDTH,
    borderColor: colors.border,
  },
  label: { marginLeft: SPACING.sm, textAlign: 'right' },
  stackedLabel: { marginTop: SPACING.md },
  value: { minHeight: FORM_ROW_HEIGHT, justifyContent: 'center' },
  link: { minHeight: FORM_ROW_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  linkText: { flex: 1, paddingVertical: SPACING.sm },
  inlineText: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  linkValue: { flex: 1 },
}));
