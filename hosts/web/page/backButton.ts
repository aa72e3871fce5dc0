import {backDepth, pressBack} from '../standIns/hardwareBack';
import {changes} from '../standIns/stack';

const historyDepth = (): number => history.state?.depth ?? 0;

/**
 * Makes the browser's Back act as Android's, by keeping one history entry for
 * each press that the app would answer. The press after those leaves the page.
 */
export const followBackButton = (): void => {
  let isDroppingEntries = false;

  const matchHistory = () => {
    if (isDroppingEntries) {
      return;
    }
    for (let depth = historyDepth() + 1; depth <= backDepth(); depth++) {
      history.pushState({depth}, '');
    }
    if (historyDepth() > backDepth()) {
      isDroppingEntries = true;
      history.go(backDepth() - historyDepth());
    }
  };

  window.addEventListener('popstate', () => {
    if (!isDroppingEntries && historyDepth() < backDepth()) {
      pressBack();
    }
    isDroppingEntries = false;
    matchHistory();
  });
  changes.on('change', matchHistory);
  matchHistory();
};
