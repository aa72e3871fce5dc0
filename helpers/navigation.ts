import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
} from 'react';
import {Navigation} from 'react-native-navigation';
import {raiseShield} from './tapShield';

/** Every screen's name and props. */
export interface Screens {
  Projects: object;
  Archived: object;
  /** Without an id, it makes a new project. */
  ProjectEditor: {projectId?: string};
  ProjectDetail: {projectId: string};
  LiveCamera: {projectId: string};
  ImageDetail: {imageId: string};
  Adjust: {imageId: string};
  /** Without an id, it is for every project. */
  Rescue: {projectId?: string};
  Export: {projectId: string};
  Search: object;
  Settings: object;
}
export type ScreenName = keyof Screens;

/** The screen that a component is in, with the navigation library's id for it. */
export const ThisScreen = createContext({} as {id: string; name: ScreenName});

/** On these screens a drag moves a point, even from the edge where iOS would go back. */
const allowsSwipeBack = (name: ScreenName): boolean =>
  name !== 'LiveCamera' && name !== 'Adjust';

export interface Navigator {
  open<Name extends ScreenName>(
    name: Name,
    props: Screens[Name],
  ): Promise<void>;
  back(): Promise<void>;
}

/** A move that Android cuts short never reports back, so none blocks for longer. */
const LONGEST_MOVE_MS = 1000;

let movingUntil = 0;

/** One move at a time, so that a double tap opens or closes one screen. */
const move = async (command: () => Promise<unknown>): Promise<void> => {
  if (Date.now() >= movingUntil) {
    movingUntil = Date.now() + LONGEST_MOVE_MS;
    raiseShield();
    // A move fails only when its screen has already gone.
    await command().catch(() => {});
    movingUntil = 0;
  }
};

export const useNavigator = (): Navigator => {
  const {id} = useContext(ThisScreen);
  return useMemo(
    () => ({
      open: (name, passProps) => {
        const options = {popGesture: allowsSwipeBack(name)};
        return move(() =>
          Navigation.push(id, {component: {name, passProps, options}}),
        );
      },
      back: () => move(() => Navigation.pop(id)),
    }),
    [id],
  );
};

/** False while another screen covers this one. */
export const useInFront = (): boolean => {
  const {id} = useContext(ThisScreen);
  const [inFront, setInFront] = useState(true);
  useEffect(() => {
    const listener = Navigation.events().registerComponentListener(
      {
        componentDidAppear: () => setInFront(true),
        componentDidDisappear: () => setInFront(false),
      },
      id,
    );
    return () => listener.remove();
  }, [id]);
  return inFront;
};

/** Each screen's active guards. The last is the uppermost: a sheet's comes after its page's. */
const backGuards = new Map<string, object[]>();

const setGuards = (id: string, name: ScreenName, guards: object[]) => {
  const allowed = guards.length === 0;
  if (allowed) {
    backGuards.delete(id);
  } else {
    backGuards.set(id, guards);
  }
  Navigation.mergeOptions(id, {
    popGesture: allowed && allowsSwipeBack(name),
    hardwareBackButton: {popStackOnPress: allowed},
  });
};

/** While `active`, the system's Back calls the uppermost `onBack` instead of closing the screen. */
export const useBackGuard = (
  active: boolean,
  onBack: () => void,
  layer: 'page' | 'overlay' = 'page',
): void => {
  const {id, name} = useContext(ThisScreen);
  const pressed = useEffectEvent(onBack);
  useEffect(() => {
    if (!active) {
      return;
    }
    const guard = {};
    const others = () =>
      (backGuards.get(id) ?? []).filter(each => each !== guard);
    setGuards(
      id,
      name,
      layer === 'page' ? [guard, ...others()] : [...others(), guard],
    );
    const listener = Navigation.events().registerComponentListener(
      {
        navigationButtonPressed: () =>
          backGuards.get(id)?.at(-1) === guard && pressed(),
      },
      id,
    );
    return () => {
      listener.remove();
      setGuards(id, name, others());
    };
  }, [id, name, active, layer]);
};
