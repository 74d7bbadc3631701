// One line of typed text on a rule, with its error below it.
import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FORM_ROW_HEIGHT, RULE_WIDTH, SPACING, UNDERLINE_WIDTH } from '../../theme/metrics';
import { FONTS, TEXT_STYLES } from '../../theme/typography';
import { createThemedStyles, useColors } from '../../theme/useColors';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { FORM_TEXT_SCALE, Text } from './Text';

type TextFieldProps = Omit<TextInputProps, 'style' | 'value' | 'onChangeText' | 'onFocus' | 'onBlur'> &
  Readonly<{
    label: string;
    value: string;
    onChangeText: (text: string) => void;
    error?: string;
    ref?: Ref<TextInput>;
  }>;

export function TextField({
  label,
  value,
  onChangeText,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View style={styles.line}>
        <TextInput
          accessibilityLabel={label}
          value={value}
          onChangeText={onChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCorrect={false}
          disableFullscreenUI
          returnKeyType="done"
          maxFontSizeMultiplier={FORM_TEXT_SCALE}
          placeholderTextColor={colors.textDisabled}
          selectionColor={colors.textDisabled}
          cursorColor={colors.text}
          style={styles.input}
          {...inputProps}
        />
        {value !== '' && (
          <IconButton
            icon="close"
            size={16}
            color="textSecondary"
            label={`Clear ${label.toLowerCase()}`}
            onPress={() => onChangeText('')}
            style={styles.clear}
          />
        )}
        <View style={[styles.rule, isFocused && styles.focusedRule]} />
      </View>
      {error !== undefined && (
        <View accessibilityRole="alert" accessibilityLiveRegion="polite" style={styles.error}>
          <Icon name="warning" size={16} />
          <Text variant="note" style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FORM_ROW_HEIGHT,
    padding: 0,
    fontFamily: FONTS.serif,
    fontSize: TEXT_STYLES.action.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clear: { marginRight: -SPACING.sm },
  rule: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: RULE_WIDTH,
    backgroundColor: colors.textDisabled,
  },
  focusedRule: { height: UNDERLINE_WIDTH, backgroundColor: colors.text },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
  errorText: { flex: 1 },
}));
