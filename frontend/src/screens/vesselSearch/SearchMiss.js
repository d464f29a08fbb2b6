import { Button, Card, Progress, Typography } from '../../components/index.js';

/** The search outcome while the device has no vessel with `imo`. */
export function SearchMiss({ imo, lookup, isOffline, onAdd }) {
  const isPending = (lookup.status === 'loading' && !isOffline) || lookup.value !== null;
  if (isPending) return <Progress message="Searching the shared database…" />;

  const isAbsent = lookup.status === 'ready';
  return (
    <Card>
      <Typography variant="heading">{isAbsent ? 'Not found' : 'Not on this device'}</Typography>
      <Typography>
        {isAbsent
          ? `IMO ${imo} is not in the shared database. Add her once, and the next surveyor will find her.`
          : `The shared database could not be searched for IMO ${imo}. You can add her now and publish later.`}
      </Typography>
      <Button label="Add vessel" icon="add" variant="primary" onPress={onAdd} />
    </Card>
  );
}
