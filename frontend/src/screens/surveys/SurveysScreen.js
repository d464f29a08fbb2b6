import { useCallback, useDeferredValue, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import { Button, EmptyState, Screen, TextField } from '../../components/index.js';
import { useServices, useStores } from '../../contexts/AppContext.js';
import { useBackup } from '../../hooks/useBackup.js';
import { useLayout } from '../../hooks/useLayout.js';
import { useMenu } from '../../hooks/useMenu.js';
import { useSurveyFile } from '../../hooks/useSurveyFile.js';
import { filterSurveys } from '../../lib/filterSurveys.js';
import { commonStyles, spacing } from '../../theme.js';
import { DamagedRecordsBanner } from './DamagedRecordsBanner.js';
import { HomeHeader } from './HomeHeader.js';
import { SurveyRow } from './SurveyRow.js';

export function SurveysScreen({ navigation }) {
  const { files } = useServices();
  const { surveys, dialogs } = useStores();
  const { importSurveyFile, pickSurveyFile } = useSurveyFile();
  const { createBackup, restoreBackup } = useBackup();
  const showMenu = useMenu();
  const columnCount = useLayout().isWide ? 2 : 1;

  const [query, setQuery] = useState('');
  // Deferred, because every keystroke in a survey changes its summary.
  const summaries = useDeferredValue(useStore(surveys, (state) => state.summaries));
  const visibleSummaries = useMemo(() => filterSurveys(summaries, query), [summaries, query]);
  const hasSurveys = summaries.length > 0;

  const handleOpenedFile = useEffectEvent((file) => importSurveyFile(file));
  useEffect(() => files.subscribeToOpenedFiles((file) => handleOpenedFile(file)), [files]);

  const startSurvey = () => navigation.navigate('VesselSearch');

  const openSurvey = useCallback(
    ({ id, status }) =>
      navigation.navigate('SurveyEntry', {
        surveyId: id,
        phase: status === 'draft' ? 'initial' : 'final',
      }),
    [navigation],
  );

  const deleteSurvey = useCallback(
    async ({ id, vesselName }) => {
      const isConfirmed = await dialogs.askConfirmation({
        title: 'Delete this survey?',
        message: `The survey of ${vesselName} is removed from this device. This cannot be undone.`,
        confirmLabel: 'Delete',
        isDestructive: true,
      });
      if (isConfirmed) surveys.removeRecord(id);
    },
    [surveys, dialogs],
  );

  const openMenu = () =>
    showMenu('Quartermean', [
      { label: 'Open survey file', icon: 'folder-open-outline', onPress: pickSurveyFile },
      hasSurveys && {
        label: 'Back up all surveys',
        icon: 'archive-outline',
        onPress: createBackup,
      },
      { label: 'Restore a backup', icon: 'refresh-outline', onPress: restoreBackup },
      {
        label: 'About',
        icon: 'information-circle-outline',
        onPress: () => navigation.navigate('About'),
      },
    ]);

  const emptyState = hasSurveys ? (
    <EmptyState
      icon="search-outline"
      title="No survey matches"
      action={{ label: 'Clear the filter', variant: 'secondary', onPress: () => setQuery('') }}
    />
  ) : (
    <EmptyState
      icon="boat-outline"
      title="No surveys yet"
      message="Start with the ship’s IMO number."
      action={{ label: 'New survey', icon: 'add', onPress: startSurvey }}
    >
      <Button label="Open survey file" variant="link" onPress={pickSurveyFile} />
    </EmptyState>
  );

  return (
    <Screen
      header={
        <HomeHeader onOpenMenu={openMenu} onNewSurvey={hasSurveys ? startSurvey : null}>
          {hasSurveys && (
            <TextField
              label="Filter by ship, IMO or port"
              visibleLabel={null}
              placeholder="Filter by ship, IMO or port"
              value={query}
              onChangeText={setQuery}
            />
          )}
        </HomeHeader>
      }
    >
      <DamagedRecordsBanner />
      <FlatList
        key={columnCount}
        data={visibleSummaries}
        numColumns={columnCount}
        columnWrapperStyle={columnCount > 1 && commonStyles.stack}
        contentContainerStyle={{ flexGrow: 1, gap: spacing.md, padding: spacing.md }}
        initialNumToRender={6}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={emptyState}
        renderItem={({ item }) => (
          <SurveyRow
            summary={item}
            columnCount={columnCount}
            onOpen={openSurvey}
            onDelete={deleteSurvey}
          />
        )}
      />
    </Screen>
  );
}
