import { formatCount } from '@quartermean/core';
import { View } from 'react-native';
import { Banner } from '../../components/index.js';
import { useDamagedRecords } from '../../hooks/useDamagedRecords.js';
import { spacing } from '../../theme.js';

export function DamagedRecordsBanner() {
  const { damagedCount, exportDamagedRecords } = useDamagedRecords();
  if (damagedCount === 0) return null;
  return (
    <View style={{ padding: spacing.md, paddingBottom: 0 }}>
      <Banner
        tone="warning"
        title={`${formatCount(damagedCount, 'saved record')} could not be read`}
        message="Damaged records are kept on this device. Everything else opens as usual."
        action={{ label: 'Export', onPress: exportDamagedRecords }}
      />
    </View>
  );
}
