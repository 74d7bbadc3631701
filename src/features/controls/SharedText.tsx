// One line of text that follows a shared value on the UI thread, with no React commit.
import { useContext, type ReactElement } from 'react';
import { StyleSheet, TextInput, type StyleProp, type TextStyle } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import type { ColorName } from '../../theme/colors';
import { TEXT_STYLES, type TextVariant } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import type { ReadableValue } from './ReadableValue';
import { TextScaleContext } from './Text';

// TextInput is the only core component whose text is a native prop.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

type SharedTextProps = Readonly<{
  text: ReadableValue<string>;
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** It fills its parent's width unless this sets one: it cannot grow with its text. */
  style?: StyleProp<TextStyle>;
  testID?: string;
}>;

/** Hidden from screen readers: the control around it speaks the value. */
export function SharedText({
  text,
  variant = 'value',
  color = 'text',
  align = 'left',
  style,
  testID,
}: SharedTextProps): ReactElement {
  const colors = useColors();
  const maximumScale = useContext(TextScaleContext);
  const animatedProps = useAnimatedProps(() => ({ text: text.get(), defaultValue: text.get() }));
  return (
    <AnimatedTextInput
      aria-hidden
      readOnly
      tabIndex={-1}
      testID={testID}
      animatedProps={animatedProps}
      maxFontSizeMultiplier={maximumScale}
      style={[TEXT_STYLES[variant], styles.text, { color: colors[color], textAlign: align }, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { width: '100%', padding: 0, pointerEvents: 'none', outlineWidth: 0 },
});
