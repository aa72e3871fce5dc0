import {useFormikContext} from 'formik';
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
  const {getFieldMeta, setFieldValue} = useFormikContext();
  const {value, touched} = getFieldMeta<string>(rest.name);
  // Until a field has been left it shows no error, so typing in it checks nothing.
  const change = useCallback(
    (typed: string) => {
      const text = paragraphs ? typed : typed.replace(BREAKS, ' ');
      return setFieldValue(rest.name, text, touched);
    },
    [setFieldValue, rest.name, paragraphs, touched],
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
