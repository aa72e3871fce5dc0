import {FormikProvider, useFormik} from 'formik';
import isEqual from 'lodash-es/isEqual';
import noop from 'lodash-es/noop';
import {useImperativeHandle, useState} from 'react';
import type {FC, Ref} from 'react';
import {ConfirmDiscard} from '../../components/Confirm';
import {TagsField} from '../../components/forms/TagsField';
import {TextField} from '../../components/forms/TextField';
import {useWriteBehind} from '../../components/forms/useWriteBehind';
import {Group} from '../../components/Group';
import {Muted} from '../../components/Muted';
import {annotationSchema} from '../../core/model/annotationSchema';
import type {Annotation, ThermalImage} from '../../core/model/image';
import {
  differingPart,
  keepTyped,
  startKeeping,
} from '../../core/model/noteKeeping';
import {useBackGuard, useNavigator} from '../../helpers/navigation';
import {records} from '../../store/records';
import {strings} from './strings';

export interface NotesHandle {
  /** Closes the screen, but asks first if some of what is typed is not stored. */
  leave(): Promise<void>;
}

interface NotesAndTagsProps {
  image: ThermalImage;
  ref: Ref<NotesHandle>;
}

/** The note and the tags, saved as they are typed. A keystroke renders nothing outside this. */
export const NotesAndTags: FC<NotesAndTagsProps> = ({
  image: {id, notes, tags},
  ref,
}) => {
  const {back} = useNavigator();
  const form = useFormik<Annotation>({
    initialValues: {notes, tags},
    initialTouched: {notes: true, tags: true},
    validationSchema: annotationSchema,
    onSubmit: noop,
  });
  const typed = form.values;
  const [keeping, setKeeping] = useState(() => startKeeping(typed));
  if (keeping.typed !== typed) {
    setKeeping(keepTyped(keeping, typed));
  }
  const [annotate] = records.useAnnotateImageMutation();
  const {stored, writeNow} = useWriteBehind(keeping.kept, (kept, before) =>
    annotate({id, annotation: differingPart(kept, before)}),
  );
  const isSaved = isEqual(stored, typed);
  const keptInstead =
    stored && strings.keptInstead(differingPart(stored, typed));

  const [asking, setAsking] = useState(false);
  const leave = async () =>
    isEqual(await writeNow(), typed) ? back() : setAsking(true);
  useBackGuard(!isSaved, leave);
  useImperativeHandle(ref, () => ({leave}));

  return (
    <Group title={strings.notesSection}>
      <FormikProvider value={form}>
        <TextField
          name="notes"
          label={strings.notes}
          placeholder={strings.notesHint}
          paragraphs
        />
        <TagsField />
      </FormikProvider>
      <Muted>{isSaved ? strings.saved : (keptInstead ?? strings.saving)}</Muted>
      {asking && (
        <ConfirmDiscard
          message={keptInstead ?? strings.saving}
          onConfirm={back}
          onCancel={() => setAsking(false)}
        />
      )}
    </Group>
  );
};
