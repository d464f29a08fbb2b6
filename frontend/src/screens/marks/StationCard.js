import { RANGES, describeMarkPosition, roundToDecimals } from '@quartermean/core';
import { StyleSheet, View } from 'react-native';
import { Card, IconButton, NumberField, Typography } from '../../components/index.js';
import { colors, commonStyles } from '../../theme.js';
import { MarkSlider, SLIDER_STEP } from './MarkSlider.js';
import { getForwardSign } from './markGeometry.js';

export function StationCard({ station, lbp, distance, onChange }) {
  const name = `${station.label} mark`;
  const forwardSign = getForwardSign(station);
  const stepDistance = (direction) =>
    onChange(roundToDecimals((distance ?? 0) + direction * SLIDER_STEP, 3));

  return (
    <Card>
      <View style={commonStyles.spreadRow}>
        <Typography variant="overline">{name}</Typography>
        <Typography variant="heading" color={colors.accent}>
          {distance === null ? 'Not set' : describeMarkPosition(station, distance)}
        </Typography>
      </View>
      <MarkSlider
        station={station}
        lbp={lbp}
        distance={distance ?? 0}
        onChange={onChange}
        onStep={stepDistance}
      />
      <View style={styles.controls}>
        <IconButton
          icon="chevron-back"
          variant="secondary"
          label={`Move ${name.toLowerCase()} aft`}
          onPress={() => stepDistance(-forwardSign)}
        />
        <NumberField
          label={`${name} distance`}
          visibleLabel={null}
          hint={`+ means ${station.positive} of ${station.reference}`}
          range={RANGES.markDistance}
          minDecimals={2}
          value={distance}
          onChange={onChange}
          style={commonStyles.fill}
        />
        <IconButton
          icon="chevron-forward"
          variant="secondary"
          label={`Move ${name.toLowerCase()} forward`}
          onPress={() => stepDistance(forwardSign)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ controls: { ...commonStyles.row, alignItems: 'flex-start' } });
