import {useFormikContext} from 'formik';
import type {FC, ReactNode} from 'react';
import {Page} from '../Page';
import {SaveBar} from '../SaveBar';
import {FormScroll} from './FormScroll';

interface FormPageProps {
  title: string;
  children: ReactNode;
}

/** The screen around a Formik form. */
export const FormPage: FC<FormPageProps> = ({title, children}) => {
  const {dirty, isSubmitting, submitForm} = useFormikContext();
  return (
    <Page
      topBar={
        <SaveBar
          title={title}
          isChanged={dirty}
          isSaving={isSubmitting}
          onSave={submitForm}
        />
      }>
      <FormScroll>{children}</FormScroll>
    </Page>
  );
};
