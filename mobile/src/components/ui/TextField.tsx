import { useContext, useEffect, useRef, useState, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { layout } from '../../styles/layout';
import { useTheme } from '../../styles/theme';
import { useStyles } from '../../styles/ui/TextField.styles';
import { AppText } from './AppText';
import { FocusedFieldContext } from './ContentScrollView';

interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  hint?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const setFocusedField = useContext(FocusedFieldContext);
  const fieldRef = useRef<View>(null);
  useAnnouncement(error);

  useEffect(() => {
    if (!isFocused) return;
    setFocusedField?.(fieldRef.current);
    return () => setFocusedField?.(null);
  }, [isFocused, setFocusedField]);

  return (
    <View ref={fieldRef} collapsable={false} style={layout.tightStack}>
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        <AppText aria-hidden variant="label" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          maxFontSizeMultiplier={2}
          style={[styles.input, props.multiline && styles.multiline, style]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
      </View>
      {error || hint ? (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'textSecondary'}
          style={styles.message}
        >
          {error ?? hint}
        </AppText>
      ) : null}
    </View>
  );
}
