import { useNavigation } from '@react-navigation/native';
import { ButtonRow } from '../../components/index.js';
import { useLayout } from '../../hooks/useLayout.js';

export function RowSourceButtons({ vesselId, onAddRow }) {
  const navigation = useNavigation();
  const { isNarrow } = useLayout();
  const buttons = [
    {
      label: 'Photograph',
      icon: 'camera-outline',
      onPress: () => navigation.navigate('TablePhotograph', { vesselId }),
    },
    {
      label: 'Import',
      icon: 'document-text-outline',
      onPress: () => navigation.navigate('TableImport', { vesselId }),
    },
    { label: 'Add row', icon: 'add', onPress: onAddRow },
  ];
  return <ButtonRow buttons={isNarrow ? buttons.map(({ icon, ...button }) => button) : buttons} />;
}
