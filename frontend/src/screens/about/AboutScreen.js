import { Card, Screen, SplitView, Typography, ValueList } from '../../components/index.js';
import { useServices } from '../../contexts/AppContext.js';
import { METHOD_FORMULAS, METHOD_STATEMENT } from '../../report/reportText.js';

const SIGN_CONVENTIONS = [
  { label: 'Forward mark', text: '+ aft of FP' },
  { label: 'Midships mark', text: '+ aft of amidships' },
  { label: 'Aft mark', text: '+ forward of AP' },
  { label: 'Trim', text: '+ by the stern' },
  { label: 'LCF', text: '+ forward of amidships' },
  { label: 'Cargo', text: 'final net less initial net' },
];

export function AboutScreen() {
  const { appVersion } = useServices();

  const conventionsAndPrivacy = (
    <>
      <Card title="Sign conventions">
        <ValueList items={SIGN_CONVENTIONS} />
      </Card>
      <Card title="What leaves this device">
        <Typography>
          An IMO number that you search for goes to the shared vessel database.
        </Typography>
        <Typography>
          A vessel that you publish is kept there for everyone, with nothing about you.
        </Typography>
        <Typography>
          A table photograph is sent without its location, read, and then discarded.
        </Typography>
        <Typography variant="label">
          Surveys, names and signatures leave only in the files that you share and in your phone’s
          own backup. There is no account, advertising or tracking.
        </Typography>
      </Card>
    </>
  );

  return (
    <Screen title="About">
      <SplitView secondary={conventionsAndPrivacy}>
        <Card title={`Version ${appVersion}`}>
          <Typography variant="display">Quartermean</Typography>
          <Typography>
            Weighs the cargo of a dry cargo ship by draft survey. Every calculation runs on this
            device.
          </Typography>
        </Card>
        <Card title="Method">
          <Typography>{METHOD_STATEMENT}</Typography>
          {METHOD_FORMULAS.map(({ label, text }) => (
            <Typography key={label}>
              <Typography variant="label">{label}</Typography> = {text}
            </Typography>
          ))}
        </Card>
      </SplitView>
    </Screen>
  );
}
