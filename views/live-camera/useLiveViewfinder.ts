import omit from 'lodash-es/omit';
import {useEffect, useState, useSyncExternalStore} from 'react';
import type {Project} from '../../core/model/project';
import {radiometryInForce} from '../../core/model/project';
import {FIRST_CHOICES} from '../../core/thermal/choices';
import {withoutReference} from '../../core/workspace/aiming/keys';
import {createAnalyser} from '../../core/workspace/analyse';
import {Viewfinder} from '../../core/workspace/viewfinder';
import {
  useServices,
  useStoreDispatch,
  useStoreSelector,
} from '../../store/hooks';
import {liveChanged, selectLive} from '../../store/live';
import {selectLimits, selectPreferences} from '../../store/settings';

/** A viewfinder on the camera's frames. All choices but the radiometry last until the project is left. */
export const useLiveViewfinder = (project: Project): Viewfinder => {
  const {host, session} = useServices();
  const dispatch = useStoreDispatch();
  const {range} = useStoreSelector(selectLimits);
  const {defaultPalette} = useStoreSelector(selectPreferences);
  const lastChoices = useStoreSelector(state => selectLive(state).lastChoices);
  const savedId = useStoreSelector(state => selectLive(state).savedId);
  const [viewfinder] = useState(
    () =>
      new Viewfinder(createAnalyser(host.skia, range), range, {
        ...FIRST_CHOICES,
        palette: defaultPalette,
        ...lastChoices,
        radiometry: radiometryInForce(project),
      }),
  );

  const radiometry = useSyncExternalStore(
    viewfinder.subscribe,
    () => viewfinder.choices.radiometry,
  );
  useEffect(() => session.configure({radiometry}), [session, radiometry]);

  const withPhoto = useSyncExternalStore(
    viewfinder.subscribe,
    () => viewfinder.choices.mode !== 'thermal',
  );
  useEffect(() => session.configure({withPhoto}), [session, withPhoto]);

  useEffect(() => {
    const showFrame = () =>
      viewfinder.show(session.frame, session.state.phase === 'live');
    showFrame();
    return session.subscribe(showFrame);
  }, [session, viewfinder]);

  // An effect, since the screen may have been left and opened again during the save.
  useEffect(() => {
    if (savedId) {
      viewfinder.choose(withoutReference(viewfinder.choices));
    }
  }, [savedId, viewfinder]);

  useEffect(
    () => () => {
      dispatch(
        liveChanged({
          lastChoices: omit(viewfinder.choices, 'radiometry'),
          savedId: null,
        }),
      );
    },
    [dispatch, viewfinder],
  );

  return viewfinder;
};
