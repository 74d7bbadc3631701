// The heading of a screen (ScreenHeader) and of a form or sheet (FormHeader).
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../../theme/metrics';
import type { TextVariant } from '../../theme/typography';
import { Icon } from './Icon';
import { IconButton, type IconAction } from './IconButton';
import { AxisGraphic, AxisRow } from './PropertyList';
import { INSTRUMENT_TEXT_SCALE, Text, TextScaleContext } from './Text';
import { Touchable } from './Touchable';
import { useLayout } from './useLayout';

const HEADER_HEIGHT = 73;
const COMPACT_HEADER_HEIGHT = 56;
/** The gap between an icon and its button's edge, by which the button overhangs the margin. */
const ICON_INSET = 10;
/** Half of what a title's line lacks to be a touch target. */
const TITLE_OVERLAP = 5;

export type HeadingProps = Readonly<{
  overline?: string;
  title: string;
  /** A string, or a SharedText for a status that changes during playback. */
  status?: ReactNode;
  /** Adds a caret to the title. */
  onTitlePress?: () => void;
  /** Up to three. */
  actions?: readonly IconAction[];
}>;

type TitleProps = HeadingProps & Readonly<{ variant: TextVariant; lineCount?: number }>;

function Heading({
  overline,
  title,
  status,
  onTitlePress,
  actions = [],
  variant,
  lineCount = 1,
}: TitleProps): ReactElement {
  const { margin } = useLayout();
  // A title on one line is large already, and would lose its end if it grew.
  const titleText = (
    <Text
      accessibilityRole="header"
      variant={variant}
      numberOfLines={lineCount}
      maxFontSizeMultiplier={lineCount === 1 ? 1 : INSTRUMENT_TEXT_SCALE}
      style={styles.title}
    >
      {title}
    </Text>
  );
  return (
    <TextScaleContext value={INSTRUMENT_TEXT_SCALE}>
      <View style={styles.heading}>
        <View style={styles.lines}>
          {overline !== undefined && (
            <Text variant="overline" color="textSecondary" numberOfLines={lineCount}>
              {overline}
            </Text>
          )}
          {onTitlePress ? (
            <Touchable accessibilityLabel={title} onPress={onTitlePress} style={styles.titleButton}>
              {titleText}
              <Icon name="down" color="textSecondary" />
            </Touchable>
          ) : (
            titleText
          )}
          {typeof status === 'string' ? (
            <Text variant="label" color="textSecondary" numberOfLines={lineCount}>
              {status}
            </Text>
          ) : (
            status
          )}
        </View>
        <View
          style={[
            styles.actions,
            !actions.at(-1)?.isFilled && { marginRight: -Math.min(margin, ICON_INSET) },
          ]}
        >
          {actions.map((action) => (
            <IconButton key={action.label} {...action} />
          ))}
        </View>
      </View>
    </TextScaleContext>
  );
}

type ScreenHeaderProps = HeadingProps &
  Readonly<{
    /** A thumbnail before the title. */
    leading?: ReactNode;
    onBack?: () => void;
    /** Uses the page title size, as Projects does. */
    isLarge?: boolean;
  }>;

export function ScreenHeader({
  leading,
  onBack,
  isLarge = false,
  overline,
  ...heading
}: ScreenHeaderProps): ReactElement {
  const { margin, isCompactHeight } = useLayout();
  const hasPageTitle = isLarge && !isCompactHeight;
  const minHeight = isCompactHeight ? COMPACT_HEADER_HEIGHT : HEADER_HEIGHT;
  return (
    <View
      style={[
        styles.header,
        { minHeight, paddingHorizontal: margin },
        isLarge && (hasPageTitle ? styles.largeHeader : styles.listHeader),
      ]}
    >
      {onBack && (
        <IconButton
          icon="back"
          label="Back"
          onPress={onBack}
          style={[styles.back, { marginLeft: -Math.min(margin, ICON_INSET) }]}
        />
      )}
      {leading}
      <Heading
        {...heading}
        overline={isCompactHeight ? undefined : overline}
        variant={hasPageTitle ? 'pageTitle' : 'title'}
      />
    </View>
  );
}

type FormHeaderProps = HeadingProps &
  Readonly<{
    /** Stands left of the axis; at most 76 points wide. */
    graphic?: ReactNode;
    /** Uses the form title size, as a full-screen form does. */
    isLarge?: boolean;
  }>;

export function FormHeader({ graphic, isLarge = false, ...heading }: FormHeaderProps): ReactElement {
  const leading = (
    <View style={styles.graphic}>
      <AxisGraphic>{graphic}</AxisGraphic>
    </View>
  );
  return (
    <AxisRow leading={leading}>
      <View style={styles.formHeading}>
        <Heading {...heading} variant={isLarge ? 'formTitle' : 'title'} lineCount={2} />
      </View>
    </AxisRow>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  largeHeader: { paddingTop: SPACING.lg, paddingBottom: SPACING.lg },
  listHeader: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  back: { marginRight: -SPACING.sm },
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET },
  lines: { flex: 1 },
  title: { flexShrink: 1 },
  titleButton: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    // The target overlaps the lines above and below, which take no touch.
    paddingVertical: TITLE_OVERLAP,
    marginVertical: -TITLE_OVERLAP,
    zIndex: 1,
    gap: SPACING.xs,
  },
  actions: { flexDirection: 'row' },
  graphic: { flexGrow: 1, justifyContent: 'center' },
  formHeading: { flexDirection: 'row', paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
