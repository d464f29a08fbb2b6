import {
  ButtonRow,
  Footer,
  OfflineBanner,
  Screen,
  SplitView,
  Typography,
  showToast,
} from '../../components/index.js';
import { useErrorDialog } from '../../hooks/useErrorDialog.js';
import { useInvalidFields } from '../../hooks/useInvalidFields.js';
import { useIsOffline } from '../../hooks/useIsOffline.js';
import { usePublishing } from '../../hooks/usePublishing.js';
import { useVesselFormGuard } from '../../hooks/useVesselFormGuard.js';
import { useVesselSaving } from '../../hooks/useVesselSaving.js';
import { getFormImo } from '../../lib/vesselForm.js';
import { getSearchParams } from '../../navigation/searchParams.js';
import { OptionalParticulars } from './OptionalParticulars.js';
import { ParticularsCard } from './ParticularsCard.js';
import { SectionLinks } from './SectionLinks.js';

export function VesselEditorScreen({ navigation, route, form, updateForm }) {
  const { surveyId } = route.params;
  const isOffline = useIsOffline();
  const catchErrors = useErrorDialog();
  const publishVessel = usePublishing();
  const { errors, firstError: formError, saveVessel } = useVesselSaving(form, surveyId);
  const { invalidNames, setFieldInvalid } = useInvalidFields();
  const firstError =
    invalidNames.length > 0 ? `Correct or clear: ${invalidNames.join(', ')}` : formError;
  const leaveScreen = useVesselFormGuard(form);
  const hasImo = getFormImo(form) !== null;

  const submitForm = catchErrors('The vessel was not saved', async ({ shouldPublish }) => {
    const vessel = await saveVessel();
    if (!vessel) return;
    if (shouldPublish) await publishVessel(vessel);
    else showToast('Vessel saved on this device');
    // The user may have moved on during a slow request.
    if (!navigation.isFocused()) return;
    leaveScreen(() =>
      surveyId ? navigation.goBack() : navigation.popTo('VesselSearch', getSearchParams(vessel)),
    );
  });

  const sections = (
    <>
      <SectionLinks form={form} errors={errors} />
      <OptionalParticulars onInvalidChange={setFieldInvalid} form={form} updateForm={updateForm} />
    </>
  );

  return (
    <Screen title="Vessel" subtitle={form.name}>
      <SplitView secondary={sections}>
        {isOffline && hasImo && <OfflineBanner />}
        <ParticularsCard form={form} errors={errors} updateForm={updateForm} />
      </SplitView>
      <Footer>
        {firstError && <Typography variant="caption">{firstError}</Typography>}
        <ButtonRow
          buttons={[
            {
              label: 'Save locally',
              variant: hasImo ? 'secondary' : 'primary',
              disabled: Boolean(firstError),
              onPress: () => submitForm({ shouldPublish: false }),
            },
            hasImo && {
              label: 'Publish',
              icon: 'cloud-upload-outline',
              variant: 'primary',
              disabled: Boolean(firstError) || isOffline,
              onPress: () => submitForm({ shouldPublish: true }),
            },
          ]}
        />
      </Footer>
    </Screen>
  );
}
