import {useFormikContext} from 'formik';
import type {FC} from 'react';
import {BREAKS} from '../../core/model/oneLine';
import {joinTags} from '../../core/model/tags';
import {strings} from '../strings';
import {TextField} from './TextField';

/**
 * The form's `tags` are the stored list until the user edits them, and then one
 * line of text. A pasted list gives a tag for each line.
 */
export const TagsField: FC = () => {
  const {values, setFieldValue} = useFormikContext<{tags: string[] | string}>();
  const {tags} = values;
  return (
    <TextField
      name="tags"
      label={strings.tags}
      placeholder={strings.tagsHint}
      autoCapitalize="none"
      value={typeof tags === 'string' ? tags : joinTags(tags)}
      onChangeText={text => setFieldValue('tags', text.replace(BREAKS, ', '))}
    />
  );
};
