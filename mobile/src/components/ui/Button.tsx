import { ActivityIndicator } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { layout } from '../../styles/layout';
import type { ColorName } from '../../styles/palettes';
import { useTheme } from '../../styles/theme';
import { useStyles } from '../../styles/ui/Button.styles';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'outline' | 'plain' | 'danger';

const LABEL_COLOR_BY_VARIANT: Record<ButtonVariant, ColorName> = {
  primary: 'onAction',
  outline: 'text',
  plain: 'text',
  danger: 'danger',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const labelColor = isDisabled ? 'textSecondary' : LABEL_COLOR_BY_VARIANT[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && variant !== 'plain' && styles.disabled,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[labelColor]} />
      ) : (
        <>
          {icon && !isLargeText && <Icon name={icon} size={18} color={labelColor} />}
          <AppText
            variant={isCompact || variant === 'plain' ? 'bodyStrong' : 'section'}
            color={labelColor}
            align="center"
            style={layout.shrink}
          >
            {label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}
