import {
  calculateSurvey,
  describeCargo,
  listSignatories,
  signatureSchema,
} from '@quartermean/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow, Footer, Screen, Typography } from '../../components/index.js';
import { useStores } from '../../contexts/AppContext.js';
import { convertPadData } from '../../lib/signatureStrokes.js';
import { colors, commonStyles } from '../../theme.js';
import { SignaturePad } from './SignaturePad';

export function SignatureScreen({ navigation, route, survey }) {
  const { surveys } = useStores();
  const { party, title, name } = listSignatories(survey).find(
    (signatory) => signatory.party === route.params.party,
  );
  const [pointGroups, setPointGroups] = useState([]);
  const [clearCount, setClearCount] = useState(0);
  const { data: signature } = signatureSchema.safeParse(convertPadData(pointGroups));

  function clearPad() {
    setPointGroups([]);
    setClearCount(clearCount + 1);
  }

  function saveSignature() {
    surveys.setSignature(survey.id, party, signature);
    navigation.goBack();
  }

  return (
    <Screen title="Signature" subtitle={[title, name].filter(Boolean).join(' · ')}>
      <View style={styles.content}>
        <Typography variant="heading">{`${survey.vesselSnapshot.name}: ${describeCargo(calculateSurvey(survey).cargo)}`}</Typography>
        <View style={styles.pad}>
          <SignaturePad key={clearCount} onChange={setPointGroups} />
        </View>
        <Typography variant="caption">
          Sign in the box. Any later change to the survey clears the signature.
        </Typography>
      </View>
      <Footer>
        <ButtonRow
          buttons={[
            { label: 'Clear', onPress: clearPad },
            {
              label: 'Save signature',
              variant: 'primary',
              disabled: !signature,
              onPress: saveSignature,
            },
          ]}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...commonStyles.scrollContent, flex: 1 },
  pad: {
    ...commonStyles.bordered,
    flex: 1,
    maxHeight: 320,
    overflow: 'hidden',
    borderColor: colors.fieldBorder,
  },
});
