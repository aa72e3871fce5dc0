import {Formik} from 'formik';
import type {FC} from 'react';
import {lazy} from 'yup';
import {ChoiceField} from '../../components/forms/ChoiceField';
import {FormPage} from '../../components/forms/FormPage';
import {RadiometryFields} from '../../components/forms/RadiometryFields';
import {Group} from '../../components/Group';
import {Muted} from '../../components/Muted';
import type {Preferences} from '../../core/model/preferences';
import {preferencesSchema} from '../../core/model/preferences';
import {PALETTE_NAMES, PALETTES} from '../../core/thermal/palettes';
import {useNavigator} from '../../helpers/navigation';
import {useStoreDispatch, useStoreSelector} from '../../store/hooks';
import {preferencesSaved, selectPreferences} from '../../store/settings';
import {About} from './About';
import {strings} from './strings';
import {UnitField} from './UnitField';

const PALETTE_OPTIONS = PALETTE_NAMES.map(value => ({
  value,
  label: PALETTES[value].label,
}));
const SWITCH_OPTIONS = [
  {value: true, label: strings.on},
  {value: false, label: strings.off},
];

const schema = lazy(({unit}: Preferences) => preferencesSchema(unit));

export const Settings: FC = () => {
  const {back} = useNavigator();
  const dispatch = useStoreDispatch();
  const preferences = useStoreSelector(selectPreferences);

  const submit = (values: Preferences) => {
    dispatch(preferencesSaved(schema.cast(values, {stripUnknown: true})));
    return back();
  };

  return (
    <Formik
      initialValues={preferences}
      validationSchema={schema}
      onSubmit={submit}>
      {({values: {unit}}) => (
        <FormPage title={strings.title}>
          <Group title={strings.display}>
            <UnitField />
            <ChoiceField
              name="defaultPalette"
              label={strings.palette}
              options={PALETTE_OPTIONS}
            />
          </Group>
          <Group title={strings.camera}>
            <ChoiceField
              name="autoNuc"
              label={strings.autoNuc}
              options={SWITCH_OPTIONS}
            />
          </Group>
          <Group title={strings.radiometry}>
            <Muted>{strings.radiometryHint}</Muted>
            <RadiometryFields name="defaultRadiometry" unit={unit} />
          </Group>
          <About unit={unit} />
        </FormPage>
      )}
    </Formik>
  );
};
