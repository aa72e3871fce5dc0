import {FormikProvider, useFormik} from 'formik';
import type {FormikValues} from 'formik';
import noop from 'lodash-es/noop';
import {createContext, useCallback, useState} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Schema} from 'yup';
import {messageOf} from '../../core/errors';
import {useBackGuard, useNavigator} from '../../helpers/navigation';
import {CHROME, GUTTER} from '../../helpers/theme';
import {ChromeText} from '../ChromeText';
import {Page} from '../Page';
import {strings} from '../strings';
import type {TopBarProps} from '../TopBar';
import {TopBar} from '../TopBar';
import type {Ask} from '../useConfirm';
import {useConfirm} from '../useConfirm';
import type {Write} from './useWriteBehind';
import {useWriteBehind} from './useWriteBehind';

/** Runs an action once all that was typed is stored, or asks first if it cannot be. */
export const OnceStored = createContext<Ask>(noop);

interface AutosavePageProps<Values> {
  stored: Values;
  schema: Schema<Values>;
  /** Gets only the fields that were edited. */
  write: Write<Partial<Values>>;
  bar: TopBarProps;
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen whose fields are stored as they are typed. An edit that the schema refuses is not taken. */
export const AutosavePage = <Values extends FormikValues>({
  stored,
  schema,
  write,
  bar,
  footer,
  children,
}: AutosavePageProps<Values>): ReactNode => {
  const {back} = useNavigator();
  const form = useFormik({initialValues: stored, onSubmit: noop});
  const [edits, setEdits] = useState<Partial<Values>>({});
  const {isStored, hasFailed, flush} = useWriteBehind(edits, write);

  const setFieldValue = async (name: string, typed: unknown) => {
    try {
      const value = schema.validateSyncAt(name, {[name]: typed});
      setEdits(before => ({...before, [name]: value}));
      form.setErrors({});
      await form.setFieldValue(name, typed, false);
    } catch (error) {
      form.setFieldError(name, messageOf(error));
      await form.setFieldTouched(name, true, false);
    }
  };
  const [refusal] = Object.values(form.errors) as string[];

  const [ask, dialog] = useConfirm();
  const proceed = useCallback<Ask>(
    async (action, question) =>
      (await flush()) ? action() : ask(action, question),
    [flush, ask],
  );
  const leave = () => proceed(back);
  useBackGuard(!isStored, leave);

  return (
    <Page
      topBar={<TopBar {...bar} back={leave} />}
      footer={<OnceStored value={proceed}>{footer}</OnceStored>}>
      <FormikProvider value={{...form, setFieldValue}}>
        {children}
      </FormikProvider>
      {/* The error below a long text may be off the screen, or under the keyboard. */}
      {(refusal || hasFailed) && (
        <ChromeText numberOfLines={3} style={styles.warning}>
          {refusal ? strings.notTaken(refusal) : strings.notSaved}
        </ChromeText>
      )}
      {dialog}
    </Page>
  );
};

const styles = StyleSheet.create({
  warning: {
    position: 'absolute',
    width: '100%',
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    backgroundColor: CHROME.warning,
    color: CHROME.ground,
  },
});
