import {
  createContext,
  useContext,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import type {Choices} from '../../core/thermal/choices';
import type {Size} from '../../core/thermal/grid';
import {fitWithin} from '../../core/thermal/grid';
import type {ImageMode} from '../../core/thermal/modes';
import type {Viewfinder} from '../../core/workspace/viewfinder';

const ViewfinderContext = createContext<Viewfinder | null>(null);

export const ViewfinderProvider = ViewfinderContext.Provider;

export const useViewfinder = (): Viewfinder => useContext(ViewfinderContext)!;

/** A part of the viewfinder. The component renders again only when that part changes. */
export const useViewed = <Part>(
  select: (viewfinder: Viewfinder) => Part,
): Part => {
  const viewfinder = useViewfinder();
  return useSyncExternalStore(viewfinder.subscribe, () => select(viewfinder));
};

export const useChoice = <Name extends keyof Choices>(
  name: Name,
): Choices[Name] => useViewed(({choices}) => choices[name]);

/** The size of the picture on the screen, and a setter for the room that it fills. */
export const usePictureSize = (): [Size, (room: Size) => void] => {
  const [room, setRoom] = useState<Size>({width: 0, height: 0});
  const ratio = useViewed(({analysis}) =>
    analysis ? analysis.subject.grid.width / analysis.subject.grid.height : 1,
  );
  return [useMemo(() => fitWithin(ratio, room), [ratio, room]), setRoom];
};

export const useHasPhoto = (): boolean =>
  useViewed(({analysis}) => analysis?.frame.photoAvailable ?? true);

/** The chosen mode, unless it needs a photo that there is not. */
export const useShownMode = (): ImageMode => {
  const mode = useChoice('mode');
  return useHasPhoto() ? mode : 'thermal';
};
