import { IMO_LENGTH, findImoError, normaliseImo } from '@quartermean/core';
import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import {
  Button,
  IconButton,
  OfflineBanner,
  Screen,
  SplitView,
  TextField,
} from '../../components/index.js';
import { useStores } from '../../contexts/AppContext.js';
import { useIsOffline } from '../../hooks/useIsOffline.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useVesselActions } from '../../hooks/useVesselActions.js';
import { useVesselLookup } from '../../hooks/useVesselLookup.js';
import { getSearchParams } from '../../navigation/searchParams.js';
import { fonts } from '../../theme.js';
import { DeviceVesselList } from './DeviceVesselList.js';
import { FoundVessel } from './FoundVessel.js';
import { SearchMiss } from './SearchMiss.js';

export function VesselSearchScreen({ navigation, route }) {
  // The parameters hold the search: a valid `imo`, or the `vesselId` of a vessel that has none.
  const { imo = null, vesselId = null } = route.params ?? {};
  const { vessels } = useStores();
  const { addVessel } = useVesselActions();
  const isOffline = useIsOffline();
  const scrollRef = useRef(null);

  const [typedText, setTypedText] = useState('');
  const [isSubmitted, setSubmitted] = useState(false);
  const typedImo = normaliseImo(typedText);
  const text = imo && imo !== typedImo ? imo : typedText;
  const imoError =
    !imo && (isSubmitted || typedImo.length >= IMO_LENGTH) ? findImoError(typedImo) : null;

  // Repeated on each return to this screen, since the editor may have published in between.
  const lookup = useVesselLookup(useIsFocused() ? imo : null);
  const deviceVesselId = useStore(vessels, () => vesselId ?? vessels.findIdByImo(imo));
  const { record: deviceVessel } = useRecord(vessels, deviceVesselId);

  function handleChangeText(nextText) {
    setTypedText(nextText);
    setSubmitted(false);
    const nextImo = normaliseImo(nextText);
    const isValid = findImoError(nextImo) === null;
    if (isValid) Keyboard.dismiss();
    navigation.replaceParams(isValid ? { imo: nextImo } : {});
  }

  function selectVessel(vessel) {
    setTypedText('');
    setSubmitted(false);
    navigation.replaceParams(getSearchParams(vessel));
    scrollRef.current.scrollToTop();
  }

  function submitSearch() {
    setSubmitted(true);
    lookup.reload();
  }

  const deviceList = (
    <DeviceVesselList
      onSelect={selectVessel}
      onDeleted={(id) => id === deviceVesselId && handleChangeText('')}
    />
  );

  return (
    <Screen title="Vessel search">
      <SplitView ref={scrollRef} secondary={deviceList}>
        {isOffline && <OfflineBanner />}
        <TextField
          label="IMO number"
          placeholder="7 digits"
          inputMode="numeric"
          value={text}
          error={imoError}
          inputStyle={{ fontFamily: fonts.mono, fontSize: 20 }}
          onChangeText={handleChangeText}
          onSubmitEditing={submitSearch}
          trailing={<IconButton icon="search" label="Search" onPress={submitSearch} />}
        />
        {deviceVessel && <FoundVessel vessel={deviceVessel} lookup={lookup} />}
        {imo && !deviceVesselId && (
          <SearchMiss
            imo={imo}
            lookup={lookup}
            isOffline={isOffline}
            onAdd={() => addVessel(imo)}
          />
        )}
        {!imo && !deviceVessel && (
          <Button
            label="Add vessel without an IMO number"
            variant="link"
            onPress={() => addVessel()}
          />
        )}
      </SplitView>
    </Screen>
  );
}
