// The double rule that ends a screen or sheet, over its one main action or over a note.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../theme/icons';
import { FOOTER_HEIGHT, FORM_ROW_HEIGHT, RULE_WIDTH, SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { BusyBars } from './BusyBars';
import { Icon } from './Icon';
import { DENSE_TEXT_SCALE, INSTRUMENT_TEXT_SCALE, Text, TextScaleContext } from './Text';
import { Touchable } from './Touchable';
import { COMPACT_AXIS, useLayout } from './useLayout';

const THICK_RULE_WIDTH = 2.5;
const RULES_HEIGHT = RULE_WIDTH + SPACING.xxs + THICK_RULE_WIDTH;

export type SecondaryAction = Readonly<{
  label: string;
  icon?: IconName;
  onPress: () => void;
  isDisabled?: boolean;
  isBusy?: boolean;
}>;

export type ActionFooterProps = Readonly<{
  label: string;
  /** What the action does, or why it is disabled. */
  note?: string;
  icon?: IconName;
  onPress: () => void;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Draws the icon's square as an outline, as for Cancel. */
  isOutlined?: boolean;
  /** Draws the icon's square in the accent colour, for an action that records. */
  isLive?: boolean;
  /** Starts the rules at the margin, on a screen that has no axis. */
  isFullWidth?: boolean;
  secondary?: SecondaryAction;
}>;

function SecondaryButton({ label, icon, onPress, isDisabled, isBusy }: SecondaryAction): ReactElement {
  const styles = useStyles();
  const color = isDisabled ? 'textDisabled' : 'text';
  return (
    <Touchable
      accessibilityLabel={label}
      onPress={onPress}
      isDisabled={isDisabled || isBusy}
      style={styles.secondary}
    >
      {isBusy ? <BusyBars /> : icon && <Icon name={icon} color={color} />}
      <Text
        variant="label"
        weight="medium"
        color={color}
        maxFontSizeMultiplier={DENSE_TEXT_SCALE}
        style={styles.secondaryLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

function DoubleRule({ left }: Readonly<{ left: number }>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.rules, { marginLeft: left }]}>
      <View style={styles.thickRule} />
    </View>
  );
}

/** Ends a form that has no action. */
export function NoteFooter({ note }: Readonly<{ note: string }>): ReactElement {
  const styles = useStyles();
  const { axis, margin } = useLayout();
  return (
    <View style={{ paddingRight: margin }}>
      <DoubleRule left={axis} />
      <Text
        variant="label"
        color="textSecondary"
        maxFontSizeMultiplier={INSTRUMENT_TEXT_SCALE}
        style={[styles.note, { marginLeft: axis }]}
      >
        {note}
      </Text>
    </View>
  );
}

export function ActionFooter({
  label,
  note,
  icon = 'arrow',
  onPress,
  isDisabled,
  isBusy,
  isOutlined,
  isLive,
  isFullWidth,
  secondary,
}: ActionFooterProps): ReactElement {
  const styles = useStyles();
  const { axis, margin } = useLayout();
  // With large text the axis leaves too little room for the secondary label.
  const leadingWidth = secondary ? Math.max(axis, COMPACT_AXIS) : axis;
  const enabledIconColor = isOutlined ? 'text' : 'background';
  const iconColor = isDisabled ? 'textDisabled' : enabledIconColor;
  const isLabelAtMargin = isFullWidth && !secondary;
  return (
    <TextScaleContext value={INSTRUMENT_TEXT_SCALE}>
      <View style={{ paddingRight: margin, paddingBottom: SPACING.xs }}>
        <DoubleRule left={isFullWidth ? margin : axis} />
        <View style={styles.actions}>
          <View style={{ width: isLabelAtMargin ? margin : leadingWidth }}>
            {secondary && <SecondaryButton {...secondary} />}
          </View>
          <Touchable
            accessibilityLabel={label}
            accessibilityHint={note}
            aria-busy={isBusy}
            onPress={onPress}
            isDisabled={isDisabled || isBusy}
            style={[styles.primary, !isLabelAtMargin && styles.indented]}
          >
            <View style={styles.textBlock}>
              <Text
                variant="action"
                color={isDisabled ? 'textDisabled' : 'text'}
                numberOfLines={1}
                maxFontSizeMultiplier={1}
              >
                {label}
              </Text>
              {note !== undefined && (
                <Text variant="label" color="textSecondary" numberOfLines={2}>
                  {note}
                </Text>
              )}
            </View>
            <View
              style={[
                styles.square,
                isOutlined && styles.outlinedSquare,
                isLive && styles.liveSquare,
                isDisabled && styles.disabledSquare,
              ]}
            >
              {isBusy ? <BusyBars color={iconColor} /> : <Icon name={icon} color={iconColor} />}
            </View>
          </Touchable>
        </View>
      </View>
    </TextScaleContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  rules: {
    height: RULES_HEIGHT,
    justifyContent: 'flex-end',
    borderTopWidth: RULE_WIDTH,
    borderColor: colors.text,
  },
  thickRule: { height: THICK_RULE_WIDTH, backgroundColor: colors.text },
  actions: { flexDirection: 'row', minHeight: FOOTER_HEIGHT - RULES_HEIGHT },
  secondary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs + SPACING.xxs },
  secondaryLabel: { textAlign: 'center' },
  primary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  indented: { paddingLeft: SPACING.lg },
  note: { paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
  textBlock: { flex: 1, gap: SPACING.xxs, paddingVertical: SPACING.xs },
  square: {
    width: FORM_ROW_HEIGHT,
    height: FORM_ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
  outlinedSquare: { backgroundColor: 'transparent', borderWidth: RULE_WIDTH, borderColor: colors.text },
  liveSquare: { backgroundColor: colors.accent },
  disabledSquare: { backgroundColor: colors.surface, borderWidth: 0 },
}));
