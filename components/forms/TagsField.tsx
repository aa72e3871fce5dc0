import {useField} from 'formik';
import {useState} from 'react';
import type {FC} from 'react';
import {BREAKS} from '../../core/model/oneLine';
import {joinTags, splitTags} from '../../core/model/tags';
import {strings} from '../strings';
import {TextField} from './TextField';

/** Edits the form's `tags` as one line of text. A pasted list gives a tag for each line. */
export const TagsField: FC = () => {
  const [{value}, , {setValue}] = useField<string[]>('tags');
  const [text, setText] = useState(() => joinTags(value));
  return (
    <TextField
      name="tags"
      label={strings.tags}
      placeholder={strings.tagsHint}
      autoCapitalize="none"
      value={text}
      onChangeText={typed => {
        const line = typed.replace(BREAKS, ', ');
        setText(line);
        void setValue(splitTags(line));
      }}
    />
  );
};
