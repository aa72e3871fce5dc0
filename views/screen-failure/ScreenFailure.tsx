import {useContext} from 'react';
import type {FC} from 'react';
import type {FallbackProps} from 'react-error-boundary';
import {Action} from '../../components/Action';
import {Message} from '../../components/Message';
import {Page} from '../../components/Page';
import {RescueAction} from '../../components/RescueAction';
import {TopBar} from '../../components/TopBar';
import {asSentence} from '../../core/errors';
import {ThisScreen} from '../../helpers/navigation';
import {strings} from './strings';

/** Takes the place of a screen that has thrown. */
export const ScreenFailure: FC<FallbackProps> = ({
  error,
  resetErrorBoundary: retry,
}) => {
  // The first screen has none to go back to, so it offers the files instead.
  const isFirst = useContext(ThisScreen).name === 'Projects';
  return (
    <Page topBar={<TopBar back={isFirst ? false : undefined} />}>
      <Message
        icon="alert-circle-outline"
        title={strings.title}
        detail={strings.detail(asSentence(error))}>
        <Action kind="contained" label={strings.retry} onPress={retry} />
        {isFirst && <RescueAction />}
      </Message>
    </Page>
  );
};
