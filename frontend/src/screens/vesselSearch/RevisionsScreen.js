import { formatCount, formatDraftRange, formatImo, hasSameVesselContent } from '@quartermean/core';
import { useState } from 'react';
import {
  Button,
  Card,
  OfflineBanner,
  Progress,
  RadioList,
  Screen,
  SplitView,
  VesselCard,
  VesselDiff,
} from '../../components/index.js';
import { useIsOffline } from '../../hooks/useIsOffline.js';
import { usePublishing } from '../../hooks/usePublishing.js';
import { useRevision, useRevisionAdoption, useRevisionList } from '../../hooks/useRevisions.js';
import { formatTimestamp } from '../../lib/dates.js';

function createOption({ revision, publishedAt, name, rowCount, minDraft, maxDraft }, index) {
  const range = formatDraftRange({ from: minDraft, to: maxDraft });
  return {
    value: revision,
    title: `Revision ${revision}${index === 0 ? ' (current)' : ''} · ${formatTimestamp(publishedAt)}`,
    detail: `${name} · ${formatCount(rowCount, 'row')}, ${range}`,
  };
}

export function RevisionsScreen({ navigation, route }) {
  const { imo } = route.params;
  const isOffline = useIsOffline();
  const adoptRevision = useRevisionAdoption();
  const publishVessel = usePublishing();

  const list = useRevisionList(imo);
  const currentNumber = list.value?.[0]?.revision ?? null;
  const [earlierNumber, setEarlierNumber] = useState(null);
  const current = useRevision(imo, currentNumber);
  const earlier = useRevision(imo, earlierNumber);
  const selected = earlierNumber ? earlier : current;

  async function handleUse() {
    if (await adoptRevision(selected.value)) navigation.popTo('VesselSearch', { imo });
  }

  async function handlePublish() {
    if (await publishVessel(selected.value)) navigation.popTo('VesselSearch', { imo });
  }

  const hasDifferences =
    current.value && earlier.value && !hasSameVesselContent(current.value, earlier.value);
  const details = (
    <>
      {list.value && selected.status === 'loading' && <Progress message="Fetching the revision…" />}
      {hasDifferences && (
        <VesselDiff
          title={`Current → revision ${earlierNumber}`}
          before={current.value}
          after={earlier.value}
        />
      )}
      {selected.value && (
        <VesselCard vessel={selected.value}>
          <Button label="Use this revision" variant="primary" onPress={handleUse} />
          {hasDifferences && (
            <Button label="Publish again" disabled={isOffline} onPress={handlePublish} />
          )}
        </VesselCard>
      )}
    </>
  );

  return (
    <Screen title="Revisions" subtitle={formatImo(imo)}>
      <SplitView secondary={details}>
        {isOffline && <OfflineBanner />}
        {list.status === 'loading' && <Progress message="Fetching the revisions…" />}
        {list.value && (
          <Card title="Every publication is kept">
            <RadioList
              label="Revision"
              options={list.value.map(createOption)}
              value={earlierNumber ?? currentNumber}
              onChange={(revision) =>
                setEarlierNumber(revision === currentNumber ? null : revision)
              }
            />
          </Card>
        )}
      </SplitView>
    </Screen>
  );
}
