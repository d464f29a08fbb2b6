import { Screen, ScrollArea } from '../../components/index.js';
import { useTableAudit } from '../../hooks/useTableAudit.js';
import { HydrostaticCurves } from './HydrostaticCurves.js';

export function CurvesScreen({ form }) {
  const audit = useTableAudit(form.rows);
  return (
    <Screen title="Hydrostatic curves" subtitle={form.name}>
      <ScrollArea>
        <HydrostaticCurves audit={audit} />
      </ScrollArea>
    </Screen>
  );
}
