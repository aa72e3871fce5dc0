import type {FC} from 'react';
import {Action} from '../../components/Action';
import {Message} from '../../components/Message';
import {Page} from '../../components/Page';
import {RescueAction} from '../../components/RescueAction';
import {TopBar} from '../../components/TopBar';
import {asSentence} from '../../core/errors';
import {strings} from './strings';

interface ScreenFailureProps {
  error: unknown;
  /** The first screen has none to go back to, so it offers the files instead. */
  isFirst: boolean;
  onRetry: () => void;
}

/** Takes the place of a screen that has thrown. */
export const ScreenFailure: FC<ScreenFailureProps> = ({
  error,
  isFirst,
  onRetry,
}) => (
  <Page topBar={<TopBar back={isFirst ? false : undefined} />}>
    <Message
      icon="alert-circle-outline"
      title={strings.title}
      detail={strings.detail(asSentence(error))}>
      <Action kind="contained" label={strings.retry} onPress={onRetry} />
      {isFirst && <RescueAction />}
    </Message>
  </Page>
);
