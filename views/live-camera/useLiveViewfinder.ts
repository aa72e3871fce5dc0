import omit from 'lodash-es/omit';
import {useEffect, useState} from 'react';
import type {Project} from '../../core/model/project';
import {radiometryInForce} from '../../core/model/project';
import {FIRST_CHOICES} from '../../core/thermal/choices';
import {createAnalyser} from '../../core/workspace/analyse';
import {Viewfinder} from '../../core/workspace/viewfinder';
import {
  useServices,
  useStoreDispatch,
  useStoreSelector,
} from '../../store/hooks';
import {liveChanged, selectLive} from '../../store/live';
import {records} from '../../store/records';
import {selectLimits, selectPreferences} from '../../store/settings';

/**
 * A viewfinder on the camera's frames. The radiometry is the project's own, and
 * is stored with it; the other choices are kept until the project is left.
 */
export const useLiveViewfinder = (project: Project): Viewfinder => {
  const {host, session} = useServices();
  const dispatch = useStoreDispatch();
  const {range} = useStoreSelector(selectLimits);
  const {defaultPalette} = useStoreSelector(selectPreferences);
  const kept = useStoreSelector(state => selectLive(state).keptChoices);
  const [storeRadiometry] = records.useSetLiveRadiometryMutation();
  const [viewfinder] = useState(
    () =>
      new Viewfinder(createAnalyser(host.skia, range), range, {
        ...FIRST_CHOICES,
        palette: defaultPalette,
        ...kept,
        radiometry: radiometryInForce(project),
      }),
  );

  useEffect(() => {
    let {radiometry} = viewfinder.choices;
    let withPhoto: boolean | undefined;
    session.configure({radiometry});
    const followChoices = () => {
      const {choices} = viewfinder;
      if (withPhoto !== (choices.mode !== 'thermal')) {
        withPhoto = choices.mode !== 'thermal';
        session.configure({withPhoto});
      }
      if (radiometry !== choices.radiometry) {
        ({radiometry} = choices);
        session.configure({radiometry});
        void storeRadiometry({id: project.id, radiometry});
      }
    };
    followChoices();
    return viewfinder.subscribe(followChoices);
  }, [session, viewfinder, storeRadiometry, project.id]);

  useEffect(() => {
    const showFrame = () =>
      viewfinder.show(session.frame, session.state.phase === 'live');
    showFrame();
    return session.subscribe(showFrame);
  }, [session, viewfinder]);

  useEffect(
    () => () => {
      dispatch(
        liveChanged({keptChoices: omit(viewfinder.choices, 'radiometry')}),
      );
    },
    [dispatch, viewfinder],
  );

  return viewfinder;
};
