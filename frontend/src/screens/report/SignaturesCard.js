import { listSignatories } from '@quartermean/core';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Button, Card, FieldRow, Typography } from '../../components/index.js';
import { useStores } from '../../contexts/AppContext.js';
import { createSignatureDrawing } from '../../lib/signatureStrokes.js';
import { colors, spacing } from '../../theme.js';

function SignatureImage({ signature, label }) {
  const { viewBox, path, strokeWidth } = createSignatureDrawing(signature);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width="100%" height={64} viewBox={viewBox}>
        <Path
          d={path}
          fill="none"
          stroke={colors.primary}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

export function SignaturesCard({ survey }) {
  const navigation = useNavigation();
  const { surveys, dialogs } = useStores();

  async function removeSignature(party) {
    const isConfirmed = await dialogs.askConfirmation({
      title: 'Remove this signature?',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) surveys.setSignature(survey.id, party, null);
  }

  return (
    <Card title="Signatures">
      <FieldRow minItemWidth={120}>
        {listSignatories(survey).map(({ party, title, signature }) => (
          <View key={party} style={styles.party}>
            <Typography variant="label">{title}</Typography>
            {signature ? (
              <>
                <SignatureImage signature={signature} label={`Signature: ${title}`} />
                <Button
                  label="Remove"
                  aria-label={`Remove signature: ${title}`}
                  variant="link"
                  onPress={() => removeSignature(party)}
                />
              </>
            ) : (
              <Button
                label="Sign"
                aria-label={`Sign: ${title}`}
                icon="pencil-outline"
                disabled={survey.status !== 'complete'}
                onPress={() => navigation.navigate('Signature', { surveyId: survey.id, party })}
              />
            )}
          </View>
        ))}
      </FieldRow>
      <Typography variant="caption">
        Optional. An unsigned block leaves room for ink and a stamp.
      </Typography>
    </Card>
  );
}

const styles = StyleSheet.create({ party: { gap: spacing.xs } });
