import { formatDate, formatImo, formatCargoWeight, getCargoDirection } from '@quartermean/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, Figure, Icon, IconButton, Touchable, Typography } from '../../components/index.js';
import { TOUCH_SIZE, colors, commonStyles, spacing } from '../../theme.js';

const STATUS_BADGES = {
  draft: { label: 'Draft', tone: 'info' },
  initialDone: { label: 'Initial done', tone: 'warning' },
  complete: { label: 'Complete', tone: 'success' },
};

function Detail({ icon, text }) {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={16} color={colors.secondary} />
      <Typography color={colors.secondary} style={commonStyles.shrink}>
        {text}
      </Typography>
    </View>
  );
}

export const SurveyRow = memo(function SurveyRow({ summary, columnCount, onOpen, onDelete }) {
  const { vesselName, imo, port, date, status, cargo } = summary;
  return (
    <View testID="survey-row" style={[commonStyles.bordered, columnCount > 1 && styles.gridCell]}>
      <Touchable style={styles.content} onPress={() => onOpen(summary)}>
        <View style={commonStyles.spreadRow}>
          <Typography variant="overline">{formatImo(imo)}</Typography>
          <Badge {...STATUS_BADGES[status]} />
        </View>
        <Typography variant="heading">{vesselName}</Typography>
        <View style={styles.details}>
          {port ? <Detail icon="location-outline" text={port} /> : null}
          <Detail icon="calendar-outline" text={formatDate(date)} />
        </View>
        <View style={styles.cargo}>
          <Figure variant="figureLarge">{formatCargoWeight(cargo)}</Figure>
          <Typography variant="label" color={colors.secondary}>
            {getCargoDirection(cargo)}
          </Typography>
        </View>
      </Touchable>
      <IconButton
        icon="trash-outline"
        label={`Delete survey of ${vesselName}`}
        style={styles.deleteButton}
        onPress={() => onDelete(summary)}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  gridCell: { flex: 0.5 },
  content: { flexGrow: 1, gap: spacing.xs, padding: spacing.md },
  details: { ...commonStyles.spreadRow, justifyContent: 'flex-start' },
  detail: { ...commonStyles.row, gap: spacing.xs, maxWidth: '100%' },
  cargo: {
    ...commonStyles.spreadRow,
    justifyContent: 'flex-start',
    marginTop: 'auto',
    paddingTop: spacing.xs,
    marginRight: TOUCH_SIZE - spacing.md,
  },
  deleteButton: { position: 'absolute', right: 0, bottom: 0 },
});
