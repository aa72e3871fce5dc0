import {Formik} from 'formik';
import {useMemo} from 'react';
import type {FC} from 'react';
import {FormPage} from '../../components/forms/FormPage';
import type {RadiometryBase} from '../../components/forms/RadiometryFields';
import {RadiometryFields} from '../../components/forms/RadiometryFields';
import {TagsField} from '../../components/forms/TagsField';
import {TextField} from '../../components/forms/TextField';
import {Group} from '../../components/Group';
import {Muted} from '../../components/Muted';
import type {ProjectFields} from '../../core/model/project';
import {FIELD_GROUPS} from '../../core/model/project';
import {projectSchema} from '../../core/model/projectSchema';
import {useNavigator} from '../../helpers/navigation';
import {useStoreSelector} from '../../store/hooks';
import {selectUnit} from '../../store/settings';
import {GroupField} from './GroupField';
import {strings} from './strings';

interface ProjectFormProps {
  title: string;
  fields: ProjectFields;
  radiometryBase?: RadiometryBase;
  save: (fields: ProjectFields) => Promise<{error?: unknown}>;
}

export const ProjectForm: FC<ProjectFormProps> = ({
  title,
  fields,
  radiometryBase,
  save,
}) => {
  const {back} = useNavigator();
  const unit = useStoreSelector(selectUnit);
  const schema = useMemo(() => projectSchema(unit), [unit]);

  const submit = async (values: ProjectFields) => {
    const {error} = await save(schema.cast(values, {stripUnknown: true}));
    if (!error) {
      await back();
    }
  };

  return (
    <Formik initialValues={fields} validationSchema={schema} onSubmit={submit}>
      <FormPage title={title}>
        <Group>
          <TextField name="name" label={strings.name} required />
          <TagsField />
        </Group>
        {FIELD_GROUPS.map(group => (
          <Group key={group.title} title={group.title}>
            {group.fields.map(field => (
              <GroupField key={field} field={field} />
            ))}
          </Group>
        ))}
        <Group title={strings.radiometry}>
          <Muted>{strings.radiometryHint}</Muted>
          <RadiometryFields
            name="defaultRadiometry"
            unit={unit}
            base={radiometryBase}
          />
        </Group>
      </FormPage>
    </Formik>
  );
};
