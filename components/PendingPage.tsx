import type {FC} from 'react';
import type {Query} from './Loaded';
import {Loaded} from './Loaded';
import {Page} from './Page';
import {TopBar} from './TopBar';

/** Stands in for a screen that cannot be drawn until its query has answered. */
export const PendingPage: FC<{query: Query<unknown>}> = ({query}) => (
  <Page topBar={<TopBar />}>
    <Loaded query={query}>{() => null}</Loaded>
  </Page>
);
