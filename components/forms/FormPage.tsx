import {useFormikContext} from 'formik';
import {useState} from 'react';
import type {FC, ReactNode} from 'react';
import {useBackGuard, useNavigator} from '../../helpers/navigation';
import {ConfirmDiscard} from '../Confirm';
import {Page} from '../Page';
import {strings} from '../strings';
import {BarText, TopBar} from '../TopBar';
import {FormScroll} from './FormScroll';

interface FormPageProps {
  title: string;
  children: ReactNode;
}

/** The screen around a Formik form: Cancel, Save, and a question before changes are lost. */
export const FormPage: FC<FormPageProps> = ({title, children}) => {
  const {dirty, isSubmitting, submitForm} = useFormikContext();
  const navigator = useNavigator();
  const [asking, setAsking] = useState(false);
  const leave = () => (dirty ? setAsking(true) : navigator.back());
  useBackGuard(dirty, leave);

  return (
    <Page
      topBar={
        <TopBar title={title} back={false}>
          <BarText label={strings.cancel} onPress={leave} />
          <BarText
            label={strings.save}
            onPress={() => isSubmitting || submitForm()}
          />
        </TopBar>
      }>
      <FormScroll>{children}</FormScroll>
      {asking && (
        <ConfirmDiscard
          onConfirm={navigator.back}
          onCancel={() => setAsking(false)}
        />
      )}
    </Page>
  );
};
