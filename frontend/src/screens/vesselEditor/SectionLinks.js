import { STATIONS, describeCoverage, describeMarkPosition, formatCount } from '@quartermean/core';
import { useNavigation } from '@react-navigation/native';
import { Card, ListItem } from '../../components/index.js';

function describeMarks({ marks, marks2 }) {
  const positions = STATIONS.map((station) =>
    describeMarkPosition(station, marks[station.distanceField]),
  );
  return [...positions, marks2 && 'second set'].filter(Boolean).join(' · ');
}

function describeTable({ rows }) {
  return `${formatCount(rows.length, 'row')}, ${describeCoverage(rows)}`;
}

function describeTanks({ tanks }) {
  return tanks.length > 0
    ? formatCount(tanks.length, 'tank')
    : 'Optional: ballast and fresh water, tank by tank';
}

const SECTIONS = [
  {
    screenName: 'MarkSketch',
    field: 'marks',
    icon: 'boat-outline',
    title: 'Draft marks',
    describeSection: describeMarks,
  },
  {
    screenName: 'HydrostaticTable',
    field: 'rows',
    icon: 'grid-outline',
    title: 'Hydrostatic table',
    describeSection: describeTable,
  },
  {
    screenName: 'TankList',
    field: 'tanks',
    icon: 'water-outline',
    title: 'Tanks',
    describeSection: describeTanks,
  },
];

export function SectionLinks({ form, errors }) {
  const navigation = useNavigation();
  return (
    <Card title="From the booklet">
      {SECTIONS.map(({ screenName, field, icon, title, describeSection }) => (
        <ListItem
          key={field}
          icon={icon}
          title={title}
          detail={errors[field] ?? describeSection(form)}
          detailTone={errors[field] && 'error'}
          onPress={() => navigation.navigate(screenName, { vesselId: form.id })}
        />
      ))}
    </Card>
  );
}
