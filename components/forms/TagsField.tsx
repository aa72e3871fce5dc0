import {useField} from 'formik';
import {useState} from 'react';
import type {FC} from 'react';
import {splitTags} from '../../core/model/text';
import {strings} from '../strings';
import {TextField} from './TextField';

/** Edits the form's `tags` as one line of text. */
export const TagsField: FC = () => {
  const [{value}, , {setValue}] = useField<string[]>('tags');
  const [text, setText] = useState(() => value.join(', '));
  return (
    <TextField
      name="tags"
      label={strings.tags}
      placeholder={strings.tagsHint}
      autoCapitalize="none"
      value={text}
      onChangeText={typed => {
        setText(typed);
        void setValue(splitTags(typed));
      }}
    />
  );
};
