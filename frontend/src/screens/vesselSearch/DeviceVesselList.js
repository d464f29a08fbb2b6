import { formatImo } from '@quartermean/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  Button,
  Card,
  IconButton,
  ListItem,
  SOURCE_BADGES,
  Typography,
} from '../../components/index.js';
import { useStores } from '../../contexts/AppContext.js';
import { useVesselActions } from '../../hooks/useVesselActions.js';
import { colors, commonStyles, spacing } from '../../theme.js';

const PAGE_SIZE = 30;

/** Lists forms that were never saved, then the saved vessels by name. */
function listEntries(vesselSummaries, formSummaries) {
  const hasId = (summaries, id) => summaries.some((summary) => summary.id === id);
  const savedEntries = vesselSummaries
    .map((vessel) => ({ ...vessel, isSaved: true, hasForm: hasId(formSummaries, vessel.id) }))
    .sort((first, second) => (first.name.toLowerCase() < second.name.toLowerCase() ? -1 : 1));
  const unsavedEntries = formSummaries
    .filter(({ id }) => !hasId(vesselSummaries, id))
    .map((form) => ({ ...form, isSaved: false, hasForm: true }));
  return [...unsavedEntries, ...savedEntries];
}

function describeState({ isSaved, hasForm, source }) {
  if (!isSaved) return 'Unfinished';
  return hasForm ? 'Unsaved edits' : SOURCE_BADGES[source].label;
}

export function DeviceVesselList({ onSelect, onDeleted }) {
  const { vessels, vesselForms } = useStores();
  const { editVessel, deleteVessel } = useVesselActions();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const entries = listEntries(
    useStore(vessels, ({ summaries }) => summaries),
    useStore(vesselForms, ({ summaries }) => summaries),
  );

  async function handleDelete(entry) {
    if (await deleteVessel(entry)) onDeleted(entry.id);
  }

  return (
    <Card title="On this device" testID="device-vessels" style={styles.card}>
      {entries.length === 0 && (
        <Typography color={colors.secondary}>
          Vessels that you find or add are kept here, for use offline.
        </Typography>
      )}
      {entries.slice(0, visibleCount).map((entry) => {
        const name = entry.name || 'Unnamed vessel';
        return (
          <View key={entry.id} style={styles.row}>
            <ListItem
              title={name}
              detail={`${formatImo(entry.imo)} · ${describeState(entry)}`}
              detailTone={entry.hasForm ? 'warning' : undefined}
              trailingIcon={null}
              style={commonStyles.fill}
              onPress={() => (entry.isSaved ? onSelect(entry) : editVessel(entry.id))}
            />
            <IconButton
              icon="create-outline"
              label={`Edit ${name}`}
              onPress={() => editVessel(entry.id)}
            />
            <IconButton
              icon="trash-outline"
              label={`Delete ${name}`}
              onPress={() => handleDelete(entry)}
            />
          </View>
        );
      })}
      {entries.length > visibleCount && (
        <Button
          label="Show more"
          variant="link"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
});
