import {
  BottomSheetTextInput,
  useBottomSheetInternal,
} from '@gorhom/bottom-sheet';
import {useFormikContext} from 'formik';
import {memo, useCallback, useEffect, useEffectEvent, useRef} from 'react';
import type {ComponentProps, FC} from 'react';
import {StyleSheet} from 'react-native';
import type {TextInput as NativeInput} from 'react-native';
import {TextInput} from 'react-native-paper';
import type {TextInputProps} from 'react-native-paper';
import {TOUCH, useRoles} from '../../helpers/theme';
import {FieldFrame} from './FieldFrame';

export interface TextBoxProps extends Omit<TextInputProps, 'label' | 'error'> {
  /** The field's name in the form, which holds its error. */
  name: string;
  label: string;
  required?: boolean;
}

/** By a form's `errors`: the `submitCount` at which a field took the focus, so that no later field takes it away. */
const focusedAtSave = new WeakMap<object, number>();

const renderInSheet: TextInputProps['render'] = props => (
  <BottomSheetTextInput
    {...(props as ComponentProps<typeof BottomSheetTextInput>)}
  />
);

/** Formik renders every field at each keystroke. This spares the inputs that did not change. */
const Input = memo(TextInput);

/** An underlined input. When a save is refused, the first wrong one takes the focus. */
export const TextBox: FC<TextBoxProps> = ({name, label, required, ...rest}) => {
  const {getFieldMeta, setFieldTouched, errors, submitCount, isSubmitting} =
    useFormikContext();
  const {muted} = useRoles();
  const inSheet = useBottomSheetInternal(true) !== null;
  const input = useRef<NativeInput>(null);
  const touch = useCallback(
    () => setFieldTouched(name),
    [setFieldTouched, name],
  );
  const meta = getFieldMeta(name);
  // The tags' errors come as a list, with an entry for each tag.
  const error =
    meta.touched || submitCount > 0
      ? [meta.error].flat().find(Boolean)
      : undefined;

  const focusIfFirstWrong = useEffectEvent(() => {
    if (error && focusedAtSave.get(errors) !== submitCount) {
      focusedAtSave.set(errors, submitCount);
      // A field is scrolled into view only as it gains the focus.
      input.current?.blur();
      input.current?.focus();
    }
  });
  useEffect(() => {
    if (!isSubmitting) {
      focusIfFirstWrong();
    }
  }, [isSubmitting, submitCount]);

  return (
    <FieldFrame label={label} required={required} error={error}>
      <Input
        ref={input}
        dense
        aria-label={label}
        error={Boolean(error)}
        placeholderTextColor={muted}
        onBlur={touch}
        style={styles.box}
        contentStyle={styles.content}
        {...(inSheet && {render: renderInSheet})}
        {...rest}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  box: {backgroundColor: 'transparent', paddingHorizontal: 0},
  content: {minHeight: TOUCH, paddingTop: 14, paddingBottom: 12},
});
