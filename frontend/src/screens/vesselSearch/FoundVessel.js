import { hasSameVesselContent } from '@quartermean/core';
import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import { Banner, Button, ButtonRow, VesselCard, VesselDiff } from '../../components/index.js';
import { useStores } from '../../contexts/AppContext.js';
import { useRevisionAdoption } from '../../hooks/useRevisions.js';
import { useVesselActions } from '../../hooks/useVesselActions.js';
import { formatTimestamp } from '../../lib/dates.js';

/** The device's copy of a vessel, shown without waiting for the `lookup` of her shared record. */
export function FoundVessel({ vessel, lookup: { value: sharedVessel } }) {
  const navigation = useNavigation();
  const { startSurvey, editVessel } = useVesselActions();
  const adoptRevision = useRevisionAdoption();
  const { vesselForms } = useStores();
  const hasUnsavedEdits = useStore(vesselForms, () => vesselForms.hasRecord(vessel.id));
  const hasDifferences = sharedVessel !== null && !hasSameVesselContent(vessel, sharedVessel);

  return (
    <>
      {hasDifferences && (
        <Banner
          tone="warning"
          title="The shared record differs from the copy on this device"
          message={`It was published on ${formatTimestamp(sharedVessel.publishedAt)}. Take it, or carry on with your copy below.`}
        >
          <VesselDiff title="This device → shared" before={vessel} after={sharedVessel} />
          <Button label="Take the shared data" onPress={() => adoptRevision(sharedVessel)} />
        </Banner>
      )}
      {hasUnsavedEdits && (
        <Banner
          tone="warning"
          message="She has unsaved edits, which a survey will not use."
          action={{ label: 'Finish', onPress: () => editVessel(vessel.id) }}
        />
      )}
      <VesselCard vessel={vessel}>
        <Button label="Use this vessel" variant="primary" onPress={() => startSurvey(vessel)} />
        <ButtonRow
          buttons={[
            { label: 'Edit', icon: 'create-outline', onPress: () => editVessel(vessel.id) },
            sharedVessel && {
              label: 'Revisions',
              icon: 'time-outline',
              onPress: () => navigation.navigate('Revisions', { imo: vessel.imo }),
            },
          ]}
        />
      </VesselCard>
    </>
  );
}
