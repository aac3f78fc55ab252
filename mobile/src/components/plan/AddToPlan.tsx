import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { t } from '../../locales/i18n';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Divider';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export function AddToPlanButton() {
  const navigation = useNavigation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openScreen(name: 'Goal' | 'Import'): void {
    setIsSheetVisible(false);
    navigation.navigate(name);
  }

  return (
    <>
      <IconButton
        icon="add"
        variant="primary"
        label={t('plan.add.title')}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('plan.add.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <View>
          <ListRow
            leading={<IconTile icon="flag-outline" color="accent" size={44} />}
            title={t('plan.add.goal')}
            subtitle={t('plan.add.goalHint')}
            onPress={() => openScreen('Goal')}
          />
          <Divider />
          <ListRow
            leading={<IconTile icon="document-text-outline" color="science" size={44} />}
            title={t('plan.add.import')}
            subtitle={t('plan.add.importHint')}
            onPress={() => openScreen('Import')}
          />
        </View>
      </BottomSheet>
    </>
  );
}

export function EmptyPlanPrompt() {
  const navigation = useNavigation();
  return (
    <EmptyState icon="map-outline" title={t('plan.empty.title')} message={t('plan.empty.message')}>
      <Button
        label={t('plan.add.goal')}
        icon="flag-outline"
        onPress={() => navigation.navigate('Goal')}
      />
      <Button
        label={t('plan.add.import')}
        icon="document-text-outline"
        variant="outline"
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}
