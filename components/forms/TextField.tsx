import {useField} from 'formik';
import {useCallback} from 'react';
import type {FC} from 'react';
import {BREAKS} from '../../core/model/oneLine';
import type {TextBoxProps} from './TextBox';
import {TextBox} from './TextBox';

interface TextFieldProps extends TextBoxProps {
  /** It keeps line breaks, and Return makes one instead of ending the entry. */
  paragraphs?: boolean;
}

/** Text that wraps, so that all of a long entry can be read. */
export const TextField: FC<TextFieldProps> = ({paragraphs, ...rest}) => {
  const [{value}, {touched}, {setValue}] = useField<string>(rest.name);
  // Until a field has been left it shows no error, so typing in it checks nothing.
  const change = useCallback(
    (text: string) =>
      setValue(paragraphs ? text : text.replace(BREAKS, ' '), touched),
    [setValue, paragraphs, touched],
  );
  return (
    <TextBox
      multiline
      blurOnSubmit={!paragraphs}
      returnKeyType={paragraphs ? 'default' : 'done'}
      value={value}
      onChangeText={change}
      {...rest}
    />
  );
};
