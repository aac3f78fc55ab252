import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { StoredFile } from '../../domain/types';
import { useFileUri } from '../../hooks/imports/useFileUri';
import { useStyles } from '../../styles/imports/Photos.styles';
import { Icon } from '../ui/Icon';

interface PhotoImageProps {
  photo: StoredFile;
  resizeMode: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
}

export function PhotoImage({ photo, resizeMode, style }: PhotoImageProps) {
  const styles = useStyles();
  const uri = useFileUri(photo.name);
  return (
    <View aria-hidden style={[styles.image, style]}>
      <Icon name="image-outline" size={28} color="textSecondary" />
      {uri !== null && (
        <Image
          source={{ uri }}
          resizeMode={resizeMode}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
